import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function ChannelEditorScreen(_props: ScreenProps<'ChannelEditor'>): ReactElement {
  return <Screen title="ChannelEditor" />;
}
