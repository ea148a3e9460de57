import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { commonText } from '../../constants/common';
import { isGone, messageOf } from '../../lib/errors';
import { colors, space } from '../../lib/tokens';
import { EmptyState } from './EmptyState';

/** The part of a react-query result that the kit shows. */
export interface QueryState {
  error: Error | null;
  isPaused: boolean;
  refetch(): Promise<unknown>;
}

export function Spinner(): ReactElement {
  return <ActivityIndicator aria-label={commonText.loading} color={colors.primary} style={styles.spinner} />;
}

/** Says why there is nothing to show: loading, offline, gone or failed. */
export function QueryStatus({ query }: { query: QueryState }): ReactElement {
  if (isGone(query.error))
    return <EmptyState icon="eye-off-outline" title={commonText.goneTitle} message={commonText.goneHint} />;
  if (query.isPaused)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={commonText.offlineTitle}
        message={commonText.offlineHint}
      />
    );
  if (!query.error) return <Spinner />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={commonText.errorTitle}
      message={messageOf(query.error)}
      action={{ label: commonText.retry, onPress: () => query.refetch() }}
    />
  );
}

interface Props<T> {
  query: QueryState & { data: T | undefined };
  children(data: T): ReactNode;
}

export function QueryView<T>({ query, children }: Props<T>): ReactNode {
  return query.data === undefined ? <QueryStatus query={query} /> : children(query.data);
}

const styles = StyleSheet.create({ spinner: { padding: space.xl } });
