import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Feedback } from '../components/ui/Feedback';

/** What floats over a screen. It belongs to the screen in front, as iOS shows nothing of the root over a modal. */
export function ScreenLayer({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return (
    <>
      {children}
      {focused && <Feedback />}
    </>
  );
}
