import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function ThreadScreen(_props: ScreenProps<'Thread'>): ReactElement {
  return <Screen title="Thread" />;
}
