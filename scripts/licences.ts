// Fails on any shipped package or default model whose licence could cost an institution money or bar commercial use.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { defaultModels } from '../server/src/adapters/translator';
import { root } from './programs';

const satisfies = createRequire(import.meta.url)('spdx-satisfies') as (
  licence: string,
  allowed: string[],
) => boolean;

/** Free of charge for any use. Anything else, and anything unreadable, has to be looked at first. */
const FREE =
  `0BSD Apache-2.0 Beerware BlueOak-1.0.0 BSD-2-Clause BSD-3-Clause CC-BY-4.0 CC0-1.0 ISC MIT MIT-0 MPL-2.0
  OFL-1.1 Python-2.0 Unlicense Zlib`.split(/\s+/);

/** Packages that give their licence in an older field, which the lock file leaves out. */
const DECLARED_ELSEWHERE: Record<string, string> = { 'qrcode-terminal': 'Apache-2.0', requireg: 'MIT' };

/** The families whose licence the routing table knows. It would give any other model that of OPUS-MT. */
const KNOWN_MODELS = /^(Helsinki-NLP\/opus-mt-|facebook\/m2m100_)/;

function isFree(licence: string): boolean {
  try {
    return satisfies(licence, FREE);
  } catch {
    return false;
  }
}

interface Lock {
  packages: Record<string, { license?: string; dev?: boolean; link?: boolean }>;
}

// All that the server and the app depend on, for every platform. Development tools are not shipped.
const lock = JSON.parse(readFileSync(process.argv[2] ?? join(root, 'package-lock.json'), 'utf8')) as Lock;
const packages = Object.entries(lock.packages)
  .filter(([, { dev, link }]) => !dev && !link)
  .map(([path, { license }]) => {
    const name = path.split('node_modules/').at(-1) ?? path;
    return { name, licence: license ?? DECLARED_ELSEWHERE[name] ?? 'no licence' };
  });
const models = defaultModels().map(({ model, licence }) => ({
  name: model,
  licence: KNOWN_MODELS.test(model) ? licence : 'an unread licence',
}));

const refused = [...packages, ...models].filter(({ licence }) => !isFree(licence));
for (const { name, licence } of refused)
  console.error(`${name}: ${licence} is not known to be free for any use.`);
if (refused.length > 0) process.exit(1);
console.log(`${packages.length} packages and ${models.length} models are free of charge for any use.`);
