import { Audio, type AVPlaybackStatus, PitchCorrectionQuality, ResizeMode, Video } from 'expo-av';
import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Source, SurfaceProps } from '../../lib/playback';

/** Without these, iOS lands on a keyframe that may be seconds away. */
const exactly = { seekMillisToleranceBefore: 0, seekMillisToleranceAfter: 0 };
/** Without a quality, iOS ignores `shouldCorrectPitch` and a faster voice gets higher. This one suits speech. */
const samePitch = { shouldCorrectPitch: true, pitchCorrectionQuality: PitchCorrectionQuality.Medium };
const ignore = (): void => undefined;

/** The phone's player is part of the app, so there is nothing to fetch ahead. */
export const preparePlayer = ignore;

function Load(props: SurfaceProps & { source: Source }): ReactElement {
  const { ref, source, playing, speed, volume } = props;
  const video = useRef<Video>(null);
  const state = useRef({ loaded: false, moved: false, target: source.startMs as number | undefined });
  // The status is sent whole on every change, so a position left in it would be sought again at each pause.
  const [start, setStart] = useState<object>({ positionMillis: source.startMs });
  useEffect(() => void (state.current.moved = false), [playing]);

  function seek(positionMillis: number): void {
    state.current.target = positionMillis;
    if (!state.current.loaded) return;
    // iOS rejects a seek that a later one overtakes.
    void video.current
      ?.setStatusAsync({ positionMillis, ...exactly })
      .catch(ignore)
      .then(() => {
        if (state.current.target === positionMillis) state.current.target = undefined;
      });
  }
  useImperativeHandle(ref, () => ({ seek, refetch: () => false }));

  function onStatus(status: AVPlaybackStatus): void {
    if (!status.isLoaded) return;
    const { current } = state;
    if (!current.loaded) {
      current.loaded = true;
      setStart({});
      return seek(current.target ?? 0);
    }
    if (current.target !== undefined) return;
    // Android calls it buffering whenever it fetches, so `isPlaying` alone says whether the picture moves.
    const advancing = status.isPlaying;
    // A call, a pulled headset or leaving the app stops the player, but leaves its `shouldPlay` on.
    const interrupted = playing && current.moved && !advancing && !status.isBuffering;
    current.moved ||= playing && advancing;
    props.onReading({
      positionMs: status.positionMillis,
      bufferedMs: status.playableDurationMillis ?? 0,
      advancing,
    });
    if (status.didJustFinish) props.onEnd();
    else if (interrupted) props.onPlayingChange(false);
  }

  return (
    <Video
      ref={video}
      source={{ uri: source.url }}
      shouldPlay={playing}
      rate={speed}
      status={{ ...samePitch, ...start }}
      volume={volume}
      progressUpdateIntervalMillis={250}
      resizeMode={ResizeMode.CONTAIN}
      onPlaybackStatusUpdate={onStatus}
      onError={props.onFault}
      style={StyleSheet.absoluteFill}
    />
  );
}

const keys = new WeakMap<Source, number>();
let loads = 0;

/** The picture and sound. With its web twin, the only code that knows expo-av. */
export function VideoSurface({ source, ...rest }: SurfaceProps): ReactElement | null {
  useEffect(() => void Audio.setAudioModeAsync({ playsInSilentModeIOS: true }).catch(ignore), []);
  if (!source) return null;
  // expo-av does not load the same address twice, so each load gets a view of its own.
  if (!keys.has(source)) keys.set(source, ++loads);
  return <Load key={keys.get(source)} source={source} {...rest} />;
}
