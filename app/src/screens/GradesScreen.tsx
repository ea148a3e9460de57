import type { ReactElement } from 'react';
import type { TabProps } from '../navigation/routes';

export function GradesScreen(_props: TabProps): ReactElement | null {
  return null;
}
