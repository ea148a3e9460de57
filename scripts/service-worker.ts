import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { build } from 'esbuild';
import { root } from './programs';

/** Writes the service worker into the exported web app, with the list of that export's files. */
export async function writeServiceWorker(web: string, files: string[]): Promise<void> {
  // The names in these folders hold a hash of the content, so a kept copy is never out of date.
  const paths = files
    .map((file) => encodeURI(`/app/${relative(web, file).replaceAll(sep, '/')}`))
    .filter((path) => /^\/app\/(_expo|assets)\//.test(path));
  const version = createHash('sha256')
    .update(readFileSync(join(web, 'index.html')))
    .update(paths.join())
    .digest('hex')
    .slice(0, 16);
  await build({
    entryPoints: [join(root, 'app/service-worker.js')],
    outdir: web,
    define: { SHELL: JSON.stringify({ version, paths }) },
  });
}
