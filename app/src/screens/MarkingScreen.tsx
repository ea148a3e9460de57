import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function MarkingScreen(_props: ScreenProps<'Marking'>): ReactElement {
  return <Screen title="Marking" />;
}
