import { ResizeMode, Video } from 'expo-av';
import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reading, SurfaceProps } from '../../lib/playback';
import { loadHls, openStream, type Stream } from '../../lib/stream.web';

/** Fetches the streaming library ahead of its use. */
export const preparePlayer = (): void => void loadHls().catch(() => undefined);

function bufferedUntil({ buffered }: HTMLVideoElement, seconds: number): number | undefined {
  for (let range = 0; range < buffered.length; range++)
    if (buffered.start(range) <= seconds + 0.2 && seconds < buffered.end(range)) return buffered.end(range);
  return undefined;
}

const readingOf = (element: HTMLVideoElement): Reading => ({
  positionMs: element.currentTime * 1000,
  bufferedMs: (bufferedUntil(element, element.currentTime) ?? 0) * 1000,
  advancing: !element.paused && !element.seeking && element.readyState >= element.HAVE_FUTURE_DATA,
});

const readingEvents = ['timeupdate', 'progress', 'playing', 'waiting', 'seeked', 'pause', 'ratechange'];

/** expo-av makes the element. On the web it reports neither buffer nor stalls, so they are read from the element. */
export function VideoSurface(props: SurfaceProps): ReactElement {
  const { ref, source, playing, speed, volume } = props;
  const frame = useRef<View>(null);
  const latest = useRef(props);
  latest.current = props;
  const stream = useRef<Stream>(undefined);
  /** Where to go once the element has data. Until then its own position means nothing. */
  const target = useRef<number>(undefined);
  const video = (): HTMLVideoElement => (frame.current as unknown as HTMLElement).querySelector('video')!;

  function seek(positionMs: number): void {
    if (target.current !== undefined) return void (target.current = positionMs);
    if (bufferedUntil(video(), positionMs / 1000) === undefined) stream.current?.prepareSeek();
    video().currentTime = positionMs / 1000;
  }
  useImperativeHandle(ref, () => ({ seek, refetch: () => stream.current?.refetch() ?? false }));

  useEffect(() => {
    if (!source) return;
    const element = video();
    const closed = new AbortController();
    const on = (event: string, listener: () => void): void =>
      element.addEventListener(event, listener, { signal: closed.signal });
    const onFault = (): void => void (closed.signal.aborted || latest.current.onFault());
    target.current = source.startMs;

    on('loadedmetadata', () => latest.current.playing && play(element, latest.current));
    on('loadeddata', () => {
      const wanted = target.current ?? source.startMs;
      target.current = undefined;
      if (Math.abs(element.currentTime * 1000 - wanted) > 250) element.currentTime = wanted / 1000;
    });
    for (const event of readingEvents)
      on(event, () => target.current === undefined && latest.current.onReading(readingOf(element)));
    for (const event of ['play', 'pause'])
      on(event, () => element.ended || latest.current.onPlayingChange(!element.paused));
    on('ended', () => latest.current.onEnd());
    on('error', onFault);
    loadHls().then((Hls) => {
      if (closed.signal.aborted) return;
      stream.current = openStream(Hls, element, source, { link: () => latest.current.link, onFault });
    }, onFault);

    return () => {
      closed.abort();
      stream.current?.close();
      stream.current = undefined;
    };
  }, [source]);

  useEffect(() => {
    if (!playing) video().pause();
    else if (video().readyState > 0) play(video(), latest.current);
  }, [playing]);

  useEffect(() => {
    Object.assign(video(), { defaultPlaybackRate: speed, playbackRate: speed, volume, muted: volume === 0 });
  }, [speed, volume]);

  return (
    <View ref={frame} aria-hidden style={StyleSheet.absoluteFill}>
      <Video resizeMode={ResizeMode.CONTAIN} style={StyleSheet.absoluteFill} videoStyle={styles.video} />
    </View>
  );
}

function play(element: HTMLVideoElement, { onPlayingChange }: SurfaceProps): void {
  // Any other rejection means that a pause or a new load came first.
  element.play().catch((error: Error) => error.name === 'NotAllowedError' && onPlayingChange(false));
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
