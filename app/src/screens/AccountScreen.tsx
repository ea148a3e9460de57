import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function AccountScreen(_props: ScreenProps<'Account'>): ReactElement {
  return <Screen title="Account" />;
}
