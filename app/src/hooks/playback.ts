import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { VideoDetail } from '@vlm/contract/videos';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useOnline } from '../contexts/connection';
import { keepAwake } from '../lib/awake';
import {
  behindLink,
  fixedQuality,
  type Playback,
  type Reading,
  resumeMs,
  type Source,
  type SurfaceHandle,
  type Trouble,
} from '../lib/playback';
import { createPlaybackClock } from '../lib/playbackClock';
import { preferences } from '../lib/preferences';
import { serverUrl } from '../lib/server';
import { settleProgress, stoppedAtSec } from '../services/watchProgress';
import { usePreferences } from './preferences';
import { useSavedProgress } from './videos';

/** Faults in a row, with no progress between them, after which the viewer is told. */
const MOST_FAULTS = 3;
const SPINNER_AFTER_MS = 300;
const SLOW_AFTER_MS = 6000;

/** Whether `condition` has held for this long. */
function useHeld(condition: boolean, ms: number): boolean {
  const [held, setHeld] = useState(false);
  useEffect(() => {
    if (!condition) return setHeld(false);
    const timer = setTimeout(() => setHeld(true), ms);
    return () => clearTimeout(timer);
  }, [condition, ms]);
  return condition && held;
}

const startOf = (video: VideoDetail): number => resumeMs(stoppedAtSec(video), video.durationSec);

/** Plays a ready video from `atMs`, or else from where the viewer stopped. */
export function usePlayback(video: VideoDetail, query: UseQueryResult<VideoDetail>, atMs?: number): Playback {
  const durationMs = video.durationSec * 1000;
  const { speed, quality } = usePreferences();
  const online = useOnline();
  const focused = useIsFocused();
  const surface = useRef<SurfaceHandle>(null);
  const [clock] = useState(() => createPlaybackClock(Math.min(atMs ?? startOf(video), durationMs)));
  const [source, setSource] = useState<Source>();
  const [playing, setPlaying] = useState(true);
  const [advancing, setAdvancing] = useState(false);
  const [started, setStarted] = useState(false);
  const [ended, setEnded] = useState(false);
  const [fault, setFault] = useState<{ count: number }>();
  const [sound, setSound] = useState({ level: 1, muted: false });
  const live = useRef({ video, bufferedMs: 0, placed: atMs !== undefined, faults: 0, faultAtMs: 0 });
  live.current.video = video;

  const load = useCallback(
    (from = live.current.video) => {
      const path = fixedQuality(from, preferences.get().quality)?.url ?? from.playbackUrl;
      clock.report({ positionMs: clock.now(), rate: 0 });
      setAdvancing(false);
      setSource({ url: serverUrl(path ?? ''), startMs: clock.now() });
    },
    [clock],
  );

  // A saved copy of the video may hold an expired link, and a position that another device has since passed.
  const [fresh, setFresh] = useState(false);
  if (!fresh && query.isFetchedAfterMount && !query.isError) setFresh(true);
  useEffect(() => {
    if (!fresh) return;
    settleProgress(live.current.video);
    if (!live.current.placed) clock.report({ positionMs: startOf(live.current.video), rate: 0 });
  }, [fresh, clock]);
  useEffect(() => {
    if (fresh) load();
  }, [fresh, quality, load]);

  // A phone's player cannot change links as it goes, so it takes a newer one during a pause.
  const link = serverUrl(video.playbackUrl ?? '');
  const outdated = Platform.OS !== 'web' && !!source && behindLink(source.url, link) !== source.url;
  useEffect(() => {
    if (outdated && !playing) load();
  }, [outdated, playing, load]);

  const failed = fresh ? !!fault && fault.count > MOST_FAULTS : query.isError && !query.isFetching;
  const { refetch } = query;
  useEffect(() => {
    if (!fault || failed || !online) return;
    let wanted = true;
    // The usual cause is an expired link. If access has ended instead, the refetch closes the player.
    const timer = setTimeout(
      async () => {
        const { data } = await refetch();
        if (!wanted || !data) return;
        setFault(undefined);
        if (!surface.current?.refetch()) load(data);
      },
      (fault.count - 1) * 1000,
    );
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [fault, failed, online, refetch, load]);

  const retry = useCallback(() => {
    live.current.faults = 0;
    setFault((last) => last && { count: 1 });
  }, []);
  useEffect(retry, [online, retry]);

  useEffect(() => {
    if (!focused) setPlaying(false);
  }, [focused]);
  const awake = playing && !failed;
  useEffect(() => (awake ? keepAwake() : undefined), [awake]);
  useSavedProgress(video.id, clock, started, playing);

  const seek = useCallback(
    (to: number) => {
      const positionMs = Math.round(Math.min(Math.max(0, to), durationMs));
      live.current.placed = true;
      setStarted(true);
      setEnded(false);
      clock.seek(positionMs);
      surface.current?.seek(positionMs);
      setAdvancing(false);
    },
    [clock, durationMs],
  );

  function onReading({ positionMs, bufferedMs, advancing }: Reading): void {
    live.current.bufferedMs = bufferedMs;
    if (advancing && Math.abs(positionMs - live.current.faultAtMs) > 2000) live.current.faults = 0;
    if (!ended) clock.report({ positionMs, rate: advancing ? speed : 0 });
    setAdvancing(advancing);
    if (advancing) setStarted(true);
  }

  function onEnd(): void {
    clock.report({ positionMs: durationMs, rate: 0 });
    setEnded(true);
    setPlaying(false);
  }

  function onFault(): void {
    live.current.faultAtMs = clock.now();
    setFault({ count: ++live.current.faults });
    setAdvancing(false);
  }

  function play(wanted: boolean): void {
    if (wanted && ended) seek(0);
    setPlaying(wanted);
  }

  const waiting = playing && !advancing;
  const isLoading = useHeld(waiting, SPINNER_AFTER_MS);
  const isSlow = useHeld(waiting && online, SLOW_AFTER_MS);
  function trouble(): Trouble | undefined {
    if (failed && online && !advancing) return 'failed';
    if (!isLoading) return undefined;
    return !online ? 'offline' : isSlow ? 'slow' : 'loading';
  }

  const volume = sound.muted ? 0 : sound.level;
  return {
    ...{ clock, durationMs, playing, started, ended, speed, volume, seek },
    retry: fresh ? retry : () => void refetch(),
    trouble: trouble(),
    bufferedMs: () => live.current.bufferedMs,
    setPlaying: play,
    setVolume: (level) => setSound({ level: level || 1, muted: level === 0 }),
    toggleMute: () => setSound({ ...sound, muted: !sound.muted }),
    skip: (seconds) => seek(clock.now() + seconds * 1000),
    surface: {
      ...{ source, link, playing, speed, volume, onReading, onEnd, onFault },
      ref: surface,
      onPlayingChange: play,
    },
  };
}
