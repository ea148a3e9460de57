import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function NoteEditorScreen(_props: ScreenProps<'NoteEditor'>): ReactElement {
  return <Screen title="NoteEditor" />;
}
