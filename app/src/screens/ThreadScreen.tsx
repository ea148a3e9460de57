import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { boardRoutes, type Reply, replyDraft, type Thread, type ThreadMarks } from '@vlm/contract/board';
import { type ReactElement, type Ref, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Byline } from '../components/discussion/Byline';
import { Composer } from '../components/discussion/Composer';
import { Refusal } from '../components/discussion/Delivery';
import { ThreadCard } from '../components/discussion/ThreadCard';
import { Card, IconButton, Inline, List, Menu, Page, QueryView, Screen, Text } from '../components/ui';
import { boardText as text } from '../constants/discussion';
import { useRouteMutation } from '../hooks/api';
import { mayPost, useReplies, useThread } from '../hooks/board';
import { useCourse } from '../hooks/courses';
import { draftActions, type Shown, useTyped } from '../hooks/outbox';
import { confirm } from '../lib/feedback';
import { newId } from '../lib/ids';
import { space } from '../lib/tokens';
import type { ScreenProps } from '../navigation/routes';
import { outbox } from '../services/outbox';

type ReplyList = FlashListRef<Shown<Reply>>;

const refresh = [boardRoutes.list, boardRoutes.announcements, boardRoutes.get];

function Moderation({ thread }: { thread: Thread }): ReactElement {
  const navigation = useNavigation();
  const { id, pinned, isAnnouncement } = thread;
  const marking = useRouteMutation(boardRoutes.mark, { refresh });
  const removal = useRouteMutation(boardRoutes.remove, { refresh });
  const mark = (body: ThreadMarks): void => marking.mutate({ params: { id }, body });

  async function remove(): Promise<void> {
    if (!(await confirm(text.confirmRemoval))) return;
    // This menu is gone by then, as the thread is, so a callback of the mutation would not run.
    await removal.mutateAsync({ params: { id } }).then(navigation.goBack, () => {});
  }

  return (
    <Menu
      label={text.actions}
      items={[
        {
          label: pinned ? text.unpin : text.pin,
          icon: 'pin-outline',
          onPress: () => mark({ pinned: !pinned }),
        },
        {
          label: isAnnouncement ? text.unannounce : text.announce,
          icon: 'megaphone-outline',
          onPress: () => mark({ isAnnouncement: !isAnnouncement }),
        },
        { label: text.remove, icon: 'trash-outline', danger: true, onPress: remove },
      ]}
    />
  );
}

function Replies(props: { thread: Thread; teaches: boolean; ref: Ref<ReplyList> }): ReactElement {
  const { thread, teaches, ref } = props;
  const removal = useRouteMutation(boardRoutes.removeReply, { refresh: [boardRoutes.replies, ...refresh] });

  async function remove({ id }: Reply): Promise<void> {
    if (await confirm(text.confirmReplyRemoval)) removal.mutate({ params: { id } });
  }

  return (
    <List
      {...useReplies(thread)}
      ref={ref}
      header={<ThreadCard whole thread={thread} />}
      empty={{ icon: 'chatbubble-outline', title: text.noReplies }}
      renderItem={(reply) => (
        <Card style={styles.reply}>
          <Inline style={styles.head}>
            <Byline name={reply.authorName} at={reply.createdAt} queued={reply.queued} />
            {teaches && !reply.queued && (
              <IconButton
                icon="trash-outline"
                size={18}
                color="muted"
                label={text.removeReply(reply.authorName)}
                onPress={() => remove(reply)}
                style={styles.remove}
              />
            )}
          </Inline>
          <Text selectable>{reply.body}</Text>
          <Refusal write={reply.queued} actions={draftActions} />
        </Card>
      )}
    />
  );
}

interface ComposerProps {
  threadId: string;
  courseId: string;
  onSent(): void;
}

function ReplyComposer({ threadId, courseId, onSent }: ComposerProps): ReactElement {
  const [typed, setTyped] = useTyped(`reply.${threadId}`);
  return (
    <Composer
      label={text.composer}
      sendLabel={text.send}
      rules={replyDraft.shape.body}
      value={typed}
      onChange={setTyped}
      onSend={(body) => outbox.add({ kind: 'reply', id: newId(), courseId, threadId, body }).then(onSent)}
    />
  );
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { threadId } = route.params;
  const query = useThread(threadId);
  const thread = query.data;
  const course = useCourse(thread?.courseId).data;
  const teaches = course?.myRole === 'instructor';
  const hasBoard = course?.settings.boardEnabled ?? false;
  const list = useRef<ReplyList>(null);

  const footer = mayPost(course) ? (
    <ReplyComposer threadId={threadId} courseId={course!.id} onSent={() => list.current?.scrollToEnd()} />
  ) : (
    hasBoard && (
      <Text variant="small" color="muted" center>
        {text.instructorsOnly}
      </Text>
    )
  );

  return (
    <Screen
      title={thread?.isAnnouncement ? text.announcement : text.thread}
      subtitle={course?.name}
      home={{ courseId: course?.id, tab: hasBoard ? 'Board' : 'Videos' }}
      actions={thread && teaches && <Moderation thread={thread} />}
      footer={footer}
    >
      <QueryView query={query}>
        {(shown) =>
          hasBoard ? (
            <Replies ref={list} thread={shown} teaches={teaches} />
          ) : (
            <Page>
              <ThreadCard whole thread={shown} />
            </Page>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  reply: { gap: space.xs, paddingVertical: space.ms },
  head: { justifyContent: 'space-between' },
  remove: { marginVertical: -space.ms, marginEnd: -space.ms },
});
