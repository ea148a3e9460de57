import type { ReactElement } from 'react';
import type { TabProps } from '../navigation/routes';

export function FilesScreen(_props: TabProps): ReactElement | null {
  return null;
}
