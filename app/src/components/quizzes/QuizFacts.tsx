import type { Quiz } from '@vlm/contract/quizzes';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { quizText as text } from '../../constants/quizzes';
import { formatDateTime } from '../../lib/format';
import type { Phase } from '../../lib/quizPhase';
import { timeZoneAt } from '../../lib/timeZone';
import type { Tone } from '../../lib/tokens';
import { Badge, Card, Icon, type IconName, Inline, Text } from '../ui';

const phaseTones: Record<Phase, Tone> = {
  draft: 'neutral',
  upcoming: 'info',
  open: 'solid',
  running: 'warning',
  submitted: 'info',
  closed: 'neutral',
  released: 'success',
};

export function PhaseBadge({ phase }: { phase: Phase }): ReactElement {
  return <Badge label={text.phases[phase]} tone={phaseTones[phase]} />;
}

interface Props {
  quiz: Quiz;
  phase: Phase;
  /** What can be done with the quiz. */
  children: ReactNode;
}

export function QuizFacts({ quiz, phase, children }: Props): ReactElement {
  const attempts = quiz.counts
    ? text.perStudent(quiz.maxAttempts)
    : text.used(quiz.attemptsUsed, quiz.maxAttempts);
  const facts: [IconName, string, string][] = [
    ['calendar-outline', text.opens, formatDateTime(quiz.opensAt)],
    ['flag-outline', text.closes, formatDateTime(quiz.closesAt)],
    ['timer-outline', text.timeLimit, text.minutes(quiz.timeLimitMin)],
    ['list-outline', text.questions, text.worth(quiz.questionCount, quiz.maxPoints)],
    ['repeat-outline', text.attempts, attempts],
  ];
  return (
    <Card>
      <PhaseBadge phase={phase} />
      <Text variant="title" heading={2}>
        {quiz.title}
      </Text>
      {facts.map(([icon, label, value]) => (
        <Inline key={label} wrap>
          <Icon name={icon} size={18} />
          <Text variant="small" color="subtle">
            {label}
          </Text>
          <Text variant="label" style={styles.value}>
            {value}
          </Text>
        </Inline>
      ))}
      <Text variant="small" color="muted">
        {text.timesIn(timeZoneAt(quiz.closesAt))}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ value: { marginStart: 'auto' } });
