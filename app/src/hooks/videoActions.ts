import { useNavigation } from '@react-navigation/native';
import { type Video, videoRoutes } from '@vlm/contract/videos';
import { videoText as text } from '../constants/player';
import { confirm } from '../lib/feedback';
import { forgetUploads } from '../services/uploader';
import { useRouteMutation } from './api';
import { useVideoRetry } from './videos';

export interface VideoActions {
  open(video: Video): void;
  openSubtitles(video: Video): void;
  /** A video that failed by its subtitle file needs another file first. */
  retry(video: Video): void;
  move(video: Video, position: number): void;
  askToDelete(video: Video): Promise<void>;
}

const refresh = [videoRoutes.list];

/** What can be done with a video in a list. */
export function useVideoActions(): VideoActions {
  const navigation = useNavigation();
  const update = useRouteMutation(videoRoutes.update, { refresh });
  const retry = useVideoRetry();
  const remove = useRouteMutation(videoRoutes.remove, {
    refresh,
    onSuccess: (_, { params }) => forgetUploads(({ id }) => id === params.id),
  });
  const openSubtitles = ({ id }: Video): void => navigation.navigate('Subtitles', { videoId: id });
  return {
    open: ({ id }) => navigation.navigate('Player', { videoId: id }),
    openSubtitles,
    retry: (video) =>
      video.errorSource === 'subtitles' ? openSubtitles(video) : retry.mutate({ params: { id: video.id } }),
    move: ({ id }, position) => update.mutate({ params: { id }, body: { position } }),
    async askToDelete({ id, title }) {
      if (await confirm(text.confirmDelete(title))) remove.mutate({ params: { id } });
    },
  };
}
