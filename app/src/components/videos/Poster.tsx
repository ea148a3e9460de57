import type { Video } from '@vlm/contract/videos';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { formatClock } from '../../lib/format';
import { serverUrl } from '../../lib/server';
import { colors, radius, space } from '../../lib/tokens';
import { Icon, Text } from '../ui';

/** A video's picture, with its length in the corner. */
export function Poster({ video, width }: { video: Video; width: number }): ReactElement {
  const { posterUrl, state, durationSec } = video;
  return (
    <View aria-hidden style={[styles.poster, { width }]}>
      <Icon name={state === 'ready' && !posterUrl ? 'headset-outline' : 'film-outline'} size={24} />
      {!!posterUrl && <Image source={{ uri: serverUrl(posterUrl) }} style={StyleSheet.absoluteFill} />}
      {state === 'ready' && (
        <Text variant="caption" color="onDark" maxFontSizeMultiplier={1.4} style={styles.length}>
          {formatClock(durationSec)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.inset,
  },
  length: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.xs,
    backgroundColor: colors.dark,
  },
});
