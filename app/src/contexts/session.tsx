import { useQuery } from '@tanstack/react-query';
import { authRoutes, type User } from '@vlm/contract/auth';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { call } from '../lib/http';
import { keyOf } from '../lib/queries';
import { loadSession, sessionStore } from '../lib/session';
import { watchTokens } from '../lib/tokenStore';
import { startUserServices, stopUserServices } from '../lib/userData';
import '../services/userServices';
import { resumeSession } from '../services/session';

export type SignedInUser = User & { institutionName?: string };

const UserContext = createContext<SignedInUser | null>(null);

/** Shows its children once the user's cache and queues are read from the device. It waits for no network. */
function SignedIn({ user, children }: { user: User; children: ReactNode }): ReactNode {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    void startUserServices(user.id).then(() => setStarted(true));
    return stopUserServices;
  }, [user.id]);
  return started && <Current user={user}>{children}</Current>;
}

function Current({ user, children }: { user: User; children: ReactNode }): ReactElement {
  const { data } = useQuery({ queryKey: keyOf(authRoutes.me), queryFn: () => call(authRoutes.me) });
  return <UserContext value={data ?? user}>{children}</UserContext>;
}

/** Its children are mounted afresh for each user, so that no state passes from one to the next. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useSyncExternalStore(sessionStore.subscribe, sessionStore.get);
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    void Promise.allSettled([resumeSession()]).then(() => setLoaded(true));
    return watchTokens(loadSession);
  }, []);
  if (!loaded) return null;
  if (!session) return children;
  return (
    <SignedIn key={session.user.id} user={session.user}>
      {children}
    </SignedIn>
  );
}

export const useIsSignedIn = (): boolean => useContext(UserContext) !== null;

/** The signed-in user, for the screens behind Sign-in. */
export function useSession(): { user: SignedInUser } {
  const user = useContext(UserContext);
  if (!user) throw new Error('useSession needs a signed-in user.');
  return { user };
}
