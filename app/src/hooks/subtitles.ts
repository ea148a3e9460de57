import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { Course } from '@vlm/contract/courses';
import type { Track } from '@vlm/contract/subtitles';
import { translationRoutes } from '@vlm/contract/translations';
import type { VideoDetail } from '@vlm/contract/videos';
import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import type { PlaybackClock } from '../lib/playbackClock';
import { preferences } from '../lib/preferences';
import { queryClient } from '../lib/queries';
import { languagesFor, type SubtitleChoices, type Subtitles, trackFor } from '../lib/subtitles';
import type { Line } from '../lib/timeline';
import { loadCues } from '../services/transcripts';
import { useRouteQuery } from './api';
import { usePreferences } from './preferences';
import { useTranslation } from './translation';

const RECENT_LANGUAGES = 5;

const change = (choices: Partial<SubtitleChoices>): void =>
  preferences.update({ subtitles: { ...preferences.get().subtitles, ...choices } });

function linesOf(video: VideoDetail, track: Track | undefined): UseQueryOptions<Line[]> {
  return {
    queryKey: ['lines', track?.revision],
    enabled: !!track,
    meta: { courseId: video.courseId, persist: false },
    queryFn: async ({ signal }) =>
      (await loadCues(video, track!, signal)).map((cue) => ({ ...cue, lang: track!.lang })),
    // The device may have them.
    networkMode: 'offlineFirst',
    staleTime: Infinity,
  };
}

function useTargets(video: VideoDetail, recent: string[], enabled: boolean): Subtitles['targets'] {
  const { data, error, isPaused, refetch } = useRouteQuery(translationRoutes.languages, {
    query: { source: video.sourceLang },
    enabled,
    staleTime: 3_600_000,
  });
  const sorted = useMemo(() => {
    const all = data?.items ?? [];
    const own = languagesFor(
      all,
      getLocales().map(({ languageTag }) => languageTag),
    );
    const used = languagesFor(all, [...recent, ...video.tracks.map(({ lang }) => lang)]);
    return { items: data && [...new Set([...own, ...used, ...all])], suggested: own[0]?.code };
  }, [data, recent, video.tracks]);
  return enabled ? { ...sorted, error, isPaused, refetch } : undefined;
}

/** A video's subtitles in the student's language, which the server translates if the video lacks it. */
export function useSubtitles(
  video: VideoDetail,
  course: Course | undefined,
  clock: PlaybackClock,
): Subtitles {
  const choices = usePreferences().subtitles;
  const { sourceLang } = video;
  const translationOn = course?.settings.translationEnabled;
  const tracks = video.tracks.filter(({ origin }) => origin === 'person' || translationOn !== false);
  const source = tracks.find(({ lang }) => lang === sourceLang);
  const canTranslate = !!source && !!translationOn;
  const track = choices.lang ? trackFor(tracks, choices.lang) : source;
  const lang = track?.lang ?? ((canTranslate && choices.lang) || sourceLang);
  const foreign = lang !== sourceLang;
  const machine = foreign && track?.origin !== 'person';

  const original = useQuery(linesOf(video, source));
  const chosen = useQuery(linesOf(video, track ?? source));
  const translation = useTranslation(
    { video, lang, sourceRevision: source?.revision, enabled: foreign && !track },
    clock,
  );
  const whole = track && chosen.data;
  const partial = machine && translation.lines?.size ? translation.lines : undefined;
  const lines = useMemo(
    () => whole ?? (partial ? original.data?.map((line) => partial.get(line.index) ?? line) : original.data),
    [whole, partial, original.data],
  );
  const translated = foreign && lines !== original.data;

  /** Why a track that the video has is not showing. */
  function trouble(): Subtitles['translation'] {
    if (!foreign || whole) return undefined;
    if (chosen.isPaused) return { state: 'offline', lang };
    const retry = (): void => void chosen.refetch();
    return chosen.error ? { state: 'failed', message: chosen.error.message, retry } : undefined;
  }

  function prepare(tag: string): void {
    const wanted = trackFor(tracks, tag);
    if (wanted) void queryClient.prefetchQuery(linesOf(video, wanted));
  }

  function choose(tag: string): void {
    // The request travels while the sheet closes.
    prepare(tag);
    if (tag === sourceLang) return change({ visible: true, lang: null });
    const recent = [...new Set([tag, ...choices.recent])].slice(0, RECENT_LANGUAGES);
    change({ visible: true, lang: tag, recent });
    if (tag === lang && translation.status?.state === 'failed') translation.status.retry?.();
  }

  return {
    available: !!source,
    visible: choices.visible,
    tracks,
    sourceLang,
    lang,
    machine: machine && translated,
    lines,
    loading: original,
    originals: translated && choices.both ? original.data : undefined,
    translation: track ? trouble() : translation.status,
    targets: useTargets(video, choices.recent, canTranslate),
    choices,
    change,
    prepare,
    choose,
    toggle: () => change({ visible: !preferences.get().subtitles.visible }),
  };
}
