import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function DeletedChannelsScreen(_props: ScreenProps<'DeletedChannels'>): ReactElement {
  return <Screen title="DeletedChannels" />;
}
