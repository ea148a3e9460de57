// Exports the iOS and Android bundles and generates the native projects. Neither step needs a vendor's SDK.
import { cpSync, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expoEnv, root, run } from './programs';

const out = join(root, '.cache/phone');
rmSync(out, { recursive: true, force: true });

// Hermes's compiler ships for Linux on x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platforms = ['--platform', 'ios', '--platform', 'android'];
run('npx', ['expo', 'export', ...platforms, ...bytecode, '--output-dir', join(out, 'bundles')], {
  cwd: join(root, 'app'),
  env: expoEnv,
});

// On a copy, as prebuild rewrites package.json.
const copy = join(out, 'app');
mkdirSync(copy);
for (const name of ['app.json', 'package.json', 'index.ts', 'assets']) {
  cpSync(join(root, 'app', name), join(copy, name), { recursive: true });
}
run('npx', ['expo', 'prebuild', '--no-install'], { cwd: copy, env: { ...expoEnv, CI: '1' } });
