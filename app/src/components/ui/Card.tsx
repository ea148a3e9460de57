import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, shadows, space } from '../../lib/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title?: string;
  /** Makes the whole card one button, so put no other button inside it. */
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, onPress, accessibilityLabel, style, children }: Props): ReactElement {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame {...(onPress && { onPress, 'aria-label': accessibilityLabel })} style={[styles.card, style]}>
      {!!title && (
        <Text variant="title" heading={onPress ? undefined : 2}>
          {title}
        </Text>
      )}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.ms,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
