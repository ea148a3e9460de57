import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { commonText } from '../../constants/common';
import { space } from '../../lib/tokens';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Column, scrollsByKeyboard, type Width } from './Layout';
import { Notice } from './Notice';
import { OrderedCell } from './OrderedCell';
import { type QueryState, QueryStatus, Spinner } from './QueryView';

interface Paging {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
}

interface Props<T> extends Omit<FlashListProps<T>, 'data' | 'renderItem' | 'children'> {
  /** Undefined until there is something to show. */
  items: readonly T[] | undefined;
  /** Gives the loading, error and offline states, pull to refresh, and further pages. */
  query?: QueryState & Paging;
  /** Rows are recycled: state inside one passes to the next item, unless you give it a `key`. */
  renderItem(item: T, index: number): ReactNode;
  empty?: EmptyStateProps;
  /** Scrolls with the list, above and below it. */
  header?: ReactNode;
  footer?: ReactNode;
  gap?: keyof typeof space;
  width?: Width;
  ref?: Ref<FlashListRef<T>>;
}

const idOf = (item: unknown, index: number): string => (item as { id?: string }).id ?? String(index);

/** A virtualised list in a centred column. It fills its parent. */
export function List<T>(props: Props<T>): ReactElement {
  const { items, query, renderItem, empty, header, footer, gap = 'sm', width, ...rest } = props;
  const [refreshing, setRefreshing] = useState(false);
  const [atEndOf, setAtEndOf] = useState<number>();

  function refresh(): void {
    if (!query || query.isPaused) return;
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  }

  useNextPage(query, items !== undefined && atEndOf === items.length);

  const retry = <Button compact kind="text" label={commonText.retry} onPress={() => query?.refetch()} />;
  return (
    <View style={styles.fill}>
      <FlashList
        data={items}
        keyExtractor={idOf}
        CellRendererComponent={OrderedCell}
        renderItem={({ item, index }) => (
          <Column width={width} style={{ paddingBottom: space[gap] }}>
            {renderItem(item, index)}
          </Column>
        )}
        ListHeaderComponent={
          <Column width={width} style={[styles.edge, !header && styles.bare]}>
            {header}
            {items && <Notice tone="danger" text={query?.error?.message} action={retry} />}
          </Column>
        }
        ListEmptyComponent={
          items || !query ? empty && <EmptyState {...empty} /> : <QueryStatus query={query} />
        }
        ListFooterComponent={
          <Column width={width} style={styles.foot}>
            {query?.isFetchingNextPage && <Spinner />}
            {footer}
          </Column>
        }
        onEndReached={() => setAtEndOf(items?.length)}
        onEndReachedThreshold={1}
        {...(query &&
          Platform.OS !== 'web' && { onRefresh: refresh, refreshing: refreshing && !query.isPaused })}
        keyboardShouldPersistTaps="handled"
        {...scrollsByKeyboard}
        maintainVisibleContentPosition={{ disabled: true }}
        {...rest}
      />
    </View>
  );
}

/** Fetches the next page once the end is in view and no other request of the list is under way. */
function useNextPage(query: (QueryState & Paging) | undefined, atEnd: boolean): void {
  const due = atEnd && query?.hasNextPage && !query.isFetching && !query.isPaused && !query.error;
  const fetchNextPage = query?.fetchNextPage;
  useEffect(() => {
    if (due) fetchNextPage?.();
  }, [due, fetchNextPage]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  edge: { gap: space.md, paddingVertical: space.md },
  bare: { paddingBottom: 0 },
  foot: { gap: space.md, paddingBottom: space.md },
});
