import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function MembersScreen(_props: ScreenProps<'Members'>): ReactElement {
  return <Screen title="Members" />;
}
