import { authRoutes } from '@vlm/contract/auth';
import { courseRoutes } from '@vlm/contract/courses';
import { toCsv } from '@vlm/contract/csv';
import { memberRoutes } from '@vlm/contract/members';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { Refusal } from '../src/errors';
import { readRoster } from '../src/features/members/read-roster';
import { PASSWORD } from './support/client';
import { type TestServer, testServer } from './support/server';

const read = (source: string | Buffer) => readRoster(Buffer.from(source));
const people = (source) =>
  read(source).map((one) => one.problem ?? `${one.displayName} ${one.email} ${one.role}`);

describe('reading', () => {
  const clean =
    'name,email,role\nZoë Müller,zoe@example.edu,student\nJosé Peña,jose@example.edu,instructor\n';
  const expected = ['Zoë Müller zoe@example.edu student', 'José Peña jose@example.edu instructor'];

  test.for(
    Object.entries({
      clean,
      'a byte-order mark and CRLF': `\uFEFF${clean.replaceAll('\n', '\r\n')}`,
      'semicolons under a title': `E-mail list, autumn term;;\n;;\n${clean.replaceAll(',', ';')};;\n`,
      'a separator line': `sep=;\n${clean.replaceAll(',', ';')}`,
      'UTF-16 with tabs': iconv.encode(clean.replaceAll(',', '\t'), 'utf16le', { addBOM: true }),
      'no header': clean.slice(clean.indexOf('\n') + 1),
      'split names and other columns':
        'ID,SURNAME,First name,E-Mail Address,Parent email,Role\n1,Müller,Zoë,ZOE@example.edu,p@example.org,Student\n2,Peña,José, jose@example.edu ,,Teacher',
      mailboxes: 'Zoë Müller <zoe@example.edu>\tstudent\nJosé Peña <jose@example.edu>\tinstructor',
    }),
  )('%s', ([, source]) => expect(people(source)).toEqual(expected));

  test('each bad row is named, by its number in the spreadsheet', () => {
    const rows = read(
      'name,email,role\nA,a.example.edu\n\n"Doe, Jane",jane@example.edu\nB,\nC,c@example.edu,dean\nD,d@example.edu,admin\nDoe, John,john@example.edu,student',
    );
    expect(rows.map(({ row, problem, displayName }) => [row, problem ?? displayName])).toEqual([
      [2, 'That is not a valid e-mail address.'],
      [4, 'Doe, Jane'],
      [5, 'This row has no e-mail address.'],
      [6, '"dean" is not a role. Use student or instructor.'],
      [7, expect.stringContaining('cannot make admins')],
      [8, expect.stringContaining('more cells than the header')],
    ]);
    expect(people('A,a.example.edu\nb@example.edu,c@example.edu')).toEqual([
      'This row has no e-mail address.',
      expect.stringContaining('several addresses'),
    ]);
  });

  test.for([
    ['', 'No e-mail address was found'],
    ['PK\x03\x04\x14\0\0\0\x08\0', 'not a CSV file'],
    ['email,name\na@example.edu,"Open\nb@example.edu,B', 'Row 2 has a quotation mark'],
    ['Home email,Work email\na@example.org,a@example.edu', 'could be the address column'],
    ['a@example.edu\n'.repeat(100_002), 'up to 100,000 rows'],
  ])('an unusable file is refused: %#', ([source, message]) => expect(() => read(source)).toThrow(message));

  test('any names survive any delimiter and column order', () => {
    const name = fc.stringMatching(/^[A-Zé][a-z,;"'|李.-]{0,8}( [A-Z][a-z]{1,5})?$/);
    const fields = fc.shuffledSubarray(['Email', 'Name', 'Notes'], { minLength: 3 });
    fc.assert(
      fc.property(
        fc.array(name, { minLength: 1 }),
        fields,
        fc.constantFrom(',', ';', '\t'),
        (names, fields, delimiter) => {
          const data = names.map((Name, n) => ({ Name, Email: `p${n}@example.edu`, Notes: 'two\nlines' }));
          const entries = read(`\uFEFF${Papa.unparse({ fields, data }, { delimiter })}`);
          expect(entries.map((one) => [one.displayName, one.email, one.problem])).toEqual(
            data.map((one) => [one.Name, one.Email, undefined]),
          );
        },
      ),
      { seed: 1 },
    );
  });

  test('any bytes give rows or a refusal', () => {
    const piece = fc.oneof(
      fc.constantFrom('a@b.cd', 'email', ',', ';', '"', '\n', '<', '>', '\t'),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 20 }), (pieces) => {
        try {
          expect(read(pieces.join('')).length).toBeGreaterThan(0);
        } catch (error) {
          expect(error).toBeInstanceOf(Refusal);
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

test('exported CSV keeps its text, and runs no formula', () => {
  const csv = toCsv([['=1+1', ' @SUM(A1)', '-2', 'Doe, "J"\nx', -2, null]]);
  expect(Papa.parse(csv.trim()).data).toEqual([["'=1+1", "' @SUM(A1)", "'-2", 'Doe, "J"\nx', '-2', '']]);
});

describe('importing', () => {
  let server: TestServer;
  beforeAll(async () => void (server = await testServer()));
  afterAll(() => server.close());

  const send = async (route, text, query = {}) =>
    (await server.admin.call(route, { query, body: Buffer.from(text) })).items;
  const outcomes = (items) => items.map((item) => item.outcome);
  const tables = () =>
    Promise.all(
      (['users', 'enrolments', 'codes'] as const).map((table) =>
        server.ctx.db.selectFrom(table).selectAll().execute(),
      ),
    );

  test('a preview stores nothing, the import does what it said, and a second one changes nothing', async () => {
    const { course, instructor } = await server.admin.addClass();
    const outsider = await server.admin.addPerson('student');
    const text = `email,name\nnew@example.edu,New\nNEW@example.edu,Twice\n${instructor.user.email},Renamed\n${outsider.user.email},\nnonsense,X`;
    const query = { courseId: course.id };
    const planned = ['invite', 'duplicate', 'unchanged', 'enrol', 'invalid'];

    const before = await tables();
    expect(outcomes(await send(memberRoutes.previewRoster, text, query))).toEqual(planned);
    expect(await tables()).toEqual(before);

    const done = await send(memberRoutes.importRoster, text, query);
    expect(outcomes(done)).toEqual(planned);
    expect(done[2]).toMatchObject({ displayName: instructor.user.displayName, role: 'instructor' });
    expect((await outsider.call(courseRoutes.list)).items).toMatchObject([
      { id: course.id, myRole: 'student' },
    ]);

    const after = await tables();
    const again = await send(memberRoutes.importRoster, text, query);
    expect(outcomes(again)).toEqual(['unchanged', 'duplicate', 'unchanged', 'unchanged', 'invalid']);
    expect(await tables()).toEqual(after);

    const reinvited = await send(memberRoutes.importRoster, text, { ...query, reinvite: true });
    expect(reinvited.filter((item) => item.code)).toMatchObject([
      { email: 'new@example.edu', outcome: 'reinvite' },
    ]);
    const session = await server.anonymous.call(authRoutes.redeem, {
      body: { code: reinvited[0].code, password: PASSWORD },
    });
    expect(session.user).toMatchObject({ displayName: 'New', role: 'student' });
  });

  test.for([
    ['win1252', 'François Léger', true],
    ['win1250', 'Małgorzata Wiśniewska', true],
    ['win1251', 'Анна Смирнова', true],
    ['utf16', 'Анна Смирнова', false],
    ['utf8', 'Zoë', false],
  ])('%s is read, with a warning where it had to be guessed', async ([encoding, displayName, guessed]) => {
    const body = iconv.encode(`name,email\n${displayName},someone@example.edu`, encoding);
    const { items, warning } = await server.admin.call(memberRoutes.previewRoster, { body });
    expect(items).toMatchObject([{ displayName }]);
    expect(warning !== undefined).toBe(guessed);
  });

  test('10,000 rows are all invited and enrolled, each with a code of their own', async () => {
    const { course } = await server.admin.addClass();
    const text = Array.from({ length: 10_000 }, (_, n) => `bulk${n}@example.edu`).join('\n');
    const items = await send(memberRoutes.importRoster, text, { courseId: course.id });
    expect(new Set(items.map((item) => item.code)).size).toBe(10_000);
    const enrolled = await server.ctx.db
      .selectFrom('enrolments')
      .select('userId')
      .where('courseId', '=', course.id)
      .execute();
    expect(enrolled).toHaveLength(10_003);
  });
});
