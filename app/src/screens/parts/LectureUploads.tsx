import type { Video } from '@vlm/contract/videos';
import { type ReactElement, useEffect } from 'react';
import { FirstCues } from '../../components/subtitles/FirstCues';
import { Button, Card, Notice, ProgressBar, Stack, Text } from '../../components/ui';
import { VideoFailure } from '../../components/videos/VideoFailure';
import { uploadText as text } from '../../constants/uploads';
import { useUploads } from '../../hooks/uploads';
import { useVideoActions, type VideoActions } from '../../hooks/videoActions';
import { useVideos } from '../../hooks/videos';
import type { UploadTask } from '../../services/uploader';
import { UploadCard } from './UploadCard';

interface Upload {
  task: UploadTask;
  /** What the server has made of it so far. */
  video: Video | undefined;
}

const hasFailed = ({ task, video }: Upload): boolean =>
  task.state === 'failed' || (task.state === 'sent' && video?.state === 'failed');

function Outcome({ video, actions }: Pick<Upload, 'video'> & { actions: VideoActions }): ReactElement {
  if (video?.state === 'ready') {
    const watch = <Button compact kind="secondary" label={text.watch} onPress={() => actions.open(video)} />;
    return <Notice tone="success" text={text.ready} action={watch} />;
  }
  if (video?.state === 'failed') return <VideoFailure video={video} onRetry={() => actions.retry(video)} />;
  const done = video?.processingProgress ?? 0;
  return <ProgressBar value={done} label={text.processing} detail={`${Math.floor(done * 100)}%`} />;
}

function SentTrack({ name, lang, cueCount, firstCues }: UploadTask['tracks'][number]): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="caption" color="muted">
        {text.track(name, cueCount)}
      </Text>
      <FirstCues cues={firstCues.slice(0, 2)} lang={lang} />
    </Stack>
  );
}

/** This device's uploads to a course, with those that failed first. One list of the videos serves them all. */
export function LectureUploads(props: { courseId: string; onChooseAgain(): void }): ReactElement {
  const { courseId, onChooseAgain } = props;
  const { items, error, hasNextPage, isFetching, fetchNextPage } = useVideos(courseId);
  const actions = useVideoActions();
  const uploads = useUploads(courseId, 'video').map((task) => ({
    task,
    video: items?.find(({ id }) => id === task.id),
  }));
  const failed = uploads.filter(hasFailed);
  const ready = uploads.filter(({ video }) => video?.state === 'ready').length;

  // New videos are at the end of the list.
  const more = uploads.some(({ video }) => !video) && hasNextPage && !isFetching && !error;
  useEffect(() => void (more && fetchNextPage()), [more, fetchNextPage]);

  return (
    <>
      <Notice tone="danger" text={uploads.length > 0 ? error?.message : undefined} />
      {uploads.length > 1 && (
        <Card>
          <ProgressBar
            value={ready / uploads.length}
            label={text.readyOf(ready, uploads.length)}
            detail={failed.length > 0 ? text.failures(failed.length) : ''}
          />
        </Card>
      )}
      {[...new Set([...failed, ...uploads])].map(({ task, video }) => (
        <UploadCard key={task.id} {...{ task, onChooseAgain }}>
          {task.state === 'sent' && <Outcome {...{ video, actions }} />}
          {video?.state !== 'failed' && task.tracks.map((track) => <SentTrack key={track.name} {...track} />)}
        </UploadCard>
      ))}
    </>
  );
}
