import { type ReactElement, useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaybackClock } from '../../lib/playbackClock';
import { type Subtitles, subtitleScales } from '../../lib/subtitles';
import { type Line, readerOf } from '../../lib/timeline';
import { colors, fonts, radius, space } from '../../lib/tokens';
import { CueText } from './CueText';
import { usePlayhead } from './playhead';

/** More overlapping cues than this would not fit on any picture. */
const MOST_LINES = 8;

function useShown(lines: Line[] | undefined, clock: PlaybackClock): Line[] {
  const read = useMemo(() => {
    const reader = readerOf(lines ?? []);
    return (ms: number, last?: Line[]): Line[] => {
      const shown = reader(ms, !last).slice(-MOST_LINES);
      return last?.length === shown.length && shown.every((line, at) => line === last[at]) ? last : shown;
    };
  }, [lines]);
  const store = usePlayhead(clock, read);
  return useSyncExternalStore(store.subscribe, store.get);
}

interface Props {
  subtitles: Subtitles;
  clock: PlaybackClock;
  /** The height that the player's controls cover. */
  bottom?: number;
}

/** The current cues, over the picture. It fills its parent and takes no touches. */
export function SubtitleOverlay({ subtitles, clock, bottom = 0 }: Props): ReactElement {
  const { visible, choices } = subtitles;
  // That of the picture, which an upright phone's full screen is far taller than.
  const [height, setHeight] = useState(0);
  const lines = useShown(visible ? subtitles.lines : undefined, clock);
  const originals = useShown(visible ? subtitles.originals : undefined, clock);
  // A browser's zoom leaves a picture so small that 14 px would cover it.
  const size = Math.max(height > 0 && height < 120 ? 10 : 14, height / 22) * subtitleScales[choices.size];

  const draw = (line: Line, scale: number): ReactElement => (
    <CueText
      key={`${line.lang} ${line.index}`}
      testID="subtitle"
      center
      broken
      color={scale < 1 ? 'highlight' : 'onDark'}
      text={line.text}
      lang={line.lang}
      maxFontSizeMultiplier={1.4}
      style={[styles.cue, { fontSize: Math.round(size * scale), lineHeight: Math.round(size * scale * 1.4) }]}
    />
  );
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setHeight(Math.min(layout.height, (layout.width * 9) / 16))}
      style={[styles.overlay, { paddingBottom: Math.max(bottom, height / 25) }]}
    >
      {lines.map((line) => draw(line, 1))}
      {originals.filter((line) => !lines.includes(line)).map((line) => draw(line, 0.85))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingHorizontal: space.ms,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  cue: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.xs,
    backgroundColor: colors.video,
    fontFamily: fonts.medium,
  },
});
