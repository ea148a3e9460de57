import { pullModels } from '../adapters/translator';
import type { Config } from '../config';

const reasonsOf = (error: unknown): string[] =>
  error instanceof Error
    ? [error.message || String((error as NodeJS.ErrnoException).code), ...reasonsOf(error.cause)]
    : [];

/** Downloads models. A failure says what lay beneath it, such as the hub's answer or a full disk. */
export async function pull(
  config: Config,
  languages: string[],
  from: string,
  say: (line: string) => void,
): Promise<void> {
  await pullModels(config, languages, say, from).catch((error: Error) => {
    if (!error.cause) throw error;
    const advice = 'Check MODELS_URL and MODELS_DIR, then run this again. What has arrived is kept.';
    throw new Error(`${reasonsOf(error).join(': ')}\n${advice}`);
  });
}
