import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PhaseBadge } from '../components/quizzes/QuizFacts';
import { Button, Inline, List, Notice, Row, Text } from '../components/ui';
import { quizText as text } from '../constants/quizzes';
import { useOnline } from '../contexts/connection';
import { useCourse } from '../hooks/courses';
import { useQuizzes, useServerTime } from '../hooks/quizzes';
import { phaseOf } from '../lib/quizPhase';
import type { TabProps } from '../navigation/routes';

export function QuizzesScreen({ courseId }: TabProps): ReactElement {
  const navigation = useNavigation();
  const teaches = useCourse(courseId).data?.myRole === 'instructor';
  const quizzes = useQuizzes(courseId);
  const online = useOnline();
  const now = useServerTime(5000);

  const add = teaches && (
    <Inline>
      <Button
        compact
        icon="add"
        label={text.newQuiz}
        onPress={() => navigation.navigate('QuizEditor', { courseId })}
      />
    </Inline>
  );
  return (
    <List
      query={quizzes}
      items={quizzes.items}
      header={online ? add : <Notice tone="warning" text={text.offline} />}
      empty={{
        icon: 'help-circle-outline',
        title: text.none,
        message: teaches ? text.noneForInstructors : text.noneForStudents,
      }}
      renderItem={(quiz) => (
        <Row
          icon="help"
          title={quiz.title}
          subtitle={text.due(quiz.closesAt)}
          value={<PhaseBadge phase={phaseOf(quiz, now)} />}
          onPress={() => navigation.navigate('Quiz', { quizId: quiz.id })}
        >
          <Text variant="small" color="subtle">
            {text.size(quiz.questionCount, quiz.timeLimitMin)}
          </Text>
        </Row>
      )}
    />
  );
}
