import { messageOf } from './errors';
import { createStore } from './listeners';
import { registerUserService } from './userData';

export interface Snack {
  text: string;
  action?: { label: string; onPress(): void };
  /** When it goes, however many screens it has been shown on. */
  until: number;
}

const SNACK_MS = 6000;

export const snackStore = createStore<Snack | null>(null);

/** Shows a short message at the foot of whichever screen is in front. */
export const showSnack = (text: string, action?: Snack['action']): void =>
  snackStore.set({ text, action, until: Date.now() + SNACK_MS });

export const showError = (error: unknown): void => showSnack(messageOf(error));

export interface Question {
  title: string;
  message?: string;
  /** The label of the button that goes ahead. */
  action: string;
  danger?: boolean;
}

export const questionStore = createStore<(Question & { answer(yes: boolean): void }) | null>(null);

/** Asks in a dialog, and resolves to whether the user went ahead. */
export function confirm(question: Question): Promise<boolean> {
  questionStore.get()?.answer(false);
  return new Promise((resolve) =>
    questionStore.set({
      ...question,
      answer(yes) {
        questionStore.set(null);
        resolve(yes);
      },
    }),
  );
}

// Nothing that one user was asked or offered is left for the next to press.
registerUserService({
  stop() {
    questionStore.get()?.answer(false);
    if (snackStore.get()?.action) snackStore.set(null);
  },
});
