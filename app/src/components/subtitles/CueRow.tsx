import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { formatClock } from '../../lib/format';
import { colors, radius, sizes, space } from '../../lib/tokens';
import { Text, Touchable, useRoom } from '../ui';

interface Props {
  startMs: number;
  /** The video is at this cue. */
  current?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A cue's time, and its text beside or beneath it. */
export function CueRow({ startMs, current, onPress, style, children }: Props): ReactElement {
  const { narrow } = useRoom();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress && { onPress })}
      {...(current && { 'aria-current': true, accessibilityState: { selected: true } })}
      style={[styles.row, narrow && styles.stacked, style, current && styles.current]}
    >
      <Text variant="label" color="primaryDeep" style={styles.time}>
        {formatClock(startMs / 1000)}
      </Text>
      <View style={!narrow && styles.words}>{children}</View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.ms,
    minHeight: sizes.touch,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
    borderRadius: radius.sm,
  },
  stacked: { flexDirection: 'column', gap: 0 },
  current: { backgroundColor: colors.tintStrong },
  time: { minWidth: 42, lineHeight: 24, fontVariant: ['tabular-nums'] },
  words: { flex: 1 },
});
