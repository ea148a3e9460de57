import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Attempt } from '@vlm/contract/quizzes';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { QuestionView } from '../components/quizzes/QuestionView';
import {
  Button,
  EmptyState,
  Icon,
  Inline,
  Notice,
  Page,
  ProgressBar,
  QueryStatus,
  Screen,
  Text,
  useRoom,
} from '../components/ui';
import { quizText, takingText as text } from '../constants/quizzes';
import { useOnline } from '../contexts/connection';
import { useCourse } from '../hooks/courses';
import { useLeaveGuard } from '../hooks/forms';
import { useAttempt } from '../hooks/quizzes';
import { type Taking, useTaking } from '../hooks/taking';
import { confirm, questionStore } from '../lib/feedback';
import { formatClock } from '../lib/format';
import { tones } from '../lib/tokens';
import type { ScreenProps } from '../navigation/routes';

function Countdown({ seconds }: { seconds: number }): ReactElement {
  const { ink } = tones[seconds <= 60 ? 'warning' : 'neutral'];
  const clock = formatClock(seconds);
  return (
    <Inline gap="xs" accessible role="timer" aria-label={text.timeLeft(clock)}>
      <Icon name="timer-outline" color={ink} />
      <Text variant="strong" color={ink} style={styles.digits}>
        {clock}
      </Text>
    </Inline>
  );
}

function SaveStatus({ unsaved, failure, online }: Taking & { online: boolean }): ReactElement {
  const [icon, color, words] =
    unsaved.length === 0
      ? (['checkmark-circle', 'success', text.saved] as const)
      : failure || !online
        ? (['alert-circle', 'danger', text.unsaved] as const)
        : (['cloud-upload-outline', 'muted', text.saving] as const);
  return (
    <Inline gap="xs" role={color === 'danger' ? 'alert' : undefined}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="small" color={color} style={styles.shrink}>
        {words}
      </Text>
    </Inline>
  );
}

function Ended({ attempt, taking }: { attempt: Attempt; taking: Taking }): ReactElement {
  const navigation = useNavigation();
  // A question about submitting or leaving has no point now.
  useEffect(() => questionStore.get()?.answer(false), []);
  const ranOut = (attempt.submittedAt ?? attempt.deadline) === attempt.deadline;
  return (
    <Page>
      {attempt.questions.map(
        ({ id }, at) =>
          taking.unsaved.includes(id) && (
            <Notice
              key={id}
              tone="warning"
              title={text.lost(at + 1)}
              text={taking.values[id]?.join(', ') || text.cleared}
            />
          ),
      )}
      <EmptyState
        icon={ranOut ? 'timer-outline' : 'checkmark-circle-outline'}
        title={ranOut ? text.timeUp : text.submitted}
        message={text.submittedHint}
        action={{
          label: text.done,
          onPress: () => navigation.dispatch(StackActions.popTo('Quiz', { quizId: attempt.quizId })),
        }}
      />
    </Page>
  );
}

function Sitting({ attempt, query }: { attempt: Attempt; query: UseQueryResult<Attempt> }): ReactElement {
  const { questions, quizTitle, courseId } = attempt;
  const taking = useTaking(attempt, query);
  const online = useOnline();
  const { narrow } = useRoom();
  useLeaveGuard(taking.unsaved.length > 0 && !taking.over);
  const blanks = questions.filter(({ id }) => !taking.values[id]?.join('').trim());
  const [at, setAt] = useState(() => (blanks[0] ? questions.indexOf(blanks[0]) : 0));
  const question = questions[at];
  const isLast = at === questions.length - 1;
  const frame = { modal: true, title: quizTitle, home: { courseId, tab: 'Quizzes' } } as const;

  if (taking.over || !question)
    return (
      <Screen {...frame}>
        <Ended attempt={attempt} taking={taking} />
      </Screen>
    );

  const buttons = (
    <Inline wrap>
      <Button
        kind="secondary"
        label={text.previous}
        disabled={at === 0}
        onPress={() => setAt(at - 1)}
        style={styles.grow}
      />
      <Button
        kind={isLast ? 'secondary' : 'primary'}
        label={text.next}
        disabled={isLast}
        onPress={() => setAt(at + 1)}
        style={styles.grow}
      />
      <Button
        kind={isLast ? 'primary' : 'secondary'}
        label={text.submit}
        loading={taking.submitting}
        disabled={!online}
        onPress={async () => (await confirm(text.askSubmit(blanks.length))) && taking.submit()}
        style={styles.grow}
      />
    </Inline>
  );
  const answered = questions.length - blanks.length;
  return (
    <Screen
      {...frame}
      subtitle={text.position(at + 1, questions.length)}
      actions={<Countdown seconds={taking.secondsLeft} />}
      footer={
        <>
          <SaveStatus {...taking} online={online} />
          {!narrow && buttons}
        </>
      }
    >
      <Page key={question.id}>
        <ProgressBar
          color="amber"
          height={4}
          label={text.progress}
          detail={quizText.outOf(answered, questions.length)}
          value={answered / questions.length}
        />
        <Notice tone="danger" text={online ? taking.failure?.reason : text.offline} />
        <QuestionView
          question={question}
          value={taking.values[question.id] ?? []}
          disabled={!online || taking.submitting}
          onChange={(value) => taking.answer(question.id, value, question.type === 'short')}
        />
        {narrow && buttons}
      </Page>
    </Screen>
  );
}

export function QuizTakingScreen({ route }: ScreenProps<'QuizTaking'>): ReactElement {
  const query = useAttempt(route.params.attemptId);
  useCourse(query.data?.courseId);
  if (query.data) return <Sitting key={query.data.id} attempt={query.data} query={query} />;
  return (
    <Screen modal title={quizText.quiz}>
      {query.isPaused ? (
        <EmptyState icon="cloud-offline-outline" title={quizText.offline} />
      ) : (
        <QueryStatus query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
