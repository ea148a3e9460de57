import { type ReactElement, useEffect } from 'react';
import { preparePlayer } from '../components/player/VideoSurface';
import { EmptyState, IconButton, QueryView, Screen } from '../components/ui';
import { playerText as text } from '../constants/player';
import { useCourse } from '../hooks/courses';
import { useFullScreen } from '../hooks/playerFrame';
import { useVideo } from '../hooks/videos';
import { prefetchPlaylists } from '../lib/playlists';
import type { ScreenProps } from '../navigation/routes';
import { Watching } from './parts/Watching';

export function PlayerScreen({ route, navigation }: ScreenProps<'Player'>): ReactElement {
  const { videoId, atMs } = route.params;
  const query = useVideo(videoId);
  const course = useCourse(query.data?.courseId).data;
  // Full screen lasts while the next video loads, and ends where there is a message to read.
  const fullScreen = useFullScreen(query.data ? query.data.state === 'ready' : query.isLoading);
  useEffect(preparePlayer, []);
  useEffect(() => prefetchPlaylists(videoId), [videoId]);

  const actions = course?.myRole === 'instructor' && (
    <IconButton
      icon="document-text-outline"
      label={text.manageSubtitles}
      onPress={() => navigation.navigate('Subtitles', { videoId })}
    />
  );
  return (
    <Screen
      title={query.data?.title ?? text.title}
      subtitle={course?.name}
      width="wide"
      actions={actions}
      fullScreen={fullScreen.on}
      home={{ courseId: query.data?.courseId, tab: 'Videos' }}
    >
      <QueryView query={query}>
        {(video) =>
          video.state === 'ready' ? (
            <Watching key={video.id} {...{ video, query, course, atMs, fullScreen }} />
          ) : video.state === 'failed' ? (
            <EmptyState
              icon="alert-circle-outline"
              title={text.processingFailed}
              message={video.error ?? undefined}
            />
          ) : (
            <EmptyState icon="hourglass-outline" title={text.notReady} message={text.notReadyHint} />
          )
        }
      </QueryView>
    </Screen>
  );
}
