import type { Session } from '@vlm/contract/auth';
import { createStore } from './listeners';
import { readTokens, writeTokens } from './tokenStore';

/** Who is signed in, with their tokens. Change it through `saveSession`. */
export const sessionStore = createStore<Session | null>(null);

export async function saveSession(session: Session | null): Promise<void> {
  sessionStore.set(session);
  await writeTokens(session && JSON.stringify(session));
}

/** Takes up what is stored, which another browser tab may have changed. */
export async function loadSession(): Promise<Session | null> {
  const stored = await readTokens();
  if (stored !== JSON.stringify(sessionStore.get())) sessionStore.set(stored ? JSON.parse(stored) : null);
  return sessionStore.get();
}
