import type { ChatMessage } from '@vlm/contract/chat';
import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { chatText as text } from '../../constants/discussion';
import { formatDateTime, formatTime } from '../../lib/format';
import { colors, radius, space } from '../../lib/tokens';
import type { Queued } from '../../services/outbox/writes';
import { IconButton, Inline, Text } from '../ui';
import { DeliveryBadge } from './Delivery';

interface Props {
  message: Pick<ChatMessage, 'authorName' | 'text' | 'sentAt' | 'deleted'> & { queued?: Queued };
  own: boolean;
  onDelete?(): unknown;
}

export function Bubble({ message, own, onDelete }: Props): ReactElement {
  const { authorName, sentAt, deleted, queued } = message;
  return (
    <View style={[styles.row, own && styles.ownRow]}>
      <View style={[styles.bubble, own && styles.own]}>
        <Inline wrap style={styles.head}>
          <Text variant="caption" color="primaryDeep" numberOfLines={1} style={styles.name}>
            {authorName}
          </Text>
          {queued ? (
            <DeliveryBadge write={queued} />
          ) : (
            <Text variant="caption" color="subtle">
              {isToday(sentAt) ? formatTime(sentAt) : formatDateTime(sentAt)}
            </Text>
          )}
        </Inline>
        <Text selectable color={deleted ? 'subtle' : 'text'} style={deleted && styles.deleted}>
          {deleted ? text.deleted : message.text}
        </Text>
      </View>
      {onDelete && !deleted && !queued && (
        <IconButton
          icon="trash-outline"
          size={18}
          color="muted"
          label={text.remove(authorName)}
          onPress={onDelete}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  ownRow: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    maxWidth: '85%',
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  own: { borderColor: colors.tintStrong, backgroundColor: colors.tintStrong },
  // As high with a badge as with a time, so that nothing moves when a message is delivered.
  head: { minHeight: 22, rowGap: 0, alignContent: 'center' },
  name: { flexShrink: 1 },
  deleted: { fontStyle: 'italic' },
});
