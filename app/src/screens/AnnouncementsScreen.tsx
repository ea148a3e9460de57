import type { ReactElement } from 'react';
import { Button, Inline, Screen } from '../components/ui';
import { boardText as text } from '../constants/discussion';
import { useCourse } from '../hooks/courses';
import type { ScreenProps } from '../navigation/routes';
import { ThreadList } from './parts/ThreadList';

export function AnnouncementsScreen({ route, navigation }: ScreenProps<'Announcements'>): ReactElement {
  const { courseId } = route.params;
  const course = useCourse(courseId).data;
  return (
    <Screen title={text.announcements} subtitle={course?.name} home={{ courseId, tab: 'Videos' }}>
      <ThreadList
        courseId={courseId}
        list="announcements"
        empty={{ icon: 'megaphone-outline', title: text.noAnnouncements }}
        header={
          course?.myRole === 'instructor' && (
            <Inline>
              <Button
                compact
                icon="add"
                label={text.newAnnouncement}
                onPress={() => navigation.navigate('ThreadEditor', { courseId, announce: true })}
              />
            </Inline>
          )
        }
      />
    </Screen>
  );
}
