import { existsSync, readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { findProgram, installPackage, root, run } from './programs';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const condaBin = (pkg: string): string => join(root, '.cache', pkg, 'bin');

function installFromConda(pkg: string): void {
  if (!findProgram('micromamba')) {
    console.error(
      `${pkg} is missing. Put it on PATH, or install micromamba, which then fetches it from conda-forge.`,
    );
    process.exit(1);
  }
  console.log(`Installing ${pkg} from conda-forge…`);
  run('micromamba', [
    'create',
    '-y',
    '-q',
    '-p',
    dirname(condaBin(pkg)),
    '--override-channels',
    '-c',
    'conda-forge',
    pkg,
  ]);
}

function findPostgres(): string | undefined {
  const onPath = findProgram('initdb');
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const debian = versions
    .sort((a, b) => Number(b) - Number(a))
    .map((version) => join(DEBIAN_POSTGRES, version, 'bin'));
  return [...(onPath ? [dirname(onPath)] : []), ...debian, condaBin('postgresql')].find((folder) =>
    existsSync(join(folder, 'initdb')),
  );
}

/** The folder of PostgreSQL's programs, installed first if need be. */
export function ensurePostgres(): string {
  if (!findPostgres()) {
    if (process.getuid?.() !== 0 && findProgram('micromamba')) installFromConda('postgresql');
    else installPackage('postgresql');
  }
  const folder = findPostgres();
  if (!folder) throw new Error("PostgreSQL's initdb was not found. Put its folder on PATH.");
  return folder;
}

/** SeaweedFS's program, installed first if need be. */
export function ensureSeaweed(): string {
  const path = findProgram('weed') ?? join(condaBin('seaweedfs'), 'weed');
  if (!existsSync(path)) installFromConda('seaweedfs');
  return path;
}
