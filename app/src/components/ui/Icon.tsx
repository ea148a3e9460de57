import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, radius, type Tone, tones } from '../../lib/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration, hidden from screen readers: say in text or a label what it means. */
export function Icon({ name, size = 20, color = 'muted' }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.centre, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}

export function IconDisc({ name, tone = 'info' }: { name: IconName; tone?: Tone }): ReactElement {
  const ground = tone === 'info' ? 'tintStrong' : tone === 'neutral' ? 'border' : tones[tone].ground;
  return (
    <View style={[styles.centre, styles.disc, { backgroundColor: colors[ground] }]}>
      <Icon name={name} size={18} color={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: 32, height: 32, borderRadius: radius.pill },
});
