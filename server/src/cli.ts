#!/usr/bin/env node
import { readConfig } from './config';
import { setupCode } from './features/auth/service';
import { startServer } from './server';

const server = await startServer(readConfig());
const code = await setupCode(server.ctx);
console.log(
  code ? `Set up your institution: ${server.url}/app/setup?code=${code}` : `Ready: ${server.url}/app/`,
);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
