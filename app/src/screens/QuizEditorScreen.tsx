import { StackActions, useNavigation } from '@react-navigation/native';
import { type Quiz, type QuizFields, quizLimits, quizRoutes } from '@vlm/contract/quizzes';
import { memo, type ReactElement, useDeferredValue, useState } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DateTimeField } from '../components/quizzes/DateTimeField';
import { QuestionEditor } from '../components/quizzes/QuestionEditor';
import { Button, Card, Field, Inline, Locked, Notice, QueryStatus, Screen, Text } from '../components/ui';
import { commonText } from '../constants/common';
import { quizText, resultText, editorText as text } from '../constants/quizzes';
import { useOnline } from '../contexts/connection';
import { useRouteMutation } from '../hooks/api';
import { useCourse } from '../hooks/courses';
import { useLeaveGuard, useSchemaForm } from '../hooks/forms';
import { cacheQuiz, quizReads, useQuiz } from '../hooks/quizzes';
import { serverNow } from '../lib/http';
import { blankQuestion, blankQuiz, formOf, isStarted, quizForm } from '../lib/quizForm';
import type { ScreenProps } from '../navigation/routes';

/** A long quiz stays quick to type in, as only the question that changed is drawn again. */
const StillQuestion = memo(QuestionEditor);

const FIRST_DRAWN = 3;

function Editor({ courseId, quiz }: { courseId: string; quiz?: Quiz }): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  // As it was on opening: should a student start meanwhile, the server's refusal says so, and no edit is dropped unseen.
  const [frozen] = useState(!!quiz && (quiz.state === 'released' || isStarted(quiz)));
  const [first] = useState(() => (quiz ? formOf(quiz) : blankQuiz(serverNow())));
  const { control, handleSubmit, formState } = useSchemaForm(quizForm, first);
  const { fields, append, move, remove } = useFieldArray({ control, name: 'questions' });
  // The top of a long quiz shows first, and the rest is drawn while it is read.
  const drawn = useDeferredValue<number>(quizLimits.questions, FIRST_DRAWN);
  const leave = useLeaveGuard(formState.isDirty);

  function onSuccess(saved: Quiz): void {
    cacheQuiz(saved);
    leave(() => navigation.dispatch(StackActions.popTo('Quiz', { quizId: saved.id })));
  }
  const options = { refresh: quizReads, quiet: true, onSuccess };
  const create = useRouteMutation(quizRoutes.create, options);
  const update = useRouteMutation(quizRoutes.update, options);
  const { error, isPending } = quiz ? update : create;

  function save(body: QuizFields): void {
    if (!quiz) create.mutate({ params: { id: courseId }, body });
    else update.mutate({ params: { id: quiz.id }, body: frozen ? { ...body, questions: undefined } : body });
  }

  const invalid = formState.submitCount > 0 && Object.keys(formState.errors).length > 0;
  const trouble = !online ? quizText.offline : invalid ? text.fix : error?.message;
  return (
    <Screen
      modal
      scroll
      title={quiz ? quizText.editQuiz : quizText.newQuiz}
      home={{ courseId, tab: 'Quizzes' }}
      actions={
        <Button
          compact
          label={commonText.save}
          loading={isPending}
          disabled={!online}
          onPress={handleSubmit(save)}
        />
      }
      footer={trouble && <Notice tone="danger" text={trouble} />}
    >
      <Card>
        <Field control={control} name="title" label={text.title} />
        <Inline gap="md" wrap style={styles.pair}>
          <Field
            control={control}
            name="timeLimitMin"
            label={text.timeLimit}
            inputMode="numeric"
            containerStyle={styles.half}
          />
          <Field
            control={control}
            name="maxAttempts"
            label={text.attempts}
            inputMode="numeric"
            containerStyle={styles.half}
          />
        </Inline>
        {(['opensAt', 'closesAt'] as const).map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            rules={{ deps: name === 'opensAt' ? ['closesAt'] : undefined }}
            render={({ field, fieldState }) => (
              <DateTimeField
                label={name === 'opensAt' ? quizText.opens : quizText.closes}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
      </Card>
      {frozen && <Notice text={text.frozen} />}
      {fields.slice(0, drawn).map(({ id, prompt }, index) =>
        frozen ? (
          <Card key={id} title={resultText.question(index + 1)}>
            <Text>{prompt}</Text>
          </Card>
        ) : (
          <StillQuestion
            key={id}
            control={control}
            index={index}
            count={fields.length}
            onMove={move}
            onRemove={remove}
          />
        ),
      )}
      {!frozen && fields.length < quizLimits.questions && (
        <Button
          kind="secondary"
          icon="add"
          label={text.addQuestion}
          onPress={() => append(blankQuestion(), { focusName: `questions.${fields.length}.prompt` })}
        />
      )}
    </Screen>
  );
}

export function QuizEditorScreen({ route }: ScreenProps<'QuizEditor'>): ReactElement {
  const { courseId, quizId } = route.params;
  const course = useCourse(courseId);
  const query = useQuiz(quizId);
  const role = course.data?.myRole;
  if (role === 'instructor' && (!quizId || query.data))
    return <Editor courseId={courseId} quiz={query.data} />;
  return (
    <Screen modal title={quizId ? quizText.editQuiz : quizText.newQuiz} home={{ courseId, tab: 'Quizzes' }}>
      {role === 'student' ? (
        <Locked reason={text.notAllowed} />
      ) : (
        <QueryStatus query={role ? query : course} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, maxWidth: '100%', flexBasis: 140 },
});
