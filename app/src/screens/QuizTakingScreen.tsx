import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function QuizTakingScreen(_props: ScreenProps<'QuizTaking'>): ReactElement {
  return <Screen title="QuizTaking" />;
}
