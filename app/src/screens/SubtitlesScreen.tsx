import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function SubtitlesScreen(_props: ScreenProps<'Subtitles'>): ReactElement {
  return <Screen title="Subtitles" />;
}
