import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, colors, radius, sizes, space } from '../../lib/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const kinds = {
  primary: { ground: colors.primary, edge: colors.primary, ink: 'onDark' },
  secondary: { ground: colors.surface, edge: colors.border, ink: 'text' },
  text: { ground: 'transparent', edge: 'transparent', ink: 'primaryDeep' },
  danger: { ground: colors.danger, edge: colors.danger, ink: 'onDark' },
} as const;

interface Props {
  label: string;
  onPress(): unknown;
  kind?: keyof typeof kinds;
  icon?: IconName;
  /** Smaller text, for a header or a row. */
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props): ReactElement {
  const { label, onPress, kind = 'primary', icon, compact, loading, disabled } = props;
  const { ground, edge, ink } = kinds[kind];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: ground, borderColor: edge },
        compact && styles.compact,
        disabled && styles.disabled,
        props.style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): unknown;
  color?: ColorName;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, color = 'subtle', size = 22, disabled, style } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.round, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  compact: { paddingHorizontal: space.ms, gap: 6 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
  round: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
