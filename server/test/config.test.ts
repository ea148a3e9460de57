import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readConfig, settings } from '../src/config';

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PORT: '70000' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PUBLIC_URL: 'learn.example.edu' }, 'PUBLIC_URL must be an address such as https://learn.example.edu.'],
  [{ PUBLIC_URL: 'https://example.edu/learn' }, /^PUBLIC_URL must have no path/],
  [{ TRUST_PROXY: '0.0.0.0/0' }, /^TRUST_PROXY must not be every address/],
  [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY must list addresses/],
  [
    { S3_BUCKET: 'media', S3_ACCESS_KEY_ID: 'key' },
    'S3_SECRET_ACCESS_KEY is required when S3_BUCKET is set.',
  ],
  [{ S3_ENDPOINT: 'http://127.0.0.1:9' }, /^S3_BUCKET is required when S3_ENDPOINT is set/],
  [
    { TRANSLATOR: 'cloud', LOG_LEVEL: 'loud' },
    /^TRANSLATOR must be one of neural, prefix.\nLOG_LEVEL must be/,
  ],
])('%j is refused by name', (env, message) => {
  expect(() => readConfig(env)).toThrow(message);
});

test('an error does not repeat a value, which may hold a password', () => {
  expect(() => readConfig({ DATABASE_URL: 'mysql://vlm:hunter2@db/vlm' })).toThrow(
    /^DATABASE_URL must be an address such as postgres:\/\/user:password@host\/database\.$/,
  );
});

test('a blank setting is unset, and a public address loses its last slash', () => {
  const env = {
    PORT: ' ',
    S3_BUCKET: '',
    PUBLIC_URL: 'https://learn.example.edu/',
    TRUST_PROXY: '10.0.0.0/8, ::1',
  };
  expect(readConfig(env)).toMatchObject({
    PORT: 4000,
    HOST: '127.0.0.1',
    PUBLIC_URL: 'https://learn.example.edu',
  });
});

test('the manual and the help describe every setting', () => {
  const page = readFileSync(new URL('../../docs/settings.md', import.meta.url), 'utf8');
  const undescribed = Object.entries(settings.shape).filter(
    ([name, schema]) => !schema.description || !page.includes(`\`${name}\``),
  );
  expect(undescribed.map(([name]) => name)).toEqual([]);
});
