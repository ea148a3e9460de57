import { useImperativeHandle } from 'react';

/** What the app last asked of expo-av's view. Call `props.onPlaybackStatusUpdate` to play the phone's part. */
export const nativeVideo = { props: undefined, setStatusAsync: jest.fn(async () => {}) };

export function Video({ ref, ...props }) {
  nativeVideo.props = props;
  useImperativeHandle(ref, () => nativeVideo);
  return null;
}

export const Audio = { setAudioModeAsync: jest.fn(async () => {}) };
export const PitchCorrectionQuality = { Medium: 'TimeDomain' };
export const ResizeMode = { CONTAIN: 'contain' };
