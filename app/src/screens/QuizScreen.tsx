import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function QuizScreen(_props: ScreenProps<'Quiz'>): ReactElement {
  return <Screen title="Quiz" />;
}
