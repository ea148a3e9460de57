import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { Refusal } from '../../components/discussion/Delivery';
import { ThreadCard } from '../../components/discussion/ThreadCard';
import { List, Stack } from '../../components/ui';
import { useThreads } from '../../hooks/board';
import { draftActions } from '../../hooks/outbox';

interface Props extends Pick<ComponentProps<typeof List>, 'header' | 'empty'> {
  courseId: string;
  list: 'list' | 'announcements';
}

export function ThreadList({ courseId, list, ...rest }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <List
      {...useThreads(courseId, list)}
      {...rest}
      gap="ms"
      renderItem={(thread) => (
        <Stack gap="xs">
          <ThreadCard
            thread={thread}
            onPress={thread.queued ? undefined : () => navigation.navigate('Thread', { threadId: thread.id })}
          />
          <Refusal write={thread.queued} actions={draftActions} />
        </Stack>
      )}
    />
  );
}
