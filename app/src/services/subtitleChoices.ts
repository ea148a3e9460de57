import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '../lib/listeners';
import { sessionStore } from '../lib/session';
import type { SubtitleChoices } from '../lib/subtitles';
import { registerUserService, userKey } from '../lib/userData';

const defaults: SubtitleChoices = { visible: true, lang: null, size: 'medium', both: false, recent: [] };

/** They hold for every video, and are kept on the device until the user signs out. */
export const subtitleChoices = createStore(defaults);

export function changeSubtitleChoices(changes: Partial<SubtitleChoices>): void {
  const choices = { ...subtitleChoices.get(), ...changes };
  subtitleChoices.set(choices);
  const userId = sessionStore.get()?.user.id;
  if (userId) AsyncStorage.setItem(userKey(userId, 'subtitles'), JSON.stringify(choices)).catch(() => {});
}

registerUserService({
  async start(userId) {
    subtitleChoices.set(defaults);
    const saved = await AsyncStorage.getItem(userKey(userId, 'subtitles'));
    if (saved) subtitleChoices.set({ ...defaults, ...JSON.parse(saved) });
  },
});
