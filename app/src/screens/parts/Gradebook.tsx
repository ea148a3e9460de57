import { useNavigation } from '@react-navigation/native';
import type { Course } from '@vlm/contract/courses';
import { gradeRoutes, type ListedGradeItem, type RosterRow } from '@vlm/contract/grades';
import { limits } from '@vlm/contract/limits';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { columnsFitting, GridHead, GridRow } from '../../components/grades/GradeGrid';
import { ScoreDialog } from '../../components/grades/ScoreDialog';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  Inline,
  List,
  type MenuItem,
  QueryView,
  SearchBox,
  Text,
  useRoom,
} from '../../components/ui';
import { commonText } from '../../constants/common';
import { gradeText as text } from '../../constants/grades';
import { useRouteMutation } from '../../hooks/api';
import { useDebounced } from '../../hooks/forms';
import { gradeReads, showGrade, useGradeExport, useGradeItems, useRoster } from '../../hooks/grades';
import { confirm } from '../../lib/feedback';
import { sizes, space } from '../../lib/tokens';
import { GradeItemDialog } from './GradeItemDialog';

interface Cell {
  row: RosterRow;
  item: ListedGradeItem;
}

function CellDialog(props: Cell & { next?: RosterRow; onMove(cell?: Cell): void }): ReactElement {
  const { row, item, next, onMove } = props;
  const enter = useRouteMutation(gradeRoutes.enter, {
    refresh: gradeReads,
    quiet: true,
    onSuccess: showGrade,
  });
  const save = (points: number | null): Promise<unknown> =>
    enter.mutateAsync({ params: { id: item.id, userId: row.userId }, body: { points } });
  return (
    <ScoreDialog
      subject={row.userId}
      title={row.displayName}
      score={row.scores[item.id]}
      most={item.maxPoints}
      hint={item.quizId ? text.overrideHint : text.clearHint}
      onSave={save}
      onClear={() => save(null)}
      onNext={next && (() => onMove({ row: next, item }))}
      onClose={() => onMove(undefined)}
    >
      <Text variant="small" color="muted">
        {row.email}
      </Text>
      <Text variant="strong">{item.title}</Text>
    </ScoreDialog>
  );
}

function useItemMenu(edit: (item: ListedGradeItem) => void): (item: ListedGradeItem) => (MenuItem | false)[] {
  const navigation = useNavigation();
  const update = useRouteMutation(gradeRoutes.updateItem, { refresh: gradeReads });
  const remove = useRouteMutation(gradeRoutes.removeItem, { refresh: gradeReads });
  const post = (id: string, posted: boolean): void => update.mutate({ params: { id }, body: { posted } });
  const askToPost = useRouteMutation(gradeRoutes.item, {
    onSuccess: async ({ id, title, blanks }) =>
      (await confirm(text.askPost(title, blanks))) && post(id, true),
  });
  return (item) => {
    const { id, title, quizId, posted, postable } = item;
    return [
      posted && { label: text.unpost, icon: 'eye-off-outline', onPress: () => post(id, false) },
      !posted &&
        postable && {
          label: text.post,
          icon: 'send-outline',
          onPress: () => askToPost.mutate({ params: { id } }),
        },
      !postable &&
        !!quizId && {
          label: text.releaseFirst,
          icon: 'help-circle-outline',
          onPress: () => navigation.navigate('Quiz', { quizId }),
        },
      !quizId && { label: text.editItem, icon: 'create-outline', onPress: () => edit(item) },
      !quizId && {
        label: text.removeItem,
        icon: 'trash-outline',
        danger: true,
        onPress: async () => (await confirm(text.askRemove(title))) && remove.mutate({ params: { id } }),
      },
    ];
  };
}

/** The instructor's side of the Grades tab: a row for each student, and a column for each item. */
export function Gradebook({ course }: { course: Course }): ReactElement {
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const columns = useGradeItems(course.id);
  const roster = useRoster(course.id, q);
  const download = useGradeExport();
  const [cell, setCell] = useState<Cell>();
  const [editing, setEditing] = useState<{ item?: ListedGradeItem }>();
  const menuOf = useItemMenu((item) => setEditing({ item }));

  const { items = [] } = columns;
  const { items: rows = [] } = roster;
  const width = items.length > columnsFitting(sizes.page) ? 'wide' : 'page';
  const { fontScale, narrow, low } = useRoom();
  const room = Math.min(sizes[width], useWindowDimensions().width - 2 * space.md);
  const count = columnsFitting(room / fontScale);
  const [firstId, setFirstId] = useState<string>();
  const wanted = items.findIndex(({ id }) => id === firstId);
  const first = Math.max(0, Math.min(wanted, items.length - count));
  const shown = items.slice(first, first + count);
  const after = (row: RosterRow): number => rows.findIndex(({ userId }) => userId === row.userId) + 1;

  function open(to?: Cell): void {
    setCell(to);
    if (to && after(to.row) > rows.length - 5 && roster.hasNextPage) void roster.fetchNextPage();
  }

  const add = { label: text.addItem, onPress: () => setEditing({}) };
  const head = (
    <GridHead
      items={items}
      first={first}
      count={count}
      onTurn={(to) => setFirstId(items[to]?.id)}
      menuOf={menuOf}
    />
  );
  const grid = (
    <>
      <Column width={width} style={styles.top}>
        <Inline gap="xs" wrap>
          <SearchBox
            label={text.search}
            value={search}
            onChangeText={setSearch}
            maxLength={limits.title}
            containerStyle={styles.search}
          />
          <IconButton
            icon="download-outline"
            label={text.exportCsv}
            disabled={download.isPending}
            onPress={() => download.mutate(course)}
          />
          {narrow ? (
            <IconButton icon="add-circle" color="primary" size={28} {...add} />
          ) : (
            <Button compact {...add} />
          )}
        </Inline>
        {!low && head}
      </Column>
      <List
        width={width}
        query={roster}
        items={roster.items}
        keyExtractor={(row) => row.userId}
        // A desktop's scroll bar takes room, which would shift the cells from under their headings.
        showsVerticalScrollIndicator={Platform.OS !== 'web'}
        // In a low window the headings scroll with the rows, which would otherwise have no room.
        header={low && <View style={styles.joined}>{head}</View>}
        ListHeaderComponentStyle={!low && !roster.error && styles.none}
        empty={
          q
            ? { icon: 'search', title: commonText.noMatches }
            : { icon: 'people-outline', title: text.noStudents, message: text.noStudentsHint }
        }
        renderItem={(row) => (
          <View style={styles.flush}>
            <GridRow row={row} items={shown} onOpen={(item) => open({ row, item })} />
          </View>
        )}
      />
    </>
  );

  return (
    <View style={styles.fill}>
      <QueryView query={columns}>
        {() =>
          items.length > 0 ? (
            grid
          ) : (
            <EmptyState icon="ribbon-outline" title={text.noItems} message={text.noItemsHint} action={add} />
          )
        }
      </QueryView>
      {cell && <CellDialog {...cell} next={rows[after(cell.row)]} onMove={open} />}
      {editing && (
        <GradeItemDialog
          courseId={course.id}
          item={editing.item}
          onSaved={({ id }) => {
            setFirstId(id);
            setEditing(undefined);
          }}
          onClose={() => setEditing(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  top: { gap: space.ms, paddingTop: space.ms },
  joined: { marginBottom: -space.md },
  none: { height: 0, overflow: 'hidden' },
  // Takes back the gap that a list leaves between its rows.
  flush: { marginBottom: -space.sm },
});
