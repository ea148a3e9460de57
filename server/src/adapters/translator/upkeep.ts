import { existsSync } from 'node:fs';
import { access, constants } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { languageTag } from '@vlm/contract/common';
import type { Config } from '../../config';
import { licenceOf } from './default-routes';
import { ModelStore } from './models/store';
import { type Hop, loadRouting } from './routing';

const REPORT_MS = 2000;

const onePerModel = (store: ModelStore, hops: Hop[]): Hop[] => [
  ...new Map(hops.map((hop) => [store.folderOf(hop), hop])).values(),
];

/** Fills `MODELS_DIR` with what translating `source` into each target takes. The target `all` stands for every one. */
export async function pullModels(
  config: Config,
  targets: string[],
  print: (line: string) => void,
  source = 'en',
): Promise<void> {
  const routing = loadRouting(config.TRANSLATION_ROUTES);
  const store = new ModelStore(config);
  const tag = (given: string): string => {
    const { data } = languageTag.safeParse(given);
    if (!data) throw new Error(`${given} is not a language code. Use one such as es or zh-Hans.`);
    return data;
  };
  const codes = targets.includes('all')
    ? routing.targets(tag(source)).map((each) => each.code)
    : targets.map(tag);
  const hops = codes.flatMap((code) => {
    const route = routing.route(tag(source), code);
    if (!route)
      throw new Error(`No model translates ${source} into ${code}. See docs/languages.md for the codes.`);
    return route;
  });
  for (const hop of onePerModel(store, hops)) {
    const preparation = store.prepare(hop);
    while (!(await Promise.race([preparation.folder, setTimeout(REPORT_MS, false, { ref: false })]))) {
      print(`${hop.model}: ${Math.round(100 * preparation.share)}%`);
    }
    print(`${hop.model} is ready in ${await preparation.folder}`);
  }
}

/** Describes the state of translation in a line, without the network. Throws what would stop it from working. */
export async function describeModels(config: Config): Promise<string> {
  const routing = loadRouting(config.TRANSLATION_ROUTES);
  if (config.TRANSLATOR === 'prefix') return 'TRANSLATOR=prefix only puts a language code before each cue';
  const { env } = await import('onnxruntime-node');
  const store = new ModelStore(config);
  const models = onePerModel(store, routing.hops);
  const ready = models.filter((hop) => store.has(hop)).length;
  let folder = config.MODELS_DIR;
  while (!existsSync(folder)) folder = dirname(folder);
  if (ready === 0) await access(folder, constants.W_OK);
  const languages = routing.targets('en').length;
  return `ONNX Runtime ${env.versions.common}, ${languages} languages, ${ready} of ${models.length} models in ${config.MODELS_DIR}`;
}

export const defaultModels = (): { model: string; licence: string }[] =>
  [...new Set(loadRouting().hops.map((hop) => hop.model))].map((model) => ({
    model,
    licence: licenceOf(model),
  }));
