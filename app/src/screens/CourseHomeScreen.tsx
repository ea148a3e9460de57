import { useNavigation } from '@react-navigation/native';
import type { Course } from '@vlm/contract/courses';
import { describeLanguage } from '@vlm/contract/languages';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Badge, Dialog, IconButton, Inline, QueryView, Screen, Text } from '../components/ui';
import { categoryNames, courseText as text, subjectOf } from '../constants/courses';
import { useSession } from '../contexts/session';
import { useCourse } from '../hooks/courses';
import { LatestAnnouncements } from './parts/LatestAnnouncements';

interface Props {
  courseId: string;
  /** The tabs. */
  children(course: Course): ReactNode;
}

function About({ course }: { course: Course }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="information-circle-outline" label={text.about} onPress={() => setOpen(true)} />
      <Dialog visible={open} title={course.name} onClose={() => setOpen(false)}>
        <Inline wrap>
          <Badge icon="pricetag-outline" label={categoryNames[course.category]} />
          <Badge icon="language-outline" label={describeLanguage(course.language).name} />
        </Inline>
        {!!course.description && <Text selectable>{course.description}</Text>}
      </Dialog>
    </>
  );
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
      subtitle={query.data && subjectOf(query.data)}
      actions={actions || (query.data && <About course={query.data} />)}
      toBottomEdge
    >
      <QueryView query={query}>
        {(course) => (
          <>
            <LatestAnnouncements courseId={courseId} />
            {children(course)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
