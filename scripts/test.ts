import { ensureChromium, ensureFfmpeg, run } from './programs';

ensureFfmpeg();
ensureChromium();
await import('./build');
for (const suite of ['test:server', 'test:app', 'test:browser']) run('npm', ['run', suite]);
