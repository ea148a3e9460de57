import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function StorageScreen(_props: ScreenProps<'Storage'>): ReactElement {
  return <Screen title="Storage" />;
}
