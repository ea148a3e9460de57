import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const sources = join(__dirname, '../src');

test('every user service is registered without the help of a screen', () => {
  const registrations = readdirSync(sources, { recursive: true, encoding: 'utf8' }).filter(
    (path) =>
      /(?<!\.web)\.tsx?$/.test(path) &&
      /^registerUserService\(/m.test(readFileSync(join(sources, path), 'utf8')),
  );
  const registerUserService = jest.fn();
  jest.doMock('../src/lib/userData', () => ({
    ...jest.requireActual('../src/lib/userData'),
    registerUserService,
  }));
  require('../src/contexts/session');
  expect(registerUserService).toHaveBeenCalledTimes(registrations.length);
});
