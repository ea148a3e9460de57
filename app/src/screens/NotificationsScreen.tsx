import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function NotificationsScreen(_props: ScreenProps<'Notifications'>): ReactElement {
  return <Screen title="Notifications" />;
}
