import type { Session } from '@vlm/contract/auth';
import { createStore } from './listeners';
import { readTokens, writeTokens } from './tokenStore';

/** Who is signed in, with their tokens. Change it through `saveSession`. */
export const sessionStore = createStore<Session | null>(null);

/** What storage held when it was last read or written. */
let stored: string | null = null;
let saves = 0;

export async function saveSession(session: Session | null): Promise<void> {
  const json = session && JSON.stringify(session);
  saves++;
  sessionStore.set(session);
  await writeTokens(json);
  stored = json;
}

/** Takes up what was stored before the app started, or since by another browser tab. */
export async function loadSession(): Promise<Session | null> {
  const savesBefore = saves;
  // A locked phone's keychain may refuse.
  const json = await readTokens().catch(() => stored);
  // Neither a read that a save overtook nor a save that failed may bring back older tokens.
  if (saves === savesBefore && json !== stored) {
    stored = json;
    sessionStore.set(json ? JSON.parse(json) : null);
  }
  return sessionStore.get();
}
