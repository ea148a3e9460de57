import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { subtitleText as text } from '../../constants/subtitles';
import type { Store } from '../../lib/listeners';
import type { PlaybackClock } from '../../lib/playbackClock';
import { type Line, lineAt } from '../../lib/timeline';
import { radius, shadows, space } from '../../lib/tokens';
import type { Finds } from '../../lib/transcriptSearch';
import { Button } from '../ui';
import { OrderedCell } from '../ui/OrderedCell';
import { CueRow } from './CueRow';
import { CueText } from './CueText';
import { useKeptPlace } from './place';
import { usePlayhead } from './playhead';

interface RowProps {
  line: Line;
  originals: Line[] | undefined;
  finds: Finds | undefined;
  originalFinds: Finds | undefined;
  stressed: boolean;
  current: Store<number>;
  onPress(line: Line): void;
}

/** Each row listens for itself, so that the playhead draws only the row that it leaves and the one that it enters. */
const TranscriptRow = memo(function TranscriptRow(props: RowProps) {
  const { line, originals, finds, originalFinds, stressed, current, onPress } = props;
  const isCurrent = useSyncExternalStore(current.subscribe, () => current.get() === line.index);
  return (
    <CueRow startMs={line.startMs} current={isCurrent} onPress={() => onPress(line)}>
      <CueText text={line.text} lang={line.lang} matches={finds?.rangesIn(line)} stressed={stressed} />
      {originals?.map((original, at) => (
        <CueText
          key={at}
          variant="small"
          color="subtle"
          text={original.text}
          lang={original.lang}
          matches={originalFinds?.rangesIn(original)}
          stressed={stressed}
        />
      ))}
    </CueRow>
  );
});

/** A browser reports no drag, and its scroll events are the same for our own scrolling, so this watches the input. */
function watchScrolling(area: HTMLElement, onScroll: () => void): () => void {
  const watching = new AbortController();
  const options = { passive: true, signal: watching.signal };
  const onKey = ({ key }: KeyboardEvent): unknown =>
    /^(Arrow(Up|Down)|Page|Home|End|Tab)/.test(key) && onScroll();
  const onScrollBar = ({ target }: Event): unknown => (target as Element).closest('button') ?? onScroll();
  area.addEventListener('wheel', onScroll, options);
  area.addEventListener('touchmove', onScroll, options);
  area.addEventListener('keydown', onKey, options);
  area.addEventListener('pointerdown', onScrollBar, options);
  return () => watching.abort();
}

/** Scrolls only once the row is out of the upper part of the list, since text that stands still is easier to read. */
function bringIntoView(list: FlashListRef<Line>, index: number): void {
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const room = list.getWindowSize().height;
  const top = y - list.getAbsoluteLastScrollOffset();
  if (top >= 0 && top + height <= room * 0.8) return;
  void list.scrollToIndex({ index, viewPosition: 0.15, animated: Math.abs(top) < room * 1.5 });
}

interface Props {
  lines: Line[];
  /** The original's lines for each row, when both languages show. */
  originals: Line[][] | undefined;
  finds: Finds | undefined;
  originalFinds: Finds | undefined;
  /** The match that the user has stepped to. Each new object scrolls there. */
  found: { row: number } | undefined;
  clock: PlaybackClock;
  onSeek(ms: number): void;
}

/** Every line. It keeps the current one in view until the user scrolls or searches, then offers the way back. */
export const TranscriptList = memo(function TranscriptList(props: Props): ReactElement {
  const { lines, originals, finds, originalFinds, found, clock, onSeek } = props;
  const list = useRef<FlashListRef<Line>>(null);
  const area = useRef<View>(null);
  const [loaded, setLoaded] = useState(false);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [held, setHeld] = useState<'playhead' | 'match' | 'nothing'>('playhead');
  const following = held === 'playhead';
  const current = usePlayhead(
    clock,
    useCallback((ms: number) => lineAt(lines, ms), [lines]),
  );

  const { release, ...keeping } = useKeptPlace(list, frame.width, held === 'nothing');
  const leave = useCallback(() => {
    release();
    setHeld('nothing');
  }, [release]);
  const show = useCallback(
    (row: number) => list.current && bringIntoView(list.current, Math.max(0, row)),
    [],
  );

  useEffect(() => {
    if (Platform.OS === 'web') return watchScrolling(area.current as unknown as HTMLElement, leave);
  }, [leave]);

  useEffect(() => {
    if (!following || !loaded) return;
    show(current.get());
    return current.subscribe(show);
  }, [following, loaded, current, show, frame, originals]);

  useEffect(() => {
    setHeld((before) => (found ? 'match' : before === 'match' ? 'nothing' : before));
  }, [found]);

  useEffect(() => {
    if (held === 'match' && found && loaded) show(found.row);
  }, [held, found, loaded, show, frame]);

  const onPress = useCallback(
    (line: Line) => {
      onSeek(line.startMs);
      setHeld('playhead');
    },
    [onSeek],
  );

  const renderItem = useCallback(
    ({ item: line }: { item: Line }) => (
      <TranscriptRow
        {...{ line, finds, originalFinds, current, onPress }}
        originals={originals?.[line.index]}
        stressed={found?.row === line.index}
      />
    ),
    [originals, finds, originalFinds, found, current, onPress],
  );

  return (
    <View style={styles.fill}>
      <View
        ref={area}
        role="region"
        aria-label={text.transcript}
        onLayout={({ nativeEvent: { layout } }) => setFrame(layout)}
        style={styles.fill}
      >
        <FlashList
          ref={list}
          data={lines}
          renderItem={renderItem}
          onLoad={() => setLoaded(true)}
          {...keeping}
          onScrollBeginDrag={leave}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          nestedScrollEnabled
          keyExtractor={keyOf}
          CellRendererComponent={OrderedCell}
          contentContainerStyle={styles.content}
        />
      </View>
      {!following && (
        <Button
          compact
          icon="locate"
          label={text.follow}
          onPress={() => setHeld('playhead')}
          style={styles.back}
        />
      )}
    </View>
  );
});

/** With keys, the list holds its place when rows above it change height, as they do when a translation arrives. */
const keyOf = ({ index }: Line): string => String(index);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The last line can scroll clear of the button.
  content: { padding: space.sm, paddingBottom: 72 },
  back: {
    position: 'absolute',
    bottom: space.ms,
    alignSelf: 'center',
    maxWidth: '96%',
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
});
