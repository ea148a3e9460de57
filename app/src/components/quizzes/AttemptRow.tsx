import type { AttemptSummary } from '@vlm/contract/quizzes';
import type { ReactElement } from 'react';
import { quizText as text } from '../../constants/quizzes';
import { Badge, Row } from '../ui';

interface Props {
  /** With a name, it is shown to an instructor. */
  attempt: AttemptSummary & { displayName?: string };
  maxPoints: number;
  running: boolean;
  onPress(): void;
}

export function AttemptRow({ attempt, maxPoints, running, onPress }: Props): ReactElement {
  const { displayName, number, score, startedAt } = attempt;
  const waiting = displayName ? text.toMark : text.phases.submitted;
  return (
    <Row
      title={displayName ?? text.attempt(number)}
      subtitle={[displayName && text.attempt(number), text.started(startedAt)].filter(Boolean).join(' · ')}
      value={
        score === null ? (
          <Badge label={running ? text.phases.running : waiting} tone={running ? 'warning' : 'info'} />
        ) : (
          text.outOf(score, maxPoints)
        )
      }
      onPress={onPress}
    />
  );
}
