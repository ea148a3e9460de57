import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function UploadScreen(_props: ScreenProps<'Upload'>): ReactElement {
  return <Screen title="Upload" />;
}
