import type { ReactElement } from 'react';
import type { TabProps } from '../navigation/routes';

export function Announcements(_props: TabProps): ReactElement | null {
  return null;
}
