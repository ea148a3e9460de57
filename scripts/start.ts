import { ensureFfmpeg } from './programs';

ensureFfmpeg();
await import('./build');
await import(new URL('../dist/cli.js', import.meta.url).href);
