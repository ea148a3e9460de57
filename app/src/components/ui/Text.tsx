import type { ReactElement } from 'react';
import { Platform, Text as PlainText, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, colors, typography } from '../../lib/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  center?: boolean;
  /** Marks the text as a heading of this level. A screen's title is level 1. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  center,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <PlainText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles.fits,
        !('dir' in rest) && styles.byParagraph,
        typography[variant],
        { color: colors[color] },
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A word that is longer than the line breaks, and pushes nothing aside.
  fits: { minWidth: 0, maxWidth: '100%' },
  // Each paragraph runs in the direction of its first letter, as on a phone.
  byParagraph: Platform.OS === 'web' ? ({ unicodeBidi: 'plaintext' } as object) : {},
  center: { textAlign: 'center' },
});
