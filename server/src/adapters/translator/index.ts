import type { Logger } from 'pino';
import type { Config } from '../../config';

export interface Translator {
  close(): Promise<void>;
}

export const createTranslator = (_config: Config, _log: Logger): Translator => ({ close: async () => {} });
