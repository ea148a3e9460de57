import { useQuery } from '@tanstack/react-query';
import { translationFailure, type TranslationJob, translationRoutes } from '@vlm/contract/translations';
import { videoRoutes, type VideoDetail } from '@vlm/contract/videos';
import { ApiError } from '../lib/errors';
import { call } from '../lib/http';
import type { PlaybackClock } from '../lib/playbackClock';
import { queryClient, refreshRoutes } from '../lib/queries';
import type { TranslationState } from '../lib/subtitles';
import type { Line } from '../lib/timeline';

const POLL_MS = 400;
/** The server hears of the playhead again once it has gone back, or this far on. */
const AHEAD_MS = 10_000;

interface Followed extends TranslationJob {
  /** The finished lines, by index. */
  lines: ReadonlyMap<number, Line>;
  cursor: number;
  fromMs: number;
}

const isUnderWay = (job?: Followed): job is Followed => job?.state === 'queued' || job?.state === 'running';

/** Starts, joins or retries the job if need be, and collects the cues that it has finished since `before`. */
async function step(id: string, lang: string, atMs: number, signal: AbortSignal, before?: Followed) {
  const going = isUnderWay(before) ? before : undefined;
  const near = going && atMs >= going.fromMs && atMs < going.fromMs + AHEAD_MS;
  const fromMs = near ? going.fromMs : Math.max(0, Math.floor(atMs));
  if (!near)
    await call(translationRoutes.request, { params: { id }, body: { targetLang: lang, fromMs }, signal });

  const query = { after: going?.cursor ?? 0 };
  const { cues, ...job } = await call(translationRoutes.job, { params: { id, lang }, query, signal });
  const earlier = job.state === 'failed' ? undefined : going?.lines;
  const fresh = cues.map((cue) => [cue.index, { ...cue, lang }] as const);
  const lines = earlier && fresh.length === 0 ? earlier : new Map([...(earlier ?? []), ...fresh]);
  return { ...job, fromMs, lines } satisfies Followed;
}

interface Wanted {
  video: VideoDetail;
  lang: string;
  sourceRevision: string | undefined;
  enabled: boolean;
}

/** Has the server translate a video from the playhead on, and gives the lines as they finish. */
export function useTranslation(
  { video, lang, sourceRevision, enabled }: Wanted,
  clock: PlaybackClock,
): { lines: Followed['lines'] | undefined; status: TranslationState | undefined } {
  const queryKey = ['translation', video.id, lang, sourceRevision];
  const { data, error, isPaused, isFetching, refetch } = useQuery<Followed>({
    queryKey,
    enabled,
    meta: { courseId: video.courseId, persist: false },
    async queryFn({ signal }) {
      // After an error the server may have lost the job, so it is asked for again.
      const { data: before, error } = queryClient.getQueryState<Followed>(queryKey) ?? {};
      const job = await step(video.id, lang, clock.now(), signal, error ? undefined : before);
      if (job.state === 'done') void refreshRoutes(videoRoutes.get);
      return job;
    },
    refetchInterval: ({ state }) => isUnderWay(state.data) && !state.error && POLL_MS,
    refetchOnWindowFocus: false,
    structuralSharing: false,
  });

  function statusOf(): TranslationState | undefined {
    if (!enabled || (data?.state === 'done' && !error)) return undefined;
    if (isPaused) return { state: 'offline', lang };
    if (error || !isUnderWay(data)) {
      if (isFetching || !(error || data)) return { state: 'translating', lang, progress: 0 };
      // The server has no route between these two languages, and says so.
      if (error instanceof ApiError && error.status === 400)
        return { state: 'failed', message: error.message };
      return { state: 'failed', message: translationFailure, retry: () => void refetch() };
    }
    return data.modelProgress === null
      ? { state: 'translating', lang, progress: data.progress }
      : { state: 'preparing', lang, progress: data.modelProgress };
  }
  return { lines: error ? undefined : data?.lines, status: statusOf() };
}
