import { useNavigation } from '@react-navigation/native';
import type { Course } from '@vlm/contract/courses';
import type { ReactElement, ReactNode } from 'react';
import { IconButton, QueryView, Screen } from '../components/ui';
import { categoryNames, courseText as text } from '../constants/courses';
import { useSession } from '../contexts/session';
import { useCourse } from '../hooks/courses';
import { Announcements } from './Announcements';

interface Props {
  courseId: string;
  /** The tabs. */
  children(course: Course): ReactNode;
}

export function CourseHomeScreen({ courseId, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { user } = useSession();
  const query = useCourse(courseId);
  const actions = query.data?.myRole === 'instructor' && (
    <>
      {user.role === 'admin' && (
        <IconButton
          icon="people-outline"
          label={text.people}
          onPress={() => navigation.navigate('Members', { courseId })}
        />
      )}
      <IconButton
        icon="settings-outline"
        label={text.editChannel}
        onPress={() => navigation.navigate('ChannelEditor', { courseId })}
      />
    </>
  );
  return (
    <Screen
      title={query.data?.name ?? text.course}
      subtitle={query.data && categoryNames[query.data.category]}
      actions={actions}
      toBottomEdge
    >
      <QueryView query={query}>
        {(course) => (
          <>
            <Announcements courseId={courseId} />
            {children(course)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
