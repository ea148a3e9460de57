import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import manifest from '../package.json';
import { expoEnv, root, run } from './programs';
import { writeServiceWorker } from './service-worker';
import { cutWebFonts } from './web-fonts';

const dist = join(root, 'dist');
const web = join(dist, 'web');

function filesIn(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

/** `cli.js`, and beside it the demo's slides and each `*.process.ts` that the server forks. */
async function buildServer(): Promise<void> {
  const sources = join(root, 'server/src');
  for (const path of filesIn(dist)) if (path.startsWith(join(dist, 'chunk-'))) await rm(path);
  await build({
    entryPoints: [
      join(sources, 'cli.ts'),
      ...filesIn(sources).filter((path) => path.endsWith('.process.ts')),
    ],
    entryNames: '[name]',
    // Without chunks, what is imported on demand, such as the S3 client, would load at every start.
    splitting: true,
    chunkNames: 'chunk-[hash]',
    outdir: dist,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
  await cp(join(sources, 'commands/demo/assets'), join(dist, 'assets'), { recursive: true });
}

async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 11 };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

async function buildWeb(): Promise<void> {
  const inputs = [
    'package-lock.json',
    'contract/src',
    'app/src',
    'app/assets',
    'app/public',
    'app/App.tsx',
    'app/index.ts',
    'app/app.json',
    'app/service-worker.js',
    'app/metro.config.js',
    'app/babel.config.js',
    'scripts/web-fonts.ts',
  ];
  const hash = createHash('sha256');
  for (const path of inputs.flatMap((input) => filesIn(join(root, input))))
    hash.update(path).update(readFileSync(path));
  const wanted = hash.digest('hex');
  const stamp = join(web, '.built-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;

  console.log('Building the web app…');
  await rm(web, { recursive: true, force: true });
  const fonts = join(root, 'app/dist/fonts');
  const sources = filesIn(join(root, 'app/src')).map((path) => readFileSync(path, 'utf8'));
  await cutWebFonts(fonts, sources.join());
  run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', web], {
    cwd: join(root, 'app'),
    env: { ...expoEnv, WEB_FONTS: fonts },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await writeServiceWorker(web, filesIn(web));
  await Promise.all(
    filesIn(web)
      .filter((path) => /\.(js|css)$/.test(path))
      .map(compress),
  );
  writeFileSync(stamp, wanted);
}

await buildServer();
await buildWeb();
