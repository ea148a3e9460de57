import type { ReactElement } from 'react';
import { Card, List, ProgressBar, QueryView, Row, Text } from '../components/ui';
import { gradeText as text } from '../constants/grades';
import { quizText } from '../constants/quizzes';
import { useCourse } from '../hooks/courses';
import { useMyGrades } from '../hooks/grades';
import type { TabProps } from '../navigation/routes';
import { Gradebook } from './parts/Gradebook';

function MyGrades({ courseId }: TabProps): ReactElement {
  const grades = useMyGrades(courseId);
  const total = grades.data?.pages[0]?.total;
  return (
    <List
      query={grades}
      items={grades.items}
      header={
        total !== undefined && (
          <Card title={text.total}>
            <Text variant="display">{text.percent(total)}</Text>
            {total !== null && <ProgressBar label={text.total} value={total / 100} />}
            <Text variant="small" color="muted">
              {text.totalHint}
            </Text>
          </Card>
        )
      }
      empty={{ icon: 'ribbon-outline', title: text.nonePosted, message: text.nonePostedHint }}
      renderItem={({ title, quizId, points, maxPoints }) => (
        <Row
          icon={quizId ? 'help' : 'ribbon-outline'}
          tone={points === null ? 'neutral' : 'info'}
          title={title}
          subtitle={points === null ? quizText.points(maxPoints) : undefined}
          value={points === null ? text.noScore : quizText.outOf(points, maxPoints)}
        />
      )}
    />
  );
}

export function GradesScreen({ courseId }: TabProps): ReactElement {
  return (
    <QueryView query={useCourse(courseId)}>
      {(course) =>
        course.myRole === 'instructor' ? <Gradebook course={course} /> : <MyGrades courseId={courseId} />
      }
    </QueryView>
  );
}
