import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Inline, Notice } from '../components/ui';
import { boardText as text } from '../constants/discussion';
import { mayPost } from '../hooks/board';
import { useCourse } from '../hooks/courses';
import type { TabProps } from '../navigation/routes';
import { ThreadList } from './parts/ThreadList';

export function BoardScreen({ courseId }: TabProps): ReactElement {
  const navigation = useNavigation();
  const course = useCourse(courseId).data;
  const canPost = mayPost(course);
  return (
    <ThreadList
      courseId={courseId}
      list="list"
      empty={{ icon: 'clipboard-outline', title: text.emptyTitle, message: canPost ? text.emptyHint : '' }}
      header={
        canPost ? (
          <Inline>
            <Button
              compact
              icon="add"
              label={text.newThread}
              onPress={() => navigation.navigate('ThreadEditor', { courseId })}
            />
          </Inline>
        ) : (
          course && <Notice text={text.instructorsOnly} />
        )
      }
    />
  );
}
