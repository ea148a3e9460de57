import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function QuizEditorScreen(_props: ScreenProps<'QuizEditor'>): ReactElement {
  return <Screen title="QuizEditor" />;
}
