// onnxruntime-node's install step downloads CUDA libraries, which vlm never loads, and fails the install where it cannot.
// Only an environment variable turns it off, and a package cannot set one for its dependencies. npm runs every
// `preinstall` before any `postinstall`, so this empties that step in time.
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const folders = createRequire(import.meta.url).resolve.paths('onnxruntime-node') ?? [];
const step = folders.map((folder) => join(folder, 'onnxruntime-node/script/install.js')).find(existsSync);
const hasBeenChosen = process.env.ONNXRUNTIME_NODE_INSTALL || process.env.npm_config_onnxruntime_node_install;

if (step && !hasBeenChosen) {
  // Removed first, as it may be a hard link into a package manager's shared store.
  rmSync(step);
  writeFileSync(step, '');
}
