import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function ThreadEditorScreen(_props: ScreenProps<'ThreadEditor'>): ReactElement {
  return <Screen title="ThreadEditor" />;
}
