import { readFileSync } from 'node:fs';
import { languageTag } from '@vlm/contract/common';
import { type Quality, quality } from '@vlm/contract/translations';
import { z } from 'zod';
import { fromEnglish, pairedIntoEnglish, repositories, revisions } from './default-routes';

const PIVOT = 'en';

const hop = z.strictObject({
  source: languageTag,
  target: languageTag,
  model: z.string().regex(/^\w[\w.-]*\/\w[\w.-]*$/, 'Name a repository, such as google-t5/t5-small.'),
  revision: z
    .string()
    .regex(/^\w[\w.-]*$/, 'Name a commit, a tag or a branch.')
    .default('main'),
  precision: z.enum(['int8', 'fp32']).default('int8'),
  quality: quality.default('fair'),
  /** Names the target language: `>>deu<<` for Marian, `__de__` for M2M-100. */
  token: z.string().optional(),
  /** Names the source language, for M2M-100. */
  sourceToken: z.string().optional(),
  /** Text that goes before each sentence, for T5. */
  prefix: z.string().optional(),
});

/** One model's part in a translation. */
export type Hop = z.output<typeof hop>;
export type ModelId = Pick<Hop, 'model' | 'revision' | 'precision'>;

/** An operator's file. An entry without a model takes that pair of languages out of the table. */
const overrides = z.array(hop.partial({ model: true }));

export interface Target {
  code: string;
  quality: Quality;
}

export interface Routing {
  hops: Hop[];
  /** The models that take `source` to `target`: one, or two by way of English. */
  route(source: string, target: string): Hop[] | undefined;
  targets(source: string): Target[];
}

const modelNamed = (name: string): ModelId => ({
  model: repositories[name] ?? `Helsinki-NLP/opus-mt-${name}`,
  revision: revisions[name] ?? 'main',
  precision: 'int8',
});

function defaultHops(): Hop[] {
  return Object.entries(fromEnglish).flatMap(([code, [quality, name, token]]): Hop[] => {
    const out = { source: PIVOT, target: code, quality, ...modelNamed(name), token };
    const back = { source: code, target: PIVOT, quality };
    if (name === 'm2m100') {
      return [
        { ...out, sourceToken: '__en__' },
        { ...back, ...modelNamed(name), sourceToken: token, token: '__en__' },
      ];
    }
    return pairedIntoEnglish.includes(code)
      ? [out, { ...back, ...modelNamed(`${code.split('-')[0]}-en`), quality: 'good' }]
      : [out, { ...back, ...modelNamed('big-mul-en'), token: '>>eng<<' }];
  });
}

function readOverrides(path: string): z.output<typeof overrides> {
  try {
    return overrides.parse(JSON.parse(new TextDecoder().decode(readFileSync(path))));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : (cause as Error).message;
    throw new Error(`TRANSLATION_ROUTES: ${path} is not a list of routes.\n${reason}`);
  }
}

/** The table's names for a subtitle track's tag, most exact first: `zh-TW` is `zh-Hant`, and `en-GB` is `en`. */
function spellingsOf(tag: string): string[] {
  const { language, script } = new Intl.Locale(tag).maximize();
  return [tag, `${language}-${script}`, language === 'no' ? 'nb' : language];
}

const weakest = (hops: Hop[]): Quality =>
  quality.options.findLast((band) => hops.some((each) => each.quality === band))!;

export function loadRouting(overridesPath?: string): Routing {
  const table = new Map<string, Hop>();
  for (const entry of [...defaultHops(), ...(overridesPath ? readOverrides(overridesPath) : [])]) {
    const key = `${entry.source}>${entry.target}`;
    if (entry.model) table.set(key, { ...entry, model: entry.model });
    else table.delete(key);
  }
  const hops = [...table.values()];
  const sources = new Set(hops.map((each) => each.source));
  const codes = [...new Set(hops.map((each) => each.target))];
  const known = (tag: string): string | undefined => spellingsOf(tag).find((name) => sources.has(name));

  function between(source: string | undefined, target: string): Hop[] | undefined {
    if (!source || source === target) return undefined;
    const direct = table.get(`${source}>${target}`);
    if (direct) return [direct];
    const first = table.get(`${source}>${PIVOT}`);
    const second = table.get(`${PIVOT}>${target}`);
    return first && second && [first, second];
  }

  return {
    hops,
    route: (source, target) => between(known(source), target),
    targets(tag) {
      const source = known(tag);
      return codes.flatMap((code) => {
        const route = between(source, code);
        return route ? [{ code, quality: weakest(route) }] : [];
      });
    },
  };
}
