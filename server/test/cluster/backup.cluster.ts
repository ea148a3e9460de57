import { afterAll, onTestFinished, test } from 'vitest';
import { expectRoundTrip } from '../support/backup';
import { testServer } from '../support/server';
import { startPostgres, startSeaweed } from '../support/services';

const [postgres, seaweed] = await Promise.all([startPostgres(), startSeaweed()]);
afterAll(() => Promise.all([postgres.remove(), seaweed.remove()]));

const shared = async () => ({ ...(await postgres.newDatabase()), ...(await seaweed.newBucket()) });

test('a backup of SQLite and disk restores into PostgreSQL and S3', async () => {
  const source = await testServer();
  onTestFinished(source.close);
  await expectRoundTrip(source, await shared());
});

test('a backup of PostgreSQL and S3 restores into SQLite and disk', async () => {
  const source = await testServer({ env: await shared() });
  onTestFinished(source.close);
  await expectRoundTrip(source);
});
