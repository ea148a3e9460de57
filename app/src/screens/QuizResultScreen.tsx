import { sumPoints } from '@vlm/contract/points';
import type { Attempt } from '@vlm/contract/quizzes';
import type { ReactElement } from 'react';
import { QuestionResult } from '../components/quizzes/QuestionResult';
import { Card, EmptyState, List, Notice, ProgressBar, QueryView, Screen, Text } from '../components/ui';
import { quizText, resultText as text } from '../constants/quizzes';
import { useCourse } from '../hooks/courses';
import { useAttempt } from '../hooks/quizzes';
import type { ScreenProps } from '../navigation/routes';

function Score({
  attempt: { score, maxPoints, marks = {}, state, number },
}: {
  attempt: Attempt;
}): ReactElement {
  if (state === 'inProgress') return <Notice text={text.running} />;
  if (score === null)
    return <Notice text={text.soFar(sumPoints(Object.values(marks).map((mark) => mark ?? 0)), maxPoints)} />;
  return (
    <Card>
      <Text variant="label" color="subtle">
        {quizText.attempt(number)}
      </Text>
      <Text variant="display">{quizText.outOf(score, maxPoints)}</Text>
      <ProgressBar label={text.score} value={score / maxPoints} />
    </Card>
  );
}

export function QuizResultScreen({ route }: ScreenProps<'QuizResult'>): ReactElement {
  const query = useAttempt(route.params.attemptId);
  const courseId = query.data?.courseId;
  useCourse(courseId);
  return (
    <Screen title={text.result} subtitle={query.data?.quizTitle} home={{ courseId, tab: 'Quizzes' }}>
      <QueryView query={query}>
        {(attempt) =>
          attempt.marks ? (
            <List
              query={query}
              items={attempt.questions}
              gap="md"
              header={<Score attempt={attempt} />}
              renderItem={(question, at) => (
                <QuestionResult
                  position={at + 1}
                  question={question}
                  value={attempt.answers[question.id] ?? []}
                  mark={attempt.marks?.[question.id] ?? null}
                />
              )}
            />
          ) : (
            <EmptyState icon="hourglass-outline" title={text.notReleased} message={text.notReleasedHint} />
          )
        }
      </QueryView>
    </Screen>
  );
}
