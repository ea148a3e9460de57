import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function QuizResultScreen(_props: ScreenProps<'QuizResult'>): ReactElement {
  return <Screen title="QuizResult" />;
}
