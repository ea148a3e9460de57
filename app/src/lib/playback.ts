import type { VideoDetail } from '@vlm/contract/videos';
import type { Ref } from 'react';
import type { PlaybackClock } from './playbackClock';
import type { Preferences } from './preferences';

export const speeds = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];

/** One load of a playlist. A new object loads anew. */
export interface Source {
  url: string;
  startMs: number;
}

export interface Reading {
  positionMs: number;
  bufferedMs: number;
  /** The picture is moving. */
  advancing: boolean;
}

export interface SurfaceHandle {
  seek(positionMs: number): void;
  /** Fetches again after a fault, keeping what is buffered. `false` where only a new load will do. */
  refetch(): boolean;
}

/** What the phone's and the web's `VideoSurface` share. */
export interface SurfaceProps {
  ref: Ref<SurfaceHandle>;
  source: Source | undefined;
  /** The video's newest signed link. */
  link: string;
  playing: boolean;
  speed: number;
  volume: number;
  onReading(reading: Reading): void;
  /** The system started or stopped playback: a call, a headset, or a browser that refuses to autoplay. */
  onPlayingChange(playing: boolean): void;
  onEnd(): void;
  onFault(): void;
}

export type Trouble = 'loading' | 'slow' | 'offline' | 'failed';

/** A video being watched: its state, and what the controls can do with it. */
export interface Playback {
  clock: PlaybackClock;
  durationMs: number;
  bufferedMs(): number;
  /** What the viewer wants, though data may be lacking. */
  playing: boolean;
  /** The picture has moved at least once, by playing or by a seek. */
  started: boolean;
  ended: boolean;
  trouble: Trouble | undefined;
  speed: number;
  volume: number;
  setPlaying(playing: boolean): void;
  setVolume(volume: number): void;
  toggleMute(): void;
  seek(positionMs: number): void;
  skip(seconds: number): void;
  retry(): void;
  surface: SurfaceProps;
}

/** The one quality that a choice stands for, if it does. */
export function fixedQuality(
  { qualities }: VideoDetail,
  choice: Preferences['quality'],
): VideoDetail['qualities'][number] | undefined {
  if (choice === 'auto') return undefined;
  const allowed = choice === 'saver' ? [] : qualities.filter(({ height }) => height <= choice);
  return allowed.at(-1) ?? qualities[0];
}

/** Where the viewer stopped, unless that was at the very end. */
export const resumeMs = (positionSec: number, durationSec: number): number =>
  durationSec - positionSec > Math.min(10, durationSec / 20) ? positionSec * 1000 : 0;

const folderOf = (url: string): string => url.slice(0, url.lastIndexOf('/') + 1);

/** The address of the same file behind another link to its video. */
export const behindLink = (url: string, link: string): string =>
  folderOf(link) + url.slice(folderOf(url).length);
