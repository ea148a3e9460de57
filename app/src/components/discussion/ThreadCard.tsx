import type { Thread } from '@vlm/contract/board';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { boardText as text } from '../../constants/discussion';
import { space } from '../../lib/tokens';
import type { Queued } from '../../services/outbox/writes';
import { Badge, Card, Inline, Text } from '../ui';
import { Byline } from './Byline';

interface Props {
  thread: Thread & { queued?: Queued };
  /** With the whole of its text, as on its own screen. */
  whole?: boolean;
  onPress?(): void;
}

export function ThreadCard({ thread, whole, onPress }: Props): ReactElement {
  const { pinned, isAnnouncement, replyCount } = thread;
  return (
    <Card onPress={onPress} style={styles.card}>
      {(pinned || isAnnouncement) && (
        <Inline wrap>
          {isAnnouncement && <Badge tone="info" icon="megaphone" label={text.announcement} />}
          {pinned && <Badge icon="pin" label={text.pinned} />}
        </Inline>
      )}
      <Text variant="title" {...(whole ? { heading: 2, selectable: true } : { numberOfLines: 2 })}>
        {thread.title}
      </Text>
      {whole ? (
        <Text selectable>{thread.body}</Text>
      ) : (
        <Text variant="small" color="subtle" numberOfLines={2}>
          {thread.body.slice(0, 300).replace(/\s+/g, ' ')}
        </Text>
      )}
      <Byline name={thread.authorName} at={thread.createdAt} queued={thread.queued}>
        {!whole && replyCount > 0 && <Badge icon="chatbubble-outline" label={text.replies(replyCount)} />}
      </Byline>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
