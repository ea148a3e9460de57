import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function NoteScreen(_props: ScreenProps<'Note'>): ReactElement {
  return <Screen title="Note" />;
}
