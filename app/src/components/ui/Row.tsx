import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, space, type Tone } from '../../lib/tokens';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Text or a badge on the right. */
  value?: ReactNode;
  /** Buttons on the right, outside the part that `onPress` covers. */
  actions?: ReactNode;
  /** Grey, for use inside a card. Otherwise white, for use on the page. */
  inset?: boolean;
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  /** Shown beneath the subtitle. */
  children?: ReactNode;
}

export function Row(props: Props): ReactElement {
  const { title, subtitle, icon, tone, value, actions, inset, onPress, accessibilityLabel } = props;
  const Main = onPress ? Touchable : View;
  return (
    <View style={[styles.row, inset && styles.inset, props.style]}>
      <Main {...(onPress && { onPress, 'aria-label': accessibilityLabel })} style={styles.main}>
        {icon && <IconDisc name={icon} tone={tone} />}
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" color={inset || onPress ? 'subtle' : 'muted'} numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          {props.children}
        </View>
        {typeof value === 'string' ? <Text variant="label">{value}</Text> : value}
      </Main>
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
  inset: { borderColor: colors.inset, backgroundColor: colors.inset },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    minHeight: 56,
    padding: space.ms,
    borderRadius: radius.sm,
  },
  words: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
});
