import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { sizes, space } from '../../lib/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
}

/** Children one above the other. */
export function Stack({ gap = 'md', style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[{ gap: space[gap] }, style]} />;
}

/** Children side by side. */
export function Inline({ gap = 'sm', wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return <View {...rest} style={[styles.inline, { gap: space[gap] }, wrap && styles.wrap, style]} />;
}

export type Width = 'form' | 'page' | 'wide';

/** A centred column with the page's side gutters. */
export function Column({ width = 'page', style, ...rest }: ViewProps & { width?: Width }): ReactElement {
  return <View {...rest} style={[styles.column, { maxWidth: sizes[width] + 2 * space.md }, style]} />;
}

/** Lets the arrow keys scroll an area that holds no control. */
export const scrollsByKeyboard = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

/** A scrolling column, for forms and other short content. */
export function Page({ width, children }: { width?: Width; children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...scrollsByKeyboard}>
      <Column width={width} style={styles.page}>
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.md },
  page: { gap: space.md, paddingVertical: space.md },
});
