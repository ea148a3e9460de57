import type { ReactElement } from 'react';
import type { TabProps } from '../navigation/routes';

export function BoardScreen(_props: TabProps): ReactElement | null {
  return null;
}
