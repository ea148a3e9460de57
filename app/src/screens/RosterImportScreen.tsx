import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function RosterImportScreen(_props: ScreenProps<'RosterImport'>): ReactElement {
  return <Screen title="RosterImport" />;
}
