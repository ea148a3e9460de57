import type { ListedGradeItem, RosterRow } from '@vlm/contract/grades';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { gradeText as text } from '../../constants/grades';
import { colors, space } from '../../lib/tokens';
import { IconButton, Inline, Menu, type MenuItem, Text, Touchable, useRoom } from '../ui';

const NAME_WIDTH = 130;
const CELL_WIDTH = 104;

/** How many score columns fit beside the names, at the usual text size. The rest are paged, so names and headings never scroll away. */
export const columnsFitting = (width: number): number =>
  Math.max(1, Math.floor((width - Math.max(NAME_WIDTH, width / 4)) / CELL_WIDTH));

interface HeadProps {
  items: ListedGradeItem[];
  /** The items from `first` on, `count` of them, are shown. */
  first: number;
  count: number;
  onTurn(first: number): void;
  menuOf(item: ListedGradeItem): (MenuItem | false)[];
}

function useCellStyle(): StyleProp<ViewStyle> {
  return [styles.cell, { width: CELL_WIDTH * useRoom().fontScale }];
}

export function GridHead({ items, first, count, onTurn, menuOf }: HeadProps): ReactElement {
  const shown = items.slice(first, first + count);
  const cell = useCellStyle();
  const last = first + shown.length;
  return (
    <View style={[styles.row, styles.head]}>
      <View style={styles.name}>
        {items.length > count ? (
          <>
            <Text variant="caption" color="subtle">
              {text.range(first + 1, last, items.length)}
            </Text>
            <Inline wrap style={styles.turns}>
              <IconButton
                icon="chevron-back"
                label={text.earlier}
                disabled={first === 0}
                onPress={() => onTurn(first - count)}
              />
              <IconButton
                icon="chevron-forward"
                label={text.later}
                disabled={last === items.length}
                onPress={() => onTurn(last)}
              />
            </Inline>
          </>
        ) : (
          <Text variant="label" color="subtle">
            {text.student}
          </Text>
        )}
      </View>
      {shown.map((item) => (
        <View key={item.id} style={[cell, styles.heading]}>
          <Text variant="caption" numberOfLines={2} style={styles.title}>
            {item.title}
          </Text>
          <View style={styles.status}>
            <View style={styles.grow}>
              <Text variant="caption" color="subtle">
                {text.of(item.maxPoints)}
              </Text>
              <Text variant="caption" color={item.posted ? 'success' : 'subtle'}>
                {item.posted ? text.posted : text.hidden}
              </Text>
            </View>
            <Menu label={text.actionsFor(item.title)} title={item.title} items={menuOf(item)} />
          </View>
        </View>
      ))}
    </View>
  );
}

interface RowProps {
  row: RosterRow;
  items: ListedGradeItem[];
  onOpen(item: ListedGradeItem): void;
}

export function GridRow({ row, items, onOpen }: RowProps): ReactElement {
  const cell = useCellStyle();
  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <Text variant="label" numberOfLines={2}>
          {row.displayName}
        </Text>
        <Text variant="caption" color="muted">
          {text.totalOf(text.percent(row.total))}
        </Text>
      </View>
      {items.map((item) => {
        const score = row.scores[item.id];
        return (
          <Touchable
            key={item.id}
            aria-label={text.cell(row.displayName, item.title, score)}
            onPress={() => onOpen(item)}
            style={[cell, styles.score]}
          >
            <Text color={score === undefined ? 'muted' : 'text'}>{score ?? '–'}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    minHeight: 52,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  head: { borderTopWidth: 1, backgroundColor: colors.inset },
  name: { flex: 1, justifyContent: 'center', paddingHorizontal: space.ms, paddingVertical: space.xs },
  turns: { gap: 0, marginHorizontal: -space.ms },
  cell: { maxWidth: '50%', borderStartWidth: 1, borderColor: colors.border },
  heading: { justifyContent: 'space-between', paddingStart: space.sm, paddingTop: space.sm },
  title: { paddingEnd: space.xs },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  score: { alignItems: 'center', justifyContent: 'center' },
  grow: { flexGrow: 1 },
});
