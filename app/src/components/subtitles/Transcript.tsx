import { needleOf } from '@vlm/contract/search';
import { memo, type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { subtitleText as text } from '../../constants/subtitles';
import type { PlaybackClock } from '../../lib/playbackClock';
import { languageName, type Subtitles } from '../../lib/subtitles';
import { type Line, pairUp } from '../../lib/timeline';
import { colors, space } from '../../lib/tokens';
import { type Finds, findInLines } from '../../lib/transcriptSearch';
import { Badge, EmptyState, IconButton, Inline, QueryStatus, SearchBox, Stack, Text } from '../ui';
import { TranscriptList } from './TranscriptList';
import { TranslationStatus } from './TranslationStatus';

interface Props {
  subtitles: Subtitles;
  clock: PlaybackClock;
  onSeek(ms: number): void;
}

const useFinds = (lines: Line[] | undefined, needle: string | undefined): Finds | undefined =>
  useMemo(() => (lines && needle ? findInLines(lines, needle) : undefined), [lines, needle]);

/** The row of each original line, and the original lines of each row. A line that is not translated yet shows once. */
function usePairs(
  lines: Line[],
  originals: Line[] | undefined,
): { rows: number[]; byRow: Line[][] } | undefined {
  return useMemo(() => {
    if (!originals) return undefined;
    const rows = pairUp(lines, originals);
    const byRow: Line[][] = [];
    originals.forEach((original, at) => {
      if (original !== lines[rows[at]!]) (byRow[rows[at]!] ??= []).push(original);
    });
    return { rows, byRow };
  }, [lines, originals]);
}

function Searchable({ subtitles, lines, clock, onSeek }: Props & { lines: Line[] }): ReactElement {
  const [typed, setTyped] = useState('');
  const needle = needleOf(typed);
  const pairs = usePairs(lines, subtitles.originals);
  const finds = useFinds(lines, needle);
  const originalFinds = useFinds(subtitles.originals, needle);
  const rows = useMemo(() => {
    const others = originalFinds?.indexes.map((index) => pairs!.rows[index]!) ?? [];
    return [...new Set([...(finds?.indexes ?? []), ...others])].sort((a, b) => a - b);
  }, [finds, originalFinds, pairs]);

  // The place is kept as a row, since matches come and go while a translation arrives.
  const [stepped, setStepped] = useState<{ needle?: string; row?: number }>({});
  const at = Math.max(0, stepped.needle === needle ? rows.indexOf(stepped.row ?? -1) : 0);
  const row = rows[at];
  const found = useMemo(
    () => (row === undefined ? undefined : { row, needle, stepped }),
    [row, needle, stepped],
  );
  const step = (by: number): void => setStepped({ needle, row: rows.at((at + by) % rows.length) });

  return (
    <View style={styles.fill}>
      <Stack gap="sm" style={styles.head}>
        <Inline wrap gap="xs">
          <SearchBox
            label={text.searchTranscript}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => step(1)}
            blurOnSubmit={false}
            containerStyle={styles.search}
          />
          {!!needle && (
            <Text variant="small" color="subtle" role="status" style={styles.count}>
              {text.position(at + 1, rows.length)}
            </Text>
          )}
          {rows.length > 0 && (
            <View style={styles.steps}>
              <IconButton icon="chevron-up" label={text.previous} onPress={() => step(-1)} />
              <IconButton icon="chevron-down" label={text.next} onPress={() => step(1)} />
            </View>
          )}
        </Inline>
        <TranslationStatus subtitles={subtitles} />
        {subtitles.machine && (
          <Badge icon="language" tone="info" label={text.machineIn(languageName(subtitles.lang))} />
        )}
      </Stack>
      <TranscriptList {...{ lines, finds, originalFinds, found, clock, onSeek }} originals={pairs?.byRow} />
    </View>
  );
}

const Content = memo(function Content(props: Props) {
  const { available, lines, loading } = props.subtitles;
  if (available && lines) return <Searchable {...props} lines={lines} />;
  return (
    <ScrollView tabIndex={0}>
      {available ? (
        <QueryStatus query={loading} />
      ) : (
        <EmptyState icon="document-text-outline" title={text.none} message={text.noneHint} />
      )}
    </ScrollView>
  );
});

/** The whole text of a video, with its own search. It fills its parent, which must have a bounded height. */
export function Transcript({ subtitles, ...rest }: Props): ReactElement {
  // A new language shows over the picture first. Its rows here take longer to draw.
  return <Content subtitles={useDeferredValue(subtitles)} {...rest} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { padding: space.sm, paddingTop: space.xs, borderBottomWidth: 1, borderColor: colors.border },
  search: { flexGrow: 1, flexBasis: 130 },
  count: { paddingStart: space.xs },
  steps: { flexDirection: 'row', marginEnd: -space.xs },
});
