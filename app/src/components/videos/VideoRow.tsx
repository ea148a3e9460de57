import type { Video } from '@vlm/contract/videos';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { videoText as text } from '../../constants/player';
import { formatClock, formatDate } from '../../lib/format';
import { colors, radius, space } from '../../lib/tokens';
import { Badge, Inline, Notice, ProgressBar, Text, Touchable, useRoom } from '../ui';
import { Poster } from './Poster';
import { VideoFailure } from './VideoFailure';

interface Props {
  video: Video;
  /** An instructor's menu. */
  menu?: ReactNode;
  onOpen(): void;
  onRetry(): void;
}

function Facts({ video }: { video: Video }): ReactElement {
  const { state, watched, durationSec, processingProgress } = video;
  if (state === 'uploading') return <Badge tone="info" icon="cloud-upload-outline" label={text.uploading} />;
  if (state === 'failed') return <Badge tone="danger" label={text.failed} />;
  if (state === 'processing') {
    const detail = `${Math.floor(processingProgress * 100)}%`;
    return (
      <ProgressBar
        color="amber"
        height={4}
        label={text.processing}
        detail={detail}
        value={processingProgress}
      />
    );
  }
  const partWay = watched && !watched.completed && watched.positionSec > 0;
  return (
    <>
      <Inline wrap gap="xs">
        <Text variant="small" color="subtle" style={styles.fact}>
          {partWay ? text.left(formatClock(durationSec - watched.positionSec)) : formatDate(video.createdAt)}
        </Text>
        {watched?.completed && <Badge tone="success" icon="checkmark" label={text.watched} />}
        {!video.hasSubtitles && <Badge label={text.noSubtitles} />}
      </Inline>
      {partWay && <ProgressBar height={4} label={text.progress} value={watched.positionSec / durationSec} />}
    </>
  );
}

/** What a screen reader says of a ready video. */
function describe({ title, durationSec, watched, hasSubtitles }: Video): string {
  const progress =
    watched && (watched.completed ? text.watched : text.left(formatClock(durationSec - watched.positionSec)));
  return [title, formatClock(durationSec), progress, !hasSubtitles && text.noSubtitles]
    .filter(Boolean)
    .join(', ');
}

export function VideoRow({ video, menu, onOpen, onRetry }: Props): ReactElement {
  const { title, state, error } = video;
  const ready = state === 'ready';
  const Main = ready ? Touchable : View;
  const { narrow } = useRoom();
  const wide = useWindowDimensions().width > 600;
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Main {...(ready && { onPress: onOpen, 'aria-label': describe(video) })} style={styles.main}>
          {!narrow && <Poster video={video} width={wide ? 160 : 112} />}
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={narrow ? 5 : 3}>
              {title}
            </Text>
            {narrow && ready && <Text variant="label">{formatClock(video.durationSec)}</Text>}
            <Facts video={video} />
          </View>
        </Main>
        {menu}
      </View>
      {!ready && !!error && (
        <View style={styles.notice}>
          {state === 'failed' ? (
            <VideoFailure {...{ video, onRetry }} />
          ) : (
            <Notice tone="warning" text={error} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.sm,
    borderRadius: radius.md,
  },
  words: { flex: 1, gap: space.xs, paddingEnd: space.xs },
  fact: { marginEnd: space.xs },
  notice: { padding: space.sm, paddingTop: 0 },
});
