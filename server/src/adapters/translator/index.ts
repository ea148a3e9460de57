import type { Logger } from 'pino';
import type { Config } from '../../config';
import { neuralTranslator } from './neural';
import { prefixTranslator } from './prefix';
import { loadRouting } from './routing';
import type { Translator } from './translator';

export type { Translator };
export { defaultModels, describeModels, pullModels } from './upkeep';

export function createTranslator(config: Config, log: Logger): Translator {
  const routing = loadRouting(config.TRANSLATION_ROUTES);
  return config.TRANSLATOR === 'prefix' ? prefixTranslator(routing) : neuralTranslator(config, routing, log);
}
