import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function PlayerScreen(_props: ScreenProps<'Player'>): ReactElement {
  return <Screen title="Player" />;
}
