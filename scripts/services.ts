// Runs the server's tests on a real PostgreSQL, then the tests of several nodes on PostgreSQL and SeaweedFS.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from '../server/test/support/services';
import { ensureFfmpeg, root } from './programs';
import { ensureSeaweed } from './service-programs';

async function vitest(args: string[], env = {}): Promise<boolean> {
  const child = spawn('npx', ['vitest', 'run', ...args], {
    cwd: root,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const [status] = await once(child, 'exit');
  return status === 0;
}

ensureFfmpeg();
ensureSeaweed();
// These tests never crash the database, so it need not wait for the disk.
const postgres = await startPostgres('fsync=off');
const onPostgres = await vitest(['server/test'], { TEST_DATABASE_URL: postgres.url }).finally(
  postgres.remove,
);
const asCluster = await vitest(['--config', 'vitest.cluster.config.ts']);
process.exitCode = onPostgres && asCluster ? 0 : 1;
