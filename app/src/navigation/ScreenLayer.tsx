import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { CrashGuard } from '../components/ui/CrashGuard';
import { Feedback } from '../components/ui/Feedback';
import { useFocusRecovery } from '../components/ui/focus';
import { useIsSignedIn } from '../contexts/session';
import { useMarkSeen } from '../hooks/notifications';
import { NotificationBanner } from '../screens/parts/NotificationBanner';
import { Layer } from './Layer';

/** Where a banner would only repeat the screen, cover a lecture, or cost quiz time at a stray tap. */
const undisturbed = ['Notifications', 'Upload', 'Player', 'QuizTaking'];

function Notices(): ReactElement | null {
  const { name, params = {} } = useRoute();
  useMarkSeen(({ targetId }) => Object.values(params).includes(targetId));
  return undisturbed.includes(name) ? null : <NotificationBanner />;
}

/** What floats over a screen. It belongs to the screen in front, as iOS shows nothing of the root over a modal. */
export function ScreenLayer({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  const isSignedIn = useIsSignedIn();
  useFocusRecovery(focused);
  return (
    <Layer>
      <CrashGuard>{children}</CrashGuard>
      {focused && isSignedIn && <Notices />}
      {focused && <Feedback />}
    </Layer>
  );
}
