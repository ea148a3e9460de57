import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function MemberScreen(_props: ScreenProps<'Member'>): ReactElement {
  return <Screen title="Member" />;
}
