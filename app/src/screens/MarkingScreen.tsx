import { attemptRoutes, type Quiz, type ShortAnswer } from '@vlm/contract/quizzes';
import { type ReactElement, useState } from 'react';
import { ScoreDialog } from '../components/grades/ScoreDialog';
import { AnswerReview } from '../components/quizzes/QuestionResult';
import { Badge, List, QueryView, Row, Screen, Tabs, Text } from '../components/ui';
import { quizText, resultText as text } from '../constants/quizzes';
import { useRouteMutation } from '../hooks/api';
import { useCourse } from '../hooks/courses';
import { quizReads, useQuiz, useShortAnswers } from '../hooks/quizzes';
import type { ScreenProps } from '../navigation/routes';

const tabs = [
  { value: 'unmarked', label: text.unmarked },
  { value: 'marked', label: text.marked },
] as const;

const keyOf = ({ attemptId, questionId }: ShortAnswer): string => attemptId + questionId;

function Answers({ quiz }: { quiz: Quiz }): ReactElement {
  const { questions = [] } = quiz;
  const [tab, setTab] = useState<'unmarked' | 'marked'>('unmarked');
  const answers = useShortAnswers(quiz, tab);
  const [open, setOpen] = useState<ShortAnswer>();
  const mark = useRouteMutation(attemptRoutes.mark, { refresh: quizReads, quiet: true });

  const positionOf = ({ questionId }: ShortAnswer): number =>
    questions.findIndex(({ id }) => id === questionId);
  const question = open && questions[positionOf(open)];
  const next = open && answers.items?.[answers.items.findIndex((each) => keyOf(each) === keyOf(open)) + 1];
  return (
    <>
      <List
        query={answers}
        items={answers.items}
        keyExtractor={keyOf}
        header={<Tabs<typeof tab> options={tabs} value={tab} onChange={setTab} />}
        empty={
          tab === 'unmarked'
            ? { icon: 'checkmark-done-outline', title: text.noneUnmarked, message: text.noneUnmarkedHint }
            : { icon: 'create-outline', title: text.noneMarked }
        }
        renderItem={(answer) => (
          <Row
            title={answer.displayName}
            subtitle={text.answerOf(positionOf(answer) + 1, answer.attemptNumber)}
            value={
              answer.points === null ? (
                <Badge tone="info" icon="create-outline" label={text.mark} />
              ) : (
                quizText.outOf(answer.points, questions[positionOf(answer)]?.points ?? 0)
              )
            }
            onPress={() => setOpen(answer)}
          >
            <Text numberOfLines={2}>{answer.text}</Text>
          </Row>
        )}
      />
      {open && question && (
        <ScoreDialog
          subject={keyOf(open)}
          title={open.displayName}
          score={open.points}
          most={question.points}
          onSave={(points) =>
            mark.mutateAsync({ params: { id: open.attemptId, questionId: question.id }, body: { points } })
          }
          onNext={next && (() => setOpen(next))}
          onClose={() => setOpen(undefined)}
        >
          <AnswerReview question={question} value={[open.text]} />
        </ScoreDialog>
      )}
    </>
  );
}

export function MarkingScreen({ route }: ScreenProps<'Marking'>): ReactElement {
  const query = useQuiz(route.params.quizId);
  const courseId = query.data?.courseId;
  useCourse(courseId);
  return (
    <Screen title={text.marking} subtitle={query.data?.title} home={{ courseId, tab: 'Quizzes' }}>
      <QueryView query={query}>{(quiz) => <Answers quiz={quiz} />}</QueryView>
    </Screen>
  );
}
