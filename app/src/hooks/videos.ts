import type { UseQueryResult } from '@tanstack/react-query';
import { type VideoDetail, videoRoutes } from '@vlm/contract/videos';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { videoText } from '../constants/player';
import { showSnack } from '../lib/feedback';
import { serverNow } from '../lib/http';
import type { PlaybackClock } from '../lib/playbackClock';
import { refreshRoutes } from '../lib/queries';
import { saveProgress } from '../services/watchProgress';
import { type PagedQuery, type RouteMutation, usePagedQuery, useRouteMutation, useRouteQuery } from './api';

export const useVideos = (courseId: string): PagedQuery<typeof videoRoutes.list> =>
  usePagedQuery(videoRoutes.list, { params: { id: courseId }, topic: 'videos' });

/** Sends a failed video to be processed again. */
export const useVideoRetry = (): RouteMutation<typeof videoRoutes.retry> =>
  useRouteMutation(videoRoutes.retry, {
    refresh: [videoRoutes.get, videoRoutes.list],
    onSuccess: () => showSnack(videoText.retried),
  });

const DAY_MS = 86_400_000;

/** At most halfway to the link's end. It is rounded, as each change of the delay restarts the timer. */
function renewalDelay(video: VideoDetail | undefined): number | false {
  if (!video?.playbackExpiresAt) return false;
  const half = (Date.parse(video.playbackExpiresAt) - serverNow()) / 2;
  return Math.min(DAY_MS, 2 ** Math.floor(Math.log2(Math.max(1024, half))));
}

/** A video whose links are renewed before they expire. */
export const useVideo = (id: string): UseQueryResult<VideoDetail> =>
  useRouteQuery(videoRoutes.get, { params: { id }, topic: 'videos', poll: renewalDelay });

const SAVE_EVERY_MS = 10_000;

/** Tells the server where the viewer is: regularly, on a pause, and on leaving the screen or the app. */
export function useSavedProgress(id: string, clock: PlaybackClock, started: boolean, playing: boolean): void {
  useEffect(() => {
    // A player that stands still says nothing, so that it never undoes what was watched on another device.
    let moved = started && playing;
    let saved: number | undefined;
    async function save(): Promise<void> {
      const positionSec = Math.floor(clock.now() / 1000);
      if (!moved || positionSec === saved) return;
      saved = positionSec;
      await saveProgress(id, positionSec);
    }
    const timer = setInterval(save, SAVE_EVERY_MS);
    const appState = AppState.addEventListener('change', save);
    const stopSeeks = clock.onSeek(() => (moved = true));
    return () => {
      clearInterval(timer);
      appState.remove();
      stopSeeks();
      if (moved) void save().then(() => refreshRoutes(videoRoutes.list));
    };
  }, [id, clock, started, playing]);
}
