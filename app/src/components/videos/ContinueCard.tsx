import type { Video } from '@vlm/contract/videos';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { videoText as text } from '../../constants/player';
import { formatClock } from '../../lib/format';
import { colors, radius, sizes, space } from '../../lib/tokens';
import { Icon, Text, Touchable, useRoom } from '../ui';

/** The video that the viewer left unfinished. */
export function ContinueCard({ video, onPress }: { video: Video; onPress(): void }): ReactElement {
  const { title, durationSec, watched } = video;
  const { narrow } = useRoom();
  return (
    <Touchable aria-label={text.continueWith(title)} onPress={onPress} style={styles.card}>
      <View style={styles.words}>
        <Text variant="caption" color="onDark">
          {text.continue} · {text.left(formatClock(durationSec - (watched?.positionSec ?? 0)))}
        </Text>
        <Text variant="title" color="onDark" numberOfLines={2}>
          {title}
        </Text>
      </View>
      {!narrow && (
        <View style={styles.disc}>
          <Icon name="play" size={22} color="primaryDeep" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.primary,
  },
  words: { flex: 1, gap: space.xs },
  disc: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
