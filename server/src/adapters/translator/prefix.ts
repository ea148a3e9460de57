import type { Routing } from './routing';
import type { Translator } from './translator';

/** A stand-in for tests, which puts `[es] ` before each cue. */
export const prefixTranslator = (routing: Routing): Translator => ({
  engine: 'prefix',
  routing,
  async *translate({ cues, finished, target }) {
    yield cues
      .filter((cue) => !finished.has(cue.index))
      .map((cue) => ({ ...cue, text: `[${target}] ${cue.text}` }));
  },
  close: async () => {},
});
