import { type QuestionType, type QuizFields, quizLimits } from '@vlm/contract/quizzes';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { resultText, editorText as text } from '../../constants/quizzes';
import { confirm } from '../../lib/feedback';
import type { QuizForm } from '../../lib/quizForm';
import { sizes } from '../../lib/tokens';
import {
  Button,
  Card,
  ChoiceGroup,
  Field,
  Icon,
  IconButton,
  Inline,
  Labelled,
  Stack,
  Text,
  Touchable,
} from '../ui';

interface Place {
  control: Control<QuizForm, unknown, QuizFields>;
  index: number;
}

function Options({ control, index, type }: Place & { type: 'single' | 'multi' }): ReactElement {
  const { field: options } = useController({ control, name: `questions.${index}.options` });
  const { field: correct, fieldState } = useController({ control, name: `questions.${index}.correct` });
  const texts = useWatch({ control, name: `questions.${index}.options` });

  function mark(at: number): void {
    const others = correct.value.filter((other) => other !== at);
    if (type === 'single') correct.onChange([at]);
    else correct.onChange(correct.value.includes(at) ? others : [...others, at]);
  }

  async function remove(at: number): Promise<void> {
    if (texts[at] && !(await confirm(text.askRemove(text.option(at + 1))))) return;
    options.onChange(texts.filter((_, other) => other !== at));
    correct.onChange(
      correct.value.filter((other) => other !== at).map((other) => (other > at ? other - 1 : other)),
    );
  }

  return (
    <Labelled label={text.options} hint={text.optionsHint[type]} error={fieldState.error?.message}>
      {texts.map((_, at) => {
        const checked = correct.value.includes(at);
        const [off, on] =
          type === 'single'
            ? (['radio-button-off', 'radio-button-on'] as const)
            : (['square-outline', 'checkbox'] as const);
        return (
          <Inline key={at} gap="xs" wrap style={styles.top}>
            <Touchable
              role={type === 'single' ? 'radio' : 'checkbox'}
              aria-label={text.isCorrect(at + 1)}
              aria-checked={checked}
              onPress={() => mark(at)}
              style={styles.mark}
            >
              <Icon name={checked ? on : off} size={24} color={checked ? 'success' : 'muted'} />
            </Touchable>
            <Field
              hideLabel
              control={control}
              name={`questions.${index}.options.${at}`}
              label={text.option(at + 1)}
              placeholder={text.option(at + 1)}
              containerStyle={styles.grow}
            />
            <IconButton
              icon="close"
              label={text.removeOption(at + 1)}
              disabled={texts.length <= 2}
              onPress={() => remove(at)}
            />
          </Inline>
        );
      })}
      {texts.length < quizLimits.options && (
        <Inline>
          <Button
            compact
            kind="text"
            icon="add"
            label={text.addOption}
            onPress={() => options.onChange([...texts, ''])}
          />
        </Inline>
      )}
    </Labelled>
  );
}

interface Props extends Place {
  count: number;
  onMove(from: number, to: number): void;
  onRemove(index: number): void;
}

export function QuestionEditor({ control, index, count, onMove, onRemove }: Props): ReactElement {
  const { field: type } = useController({ control, name: `questions.${index}.type` });
  const position = index + 1;
  const name = resultText.question(position);
  return (
    <Card>
      <Stack gap="ms" role="group" aria-label={name}>
        <Inline gap="xs" wrap>
          <Text variant="title" heading={2} style={styles.name}>
            {name}
          </Text>
          <IconButton
            icon="arrow-up"
            label={text.moveUp(position)}
            disabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={text.moveDown(position)}
            disabled={position === count}
            onPress={() => onMove(index, index + 1)}
          />
          <IconButton
            icon="trash-outline"
            label={text.removeQuestion(position)}
            disabled={count === 1}
            onPress={async () => (await confirm(text.askRemove(name))) && onRemove(index)}
          />
        </Inline>
        <ChoiceGroup<QuestionType>
          chips
          label={text.type}
          options={text.types}
          value={type.value}
          onChange={type.onChange}
        />
        <Field multiline control={control} name={`questions.${index}.prompt`} label={text.prompt} />
        {type.value === 'short' ? (
          <Field
            multiline
            control={control}
            name={`questions.${index}.model`}
            label={text.model}
            hint={text.modelHint}
            maxLength={quizLimits.answer}
          />
        ) : (
          <Options control={control} index={index} type={type.value} />
        )}
        <Field control={control} name={`questions.${index}.points`} label={text.points} inputMode="decimal" />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
  grow: { flex: 1, flexBasis: 80 },
  top: { alignItems: 'flex-start' },
  mark: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
});
