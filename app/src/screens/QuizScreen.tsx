import { StackActions, useNavigation } from '@react-navigation/native';
import { attemptRoutes, type Quiz, quizRoutes } from '@vlm/contract/quizzes';
import type { ReactElement } from 'react';
import { AttemptRow } from '../components/quizzes/AttemptRow';
import { QuizFacts } from '../components/quizzes/QuizFacts';
import { Button, EmptyState, Inline, List, Notice, Page, QueryView, Screen, Text } from '../components/ui';
import { quizText as text } from '../constants/quizzes';
import { useOnline } from '../contexts/connection';
import { useRouteMutation } from '../hooks/api';
import { useCourse } from '../hooks/courses';
import { cacheAttempt, cacheQuiz, quizReads, useAttempts, useQuiz, useServerTime } from '../hooks/quizzes';
import { confirm, type Question } from '../lib/feedback';
import { isStarted } from '../lib/quizForm';
import { phaseOf } from '../lib/quizPhase';
import type { CourseTab, ScreenProps } from '../navigation/routes';

function ForStudent({ quiz }: { quiz: Quiz }): ReactElement {
  const navigation = useNavigation();
  const now = useServerTime(1000);
  const phase = phaseOf(quiz, now);
  const take = ({ id }: { id: string }): void => navigation.navigate('QuizTaking', { attemptId: id });
  const start = useRouteMutation(attemptRoutes.start, {
    refresh: quizReads,
    onSuccess(attempt) {
      cacheAttempt(attempt);
      take(attempt);
    },
  });
  const running = phase === 'running' ? quiz.myAttempts.at(-1) : undefined;

  async function askToStart(): Promise<void> {
    const minutes = Math.min(quiz.timeLimitMin, Math.floor((Date.parse(quiz.closesAt) - now) / 60_000));
    if (await confirm(text.askStart(minutes))) start.mutate({ params: { id: quiz.id } });
  }

  return (
    <Page>
      <QuizFacts quiz={quiz} phase={phase}>
        <Notice text={text.whyNoStart[phase]} />
        {running && <Button label={text.resume} onPress={() => take(running)} />}
        {phase === 'open' && <Button label={text.start} loading={start.isPending} onPress={askToStart} />}
      </QuizFacts>
      {quiz.myAttempts.map((attempt) => (
        <AttemptRow
          key={attempt.id}
          attempt={attempt}
          maxPoints={quiz.maxPoints}
          running={attempt === running}
          onPress={() =>
            attempt === running ? take(attempt) : navigation.navigate('QuizResult', { attemptId: attempt.id })
          }
        />
      ))}
      {quiz.maxAttempts > 1 && (
        <Text variant="small" color="muted">
          {text.bestCounts}
        </Text>
      )}
    </Page>
  );
}

function Controls({ quiz, now }: { quiz: Quiz; now: number }): ReactElement {
  const navigation = useNavigation();
  const { id: quizId, courseId, state, counts } = quiz;
  const options = { refresh: quizReads, onSuccess: cacheQuiz };
  const publish = useRouteMutation(quizRoutes.publish, options);
  const close = useRouteMutation(quizRoutes.close, options);
  const release = useRouteMutation(quizRoutes.release, options);
  const leaveTo = (screen: CourseTab): void =>
    navigation.dispatch(StackActions.popTo('CourseHome', { courseId, screen }));
  const remove = useRouteMutation(quizRoutes.remove, {
    refresh: quizReads,
    onSuccess: () => leaveTo('Quizzes'),
  });

  const run = (write: typeof remove | typeof publish, question?: Question) => ({
    loading: write.isPending,
    onPress: async () => (!question || (await confirm(question))) && write.mutate({ params: { id: quizId } }),
  });
  const isPast = Date.parse(quiz.closesAt) <= now;
  const minor = { compact: true, kind: 'secondary' } as const;
  const hasShort = quiz.questions?.some((question) => question.type === 'short');
  return (
    <>
      {state === 'released' && <Notice text={text.postNext} />}
      <Inline wrap>
        {state === 'draft' && (
          <Button compact label={text.publish} {...run(publish, text.askPublish(isPast))} />
        )}
        {(state === 'published' || state === 'closed') && (
          <Button
            compact
            kind={state === 'closed' ? 'primary' : 'secondary'}
            label={text.release}
            {...run(release, text.askRelease(counts?.inProgress ?? 0, counts?.submitted ?? 0))}
          />
        )}
        {state === 'released' && <Button compact label={text.toGrades} onPress={() => leaveTo('Grades')} />}
        {state === 'published' && <Button {...minor} label={text.close} {...run(close, text.askClose)} />}
        {state === 'closed' && !isPast && <Button {...minor} label={text.reopen} {...run(publish)} />}
        {hasShort && isStarted(quiz) && (
          <Button {...minor} label={text.mark} onPress={() => navigation.navigate('Marking', { quizId })} />
        )}
        <Button
          {...minor}
          label={text.edit}
          onPress={() => navigation.navigate('QuizEditor', { courseId, quizId })}
        />
        {!isStarted(quiz) && <Button {...minor} label={text.remove} {...run(remove, text.askRemove)} />}
      </Inline>
    </>
  );
}

function ForInstructor({ quiz }: { quiz: Quiz }): ReactElement {
  const navigation = useNavigation();
  const attempts = useAttempts(quiz);
  const now = useServerTime(5000);
  return (
    <List
      query={attempts}
      items={attempts.items}
      header={
        <>
          <QuizFacts quiz={quiz} phase={phaseOf(quiz, now)}>
            <Controls quiz={quiz} now={now} />
          </QuizFacts>
          {quiz.counts && isStarted(quiz) && <Text variant="label">{text.counts(quiz.counts)}</Text>}
        </>
      }
      empty={{ icon: 'people-outline', title: text.noAttempts }}
      renderItem={(attempt) => (
        <AttemptRow
          attempt={attempt}
          maxPoints={quiz.maxPoints}
          running={attempt.state === 'inProgress'}
          onPress={() => navigation.navigate('QuizResult', { attemptId: attempt.id })}
        />
      )}
    />
  );
}

export function QuizScreen({ route }: ScreenProps<'Quiz'>): ReactElement {
  const query = useQuiz(route.params.quizId);
  const courseId = query.data?.courseId;
  const course = useCourse(courseId).data;
  const online = useOnline();
  return (
    <Screen title={text.quiz} subtitle={course?.name} home={{ courseId, tab: 'Quizzes' }}>
      {online ? (
        <QueryView query={query}>
          {(quiz) => (quiz.counts ? <ForInstructor quiz={quiz} /> : <ForStudent quiz={quiz} />)}
        </QueryView>
      ) : (
        <EmptyState icon="cloud-offline-outline" title={text.offline} />
      )}
    </Screen>
  );
}
