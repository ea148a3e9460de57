import { type Question, quizLimits } from '@vlm/contract/quizzes';
import type { ReactElement } from 'react';
import { quizText, takingText as text } from '../../constants/quizzes';
import { Card, Choice, Input, Stack, Text } from '../ui';

interface Props {
  question: Question;
  value: string[];
  disabled: boolean;
  onChange(value: string[]): void;
}

/** One question, to be answered. */
export function QuestionView({ question, value, disabled, onChange }: Props): ReactElement {
  const { type, prompt, options, points } = question;
  const toggled = (option: string): string[] =>
    options.filter((each) => value.includes(each) !== (each === option));
  return (
    <Card>
      <Text variant="small" color="muted">
        {text.hints[type]} · {quizText.points(points)}
      </Text>
      <Text variant="title" heading={2}>
        {prompt}
      </Text>
      {type === 'short' ? (
        <Input
          multiline
          label={text.yourAnswer}
          value={value[0] ?? ''}
          maxLength={quizLimits.answer}
          readOnly={disabled}
          onChangeText={(typed) => onChange([typed])}
        />
      ) : (
        <Stack gap="sm" role={type === 'single' ? 'radiogroup' : 'group'} aria-label={text.hints[type]}>
          {options.map((option) => (
            <Choice
              key={option}
              kind={type === 'single' ? 'radio' : 'checkbox'}
              label={option}
              checked={value.includes(option)}
              disabled={disabled}
              onPress={() => onChange(type === 'single' ? [option] : toggled(option))}
            />
          ))}
        </Stack>
      )}
    </Card>
  );
}
