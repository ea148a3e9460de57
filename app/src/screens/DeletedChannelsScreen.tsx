import { courseRoutes } from '@vlm/contract/courses';
import { limits } from '@vlm/contract/limits';
import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { Button, List, Row, Screen } from '../components/ui';
import { channelText as text } from '../constants/channel';
import { courseText } from '../constants/courses';
import { useRouteMutation } from '../hooks/api';
import { useCourses } from '../hooks/courses';
import { showSnack } from '../lib/feedback';
import { formatDate } from '../lib/format';

export function DeletedChannelsScreen(): ReactElement {
  const courses = useCourses('deleted');
  const restore = useRouteMutation(courseRoutes.restore, {
    refresh: [courseRoutes.list],
    onSuccess: ({ name }) => showSnack(text.restored(name)),
  });
  return (
    <Screen title={courseText.deletedChannels}>
      <List
        query={courses}
        items={courses.items}
        empty={{ icon: 'trash-outline', title: text.noneDeleted, message: text.noneDeletedHint }}
        renderItem={({ id, name, deletedAt }) => (
          <Row
            title={name}
            subtitle={text.erasedOn(formatDate(addDays(deletedAt!, limits.restoreDays)))}
            actions={
              <Button
                compact
                kind="text"
                label={text.restore}
                accessibilityLabel={`${text.restore} ${name}`}
                loading={restore.isPending && restore.variables.params.id === id}
                onPress={() => restore.mutate({ params: { id } })}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
