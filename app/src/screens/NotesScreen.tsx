import type { ReactElement } from 'react';
import type { TabProps } from '../navigation/routes';

export function NotesScreen(_props: TabProps): ReactElement | null {
  return null;
}
