import type { Question } from '@vlm/contract/quizzes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { quizText, resultText as text } from '../../constants/quizzes';
import { colors, radius, space, type Tone, tones } from '../../lib/tokens';
import { Badge, Card, Icon, type IconName, Inline, Text } from '../ui';

interface LineProps {
  words: string;
  note?: string;
  tone?: Tone;
  icon?: IconName;
}

function Line({ words, note, tone = 'neutral', icon }: LineProps): ReactElement {
  const { ground, ink } = tones[tone];
  return (
    <Inline gap="ms" style={[styles.line, { backgroundColor: colors[ground] }]}>
      {icon && <Icon name={icon} color={ink} />}
      <View style={styles.grow}>
        <Text selectable>{words}</Text>
        {!!note && (
          <Text variant="small" color={ink}>
            {note}
          </Text>
        )}
      </View>
    </Inline>
  );
}

function verdictOf(chosen: boolean, correct: boolean): Omit<LineProps, 'words'> {
  if (chosen && correct) return { note: text.chosenRight, tone: 'success', icon: 'checkmark-circle' };
  if (chosen) return { note: text.chosenWrong, tone: 'danger', icon: 'close-circle' };
  if (correct) return { note: text.missed, tone: 'warning', icon: 'checkmark-circle-outline' };
  return { icon: 'ellipse-outline' };
}

interface AnswerProps {
  question: Question;
  value: string[];
}

/** A question with the answer that was given and the correct one. */
export function AnswerReview({
  question: { type, prompt, options, correct = [] },
  value,
}: AnswerProps): ReactElement {
  return (
    <>
      <Text variant="strong">{prompt}</Text>
      {value.length === 0 && <Text color="muted">{text.noAnswer}</Text>}
      {options.map((option) => (
        <Line key={option} words={option} {...verdictOf(value.includes(option), correct.includes(option))} />
      ))}
      {type === 'short' && value.length > 0 && <Line words={value.join('')} />}
      {type === 'short' && correct.length > 0 && (
        <Line words={correct.join('\n')} note={text.model} tone="info" />
      )}
    </>
  );
}

export function QuestionResult(props: AnswerProps & { position: number; mark: number | null }): ReactElement {
  const { question, value, position, mark } = props;
  const tone = mark === question.points ? 'success' : mark === 0 ? 'danger' : 'warning';
  return (
    <Card>
      <Inline wrap style={styles.head}>
        <Text variant="label" color="subtle" heading={2}>
          {text.question(position)}
        </Text>
        <Badge tone={tone} label={mark === null ? text.waiting : quizText.outOf(mark, question.points)} />
      </Inline>
      <AnswerReview question={question} value={value} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  head: { justifyContent: 'space-between' },
  line: { padding: space.ms, borderRadius: radius.sm },
});
