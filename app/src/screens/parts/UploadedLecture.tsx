import { useNavigation } from '@react-navigation/native';
import { videoRoutes } from '@vlm/contract/videos';
import type { ReactElement } from 'react';
import { Button, Notice, ProgressBar, Stack, Text } from '../../components/ui';
import { commonText } from '../../constants/common';
import { uploadText as text } from '../../constants/uploads';
import { useRouteMutation, useRouteQuery } from '../../hooks/api';
import { formatClock } from '../../lib/format';
import type { UploadTask } from '../../services/uploader';

function Processing({ task: { id, courseId } }: { task: UploadTask }): ReactElement {
  const navigation = useNavigation();
  const { data: video, error } = useRouteQuery(videoRoutes.get, {
    params: { id },
    courseId,
    topic: 'videos',
    persist: false,
  });
  const retry = useRouteMutation(videoRoutes.retry, { refresh: [videoRoutes.get] });
  const button = (label: string, onPress: () => void): ReactElement => (
    <Button compact kind="secondary" {...{ label, onPress }} />
  );

  if (video?.state === 'ready') {
    const watch = (): void => navigation.navigate('Player', { videoId: id });
    return <Notice tone="success" text={text.ready} action={button(text.watch, watch)} />;
  }
  if (video?.state === 'failed') {
    const tryAgain = (): void =>
      video.errorSource === 'subtitles'
        ? navigation.navigate('Subtitles', { videoId: id })
        : retry.mutate({ params: { id } });
    return (
      <Notice tone="danger" text={video.error ?? text.failed} action={button(commonText.retry, tryAgain)} />
    );
  }
  if (error) return <Notice tone="danger" text={error.message} />;
  const done = video?.processingProgress ?? 0;
  return <ProgressBar value={done} label={text.processing} detail={`${Math.floor(done * 100)}%`} />;
}

/** What the server made of an upload. The first cues show whether a subtitle file's letters were read right. */
export function UploadedLecture({ task }: { task: UploadTask }): ReactElement {
  return (
    <>
      {task.state === 'sent' && <Processing task={task} />}
      {task.tracks.map(({ name, cueCount, firstCues }) => (
        <Stack key={name} gap="xs">
          <Text variant="caption" color="muted">
            {text.track(name, cueCount)}
          </Text>
          {firstCues.slice(0, 2).map((cue) => (
            <Text key={cue.index} variant="small" numberOfLines={2}>
              {formatClock(cue.startMs / 1000)} {cue.text}
            </Text>
          ))}
        </Stack>
      ))}
    </>
  );
}
