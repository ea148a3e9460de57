import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import type { DraftActions } from '../components/discussion/Delivery';
import { courseText } from '../constants/courses';
import { outboxText } from '../constants/discussion';
import { useSession } from '../contexts/session';
import { askBeforeClosing } from '../lib/browserTabs';
import { confirm, showError, showSnack } from '../lib/feedback';
import { together } from '../lib/listeners';
import { sessionStore } from '../lib/session';
import { userKey } from '../lib/userData';
import { courseLost } from '../services/liveUpdates';
import { outbox } from '../services/outbox';
import { type Queued, textOf, type Write } from '../services/outbox/writes';

export const useOutbox = (): Queued[] => useSyncExternalStore(outbox.subscribe, outbox.get);

/** A course's unsent writes of one kind, oldest first. */
export function useQueued<Kind extends Write['kind']>(kind: Kind, courseId?: string): Queued<Kind>[] {
  const writes = useOutbox();
  return useMemo(
    () => writes.filter((write) => write.kind === kind && write.courseId === courseId) as Queued<Kind>[],
    [writes, kind, courseId],
  );
}

/** An item as a screen shows it: the server's, or with `queued` one that the server does not have yet. */
export type Shown<Item> = Item & { queued?: Queued };

/** The unsent items that are not already among the server's, as one whose reply was lost is. */
export function notIn<Item extends { id: string }>(listed: Item[] | undefined, unsent: Item[]): Item[] {
  const ids = new Set(unsent.length > 0 ? listed?.map(({ id }) => id) : []);
  return unsent.filter(({ id }) => !ids.has(id));
}

/** Undefined, which a list takes as not loaded, only if there is nothing at all to show. */
export const joined = <Item>(...parts: (Item[] | undefined)[]): Item[] | undefined => {
  const items = parts.flatMap((part) => part ?? []);
  return items.length === 0 && parts.includes(undefined) ? undefined : items;
};

export const draftActions: DraftActions = {
  retry: (write) => outbox.retry(write).catch(showError),
  copy: (write) => setStringAsync(textOf(write)).then(() => showSnack(outboxText.copied), showError),
  async discard({ id }) {
    if (await confirm(outboxText.confirmDiscard)) await outbox.discard(id).catch(showError);
  },
};

/**
 * Covers the ways out of an editor that its leave guard does not see. A browser asks before it closes the page. If the
 * course is lost or the sign-in ends, what `unsaved` gives is kept as a draft.
 */
export function useRescue(courseId: string, unsaved: () => Write | false): void {
  useEffect(() => {
    function keep(reason: string): void {
      const write = unsaved();
      if (write) outbox.keep(write, reason).catch(showError);
    }
    return together(
      courseLost.subscribe((lost) => lost === courseId && keep(courseText.lost)),
      sessionStore.subscribe((session) => session === null && keep(outboxText.signInEnded)),
      askBeforeClosing(() => unsaved() !== false),
    );
  });
}

/** The text in a composer, which is still there when the user comes back to it. */
export function useTyped(name: string): [string, (text: string) => void] {
  const key = userKey(useSession().user.id, `typed.${name}`);
  const [typed, setTyped] = useState<Record<string, string>>({});
  useEffect(() => {
    AsyncStorage.getItem(key).then(
      (text) => text && setTyped((now) => ({ [key]: text, ...now })),
      () => {},
    );
  }, [key]);
  function change(text: string): void {
    setTyped({ [key]: text });
    // Sending reports a full device; a keystroke need not.
    (text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key)).catch(() => {});
  }
  return [typed[key] ?? '', change];
}
