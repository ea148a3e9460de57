import type { VideoDetail } from '@vlm/contract/videos';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Image, Platform, type PointerEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { playerText as text } from '../../constants/player';
import { serverUrl } from '../../lib/server';
import { languageName, type Subtitles } from '../../lib/subtitles';
import { colors, radius, shadows, sizes, space } from '../../lib/tokens';
import { SubtitleOverlay, TranslationStatus } from '../subtitles';
import { Text, useRoom } from '../ui';
import { Controls, type ControlsProps } from './Controls';
import { Curtain } from './Curtain';
import { VideoSurface } from './VideoSurface';

interface Props extends Omit<ControlsProps, 'subtitleLabel' | 'hasPicture' | 'onDrag'> {
  video: VideoDetail;
  subtitles: Subtitles;
  /** Folds the picture away, to leave room for a keyboard. */
  folded: boolean;
  onSaver: (() => void) | undefined;
}

const IDLE_MS = 3000;

/** A phone's screen reader skips what is transparent. A browser's does not, and cannot be detected. */
function useScreenReader(): boolean {
  const [on, setOn] = useState(false);
  useEffect(() => {
    if (Platform.OS === 'web') return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setOn);
    const watch = AccessibilityInfo.addEventListener('screenReaderChanged', setOn);
    return () => watch.remove();
  }, []);
  return on;
}

/** Whether the viewer has done nothing for a while, and a way to say otherwise. */
function useIdle(mayIdle: boolean): [idle: boolean, setIdle: (idle: boolean) => void] {
  const [idle, setIdle] = useState(false);
  const [stirredAt, setStirredAt] = useState(0);
  useEffect(() => {
    setIdle(false);
    if (!mayIdle) return;
    const timer = setTimeout(() => setIdle(true), IDLE_MS);
    return () => clearTimeout(timer);
  }, [mayIdle, stirredAt]);
  function set(next: boolean): void {
    setIdle(next);
    // Rounded, so that a moving mouse causes few renders.
    if (!next) setStirredAt((last) => (idle || Date.now() - last > 500 ? Date.now() : last));
  }
  return [mayIdle && idle, set];
}

/**
 * The picture with its subtitles and controls. In full screen the controls float and fade. Otherwise they sit beneath
 * the picture, where they cover no slide.
 */
export function Stage({ video, subtitles, folded, onSaver, ...controls }: Props): ReactElement {
  const { playback, fullScreen, onNext } = controls;
  const { playing, started, clock } = playback;
  const insets = useSafeAreaInsets();
  const [dragging, setDragging] = useState(false);
  const [barHeight, setBarHeight] = useState(0);
  const { narrow } = useRoom();
  const screenReader = useScreenReader();
  const [idle, setIdle] = useIdle(fullScreen && playing && !dragging && !screenReader);
  const mouse = useRef(false);
  const hasPicture = video.qualities.length > 0;
  const curtainSpeaks = playback.ended || (playback.trouble ?? 'loading') !== 'loading';
  // In large type, the curtain's words do not fit on the picture.
  const needsHeight = narrow && curtainSpeaks;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };

  function onPointer({ nativeEvent }: PointerEvent): void {
    mouse.current = nativeEvent.pointerType === 'mouse';
    if (mouse.current && fullScreen) setIdle(false);
  }

  function onTap(): void {
    if (fullScreen && playing && !mouse.current) setIdle(!idle);
    else playback.setPlaying(!playing);
  }

  return (
    <View
      role="group"
      aria-label={text.player}
      onPointerMove={onPointer}
      onPointerDown={onPointer}
      style={fullScreen ? styles.full : styles.card}
    >
      <View
        style={
          fullScreen ? styles.fill : [styles.picture, needsHeight && styles.upright, folded && styles.folded]
        }
      >
        <VideoSurface {...playback.surface} />
        {!started && !!video.posterUrl && (
          <Image
            aria-hidden
            resizeMode="contain"
            source={{ uri: serverUrl(video.posterUrl) }}
            style={styles.cover}
          />
        )}
        <View
          testID="picture"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onTap}
          style={[StyleSheet.absoluteFill, idle && styles.noCursor]}
        />
        {!curtainSpeaks && (
          <SubtitleOverlay
            subtitles={subtitles}
            clock={clock}
            bottom={fullScreen && !idle ? barHeight + space.sm : 0}
          />
        )}
        <Curtain {...{ playback, hasPicture, onNext, onSaver }} nextTitle={video.next?.title} />
      </View>
      {fullScreen && (
        <View style={[styles.top, sides, { paddingTop: insets.top }]}>
          <Text
            variant="strong"
            color="onDark"
            heading={1}
            numberOfLines={1}
            style={[styles.title, idle && styles.faded]}
          >
            {video.title}
          </Text>
          <View style={styles.status}>
            <TranslationStatus subtitles={subtitles} />
          </View>
        </View>
      )}
      <View
        testID="controls"
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
        // The first touch on faded controls only brings them back.
        onStartShouldSetResponderCapture={() => {
          if (fullScreen) setIdle(false);
          return idle;
        }}
        {...(fullScreen && { onFocus: () => setIdle(false), onKeyUp: () => setIdle(false) })}
        style={[
          fullScreen && [styles.floating, sides, { paddingBottom: insets.bottom }],
          idle && styles.faded,
        ]}
      >
        <Controls
          {...controls}
          hasPicture={hasPicture}
          subtitleLabel={subtitles.available && subtitles.visible ? languageName(subtitles.lang) : undefined}
          onDrag={setDragging}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  full: { flex: 1, backgroundColor: colors.video },
  card: {
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.dark,
    boxShadow: shadows.card,
  },
  picture: { width: '100%', aspectRatio: 16 / 9, overflow: 'hidden', backgroundColor: colors.video },
  upright: { aspectRatio: 0.75 },
  folded: { aspectRatio: 1000 },
  cover: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.video },
  noCursor: Platform.OS === 'web' ? ({ cursor: 'none' } as object) : {},
  top: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  title: {
    maxWidth: '90%',
    margin: space.ms,
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.videoBar,
  },
  status: { width: '100%', maxWidth: sizes.form, paddingHorizontal: space.ms },
  floating: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.videoBar },
  faded: { opacity: 0 },
});
