import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, space, type Tone } from '../../lib/tokens';
import { IconDisc, type IconName } from './Icon';
import { useRoom } from './room';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** Cuts the title and the subtitle to this many lines. */
  lines?: number;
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
  const { narrow } = useRoom();
  return (
    <View style={[styles.row, narrow && styles.stacked, inset && styles.inset, props.style]}>
      <Main
        {...(onPress && { onPress, 'aria-label': accessibilityLabel })}
        style={[styles.main, narrow ? styles.stacked : styles.fill]}
      >
        {icon && !narrow && <IconDisc name={icon} tone={tone} />}
        <View style={[styles.words, !narrow && styles.fill]}>
          <Text variant="strong" numberOfLines={props.lines} style={styles.hug}>
            {title}
          </Text>
          {!!subtitle && (
            <Text
              variant="small"
              color={inset || onPress ? 'subtle' : 'muted'}
              numberOfLines={props.lines}
              style={styles.hug}
            >
              {subtitle}
            </Text>
          )}
          {props.children}
        </View>
        {typeof value === 'string' ? <Text variant="label">{value}</Text> : value}
      </Main>
      {!!actions && <View style={[styles.actions, narrow && styles.beneath]}>{actions}</View>}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    minHeight: 56,
    padding: space.ms,
    borderRadius: radius.sm,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.xs },
  fill: { flex: 1 },
  words: { gap: 2 },
  // A short right-to-left text stays with the rest of the row.
  hug: { alignSelf: 'flex-start' },
  beneath: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
});
