import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatAgo } from '../../lib/format';
import { space } from '../../lib/tokens';
import type { Queued } from '../../services/outbox/writes';
import { Inline, Text } from '../ui';
import { DeliveryBadge } from './Delivery';

interface Props {
  name: string;
  at: string;
  /** Shown in place of the time. */
  queued?: Queued;
  children?: ReactNode;
}

/** Who wrote something, and when. */
export function Byline({ name, at, queued, children }: Props): ReactElement {
  return (
    <Inline wrap style={styles.byline}>
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {queued ? (
        <DeliveryBadge write={queued} />
      ) : (
        <Text variant="small" color="subtle">
          {formatAgo(at)}
        </Text>
      )}
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  byline: { flexShrink: 1, rowGap: space.xs },
  name: { flexShrink: 1 },
});
