import type { FlashListRef } from '@shopify/flash-list';
import { chatDraft, chatRoutes } from '@vlm/contract/chat';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bubble } from '../components/discussion/Bubble';
import { Composer } from '../components/discussion/Composer';
import { Refusal } from '../components/discussion/Delivery';
import { Button, Column, List, Stack } from '../components/ui';
import { chatText as text } from '../constants/discussion';
import { useSession } from '../contexts/session';
import { useRouteMutation } from '../hooks/api';
import { type ShownMessage, useChat } from '../hooks/chat';
import { useCourse } from '../hooks/courses';
import { draftActions, useTyped } from '../hooks/outbox';
import { confirm } from '../lib/feedback';
import { newId } from '../lib/ids';
import { colors, space } from '../lib/tokens';
import type { TabProps } from '../navigation/routes';
import { outbox } from '../services/outbox';

const keepsToTheEnd = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

function ChatComposer({ courseId, onSent }: TabProps & { onSent(): void }): ReactElement {
  const [typed, setTyped] = useTyped(`chat.${courseId}`);
  return (
    <View style={styles.footer}>
      <Column>
        <Composer
          enterSends
          label={text.composer}
          sendLabel={text.send}
          rules={chatDraft.shape.text}
          value={typed}
          onChange={setTyped}
          onSend={(words) => outbox.add({ kind: 'message', id: newId(), courseId, text: words }).then(onSent)}
        />
      </Column>
    </View>
  );
}

export function ChatScreen({ courseId }: TabProps): ReactElement {
  const { user } = useSession();
  const teaches = useCourse(courseId).data?.myRole === 'instructor';
  const { query, messages, earlier } = useChat(courseId);
  const removal = useRouteMutation(chatRoutes.remove, { refresh: [chatRoutes.list] });
  const list = useRef<FlashListRef<ShownMessage>>(null);

  async function remove({ id }: ShownMessage): Promise<void> {
    if (await confirm(text.confirmRemoval)) removal.mutate({ params: { id } });
  }

  const hasMessages = !!messages?.length;
  return (
    <>
      <List
        // The list finds its end only when it is first laid out.
        key={String(hasMessages)}
        ref={list}
        query={query}
        items={messages}
        maintainVisibleContentPosition={hasMessages ? keepsToTheEnd : undefined}
        empty={{ icon: 'chatbubbles-outline', title: text.emptyTitle, message: text.emptyHint }}
        header={
          query.data?.earlier && (
            <Button
              compact
              kind="text"
              label={text.earlier}
              loading={earlier.isPending}
              onPress={earlier.mutate}
            />
          )
        }
        renderItem={(message) => (
          <Stack gap="xs">
            <Bubble
              message={message}
              own={message.authorId === user.id}
              onDelete={teaches ? () => remove(message) : undefined}
            />
            <Refusal write={message.queued} actions={draftActions} />
          </Stack>
        )}
      />
      <ChatComposer courseId={courseId} onSent={() => list.current?.scrollToEnd({ animated: false })} />
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
