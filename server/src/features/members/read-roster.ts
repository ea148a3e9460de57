import { isUtf8 } from 'node:buffer';
import { displayName } from '@vlm/contract/auth';
import { email } from '@vlm/contract/common';
import type { CourseRole } from '@vlm/contract/courses';
import { fold } from '@vlm/contract/fold';
import { limits } from '@vlm/contract/limits';
import Papa from 'papaparse';
import { decodeText } from '../../decode';
import { tooLarge, unusableFile } from '../../errors';

export interface RosterEntry {
  row: number;
  email: string;
  displayName: string;
  /** Undefined where the roster names none. */
  role?: CourseRole;
  problem?: string;
}

/** The cells of one row, by what they mean. */
interface Cells {
  address: string;
  name: string;
  role: string;
  problem?: string;
}

const roleWords = new Map<string, CourseRole | 'admin'>([
  ...['student', 'learner', 'pupil', 'participant'].map((word) => [word, 'student'] as const),
  ...['instructor', 'teacher', 'editingteacher', 'lecturer', 'professor'].map(
    (word) => [word, 'instructor'] as const,
  ),
  ...['admin', 'administrator'].map((word) => [word, 'admin'] as const),
]);

/** Column headings, folded and without spaces. Earlier patterns win. */
const headings = {
  address: [/^(e?mail(add?ress?e?)?|courriel|correo(electronico)?)$/, /email/],
  name: [/^(full|display|student)name$/, /^(name|student|nom|nombre)$/],
  given: [/^(firstname|givennames?|forename|first|prenom|vorname)$/],
  family: [/^(lastname|familyname|surname|last|nachname|apellidos?)$/],
  role: [/^((course|user)?role|rolle|rol)$/],
};

const keyOf = (text: string): string => fold(text.slice(0, 100)).replace(/[^a-z]/g, '');

const tidy = (cell: string): string =>
  cell
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');

/** An address alone, or as a mail program copies it: `Name <address>`. */
function splitMailbox(cell: string): { name: string; address: string } {
  const open = cell.endsWith('>') ? cell.lastIndexOf('<') : -1;
  if (open < 0) return { name: '', address: cell.replace(/^mailto:/i, '') };
  return { name: cell.slice(0, open).replaceAll('"', '').trim(), address: cell.slice(open + 1, -1) };
}

const isAddress = (cell: string): boolean =>
  cell.includes('@') && cell.length < 500 && email.safeParse(splitMailbox(tidy(cell)).address).success;

/** The one that most often sets an address apart from other cells. A title row misleads Papa's own guess. */
function delimiterOf(text: string): string {
  const start = text.slice(0, 50_000);
  const score = (delimiter: string): number =>
    Papa.parse<string[]>(start, { delimiter }).data.filter((row) => row.length > 1 && row.some(isAddress))
      .length;
  return [',', ';', '\t', '|'].reduce((best, next) => (score(next) > score(best) ? next : best));
}

function readTable(bytes: Buffer): string[][] {
  const decoded = bytes.length === 0 ? '' : decodeText(bytes);
  if (decoded === undefined || decoded.includes('\0'))
    throw unusableFile(
      'That is not a CSV file. In your spreadsheet, save the roster as CSV, or copy and paste its rows.',
    );
  const text = decoded.replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text),
    newline: '\n',
    fastMode: false,
    preview: limits.rosterRows + 2,
  });
  if (data.length > limits.rosterRows + 1)
    throw tooLarge(
      `One import takes up to ${limits.rosterRows.toLocaleString('en')} rows. Split the roster.`,
    );
  // Past a stray quote the rows run together, and people would go missing.
  if (errors[0])
    throw unusableFile(
      `Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is misplaced or never closed.`,
    );
  return data.map((row) => row.map(tidy));
}

function columnsOf(header: string[], patterns: RegExp[]): number[] {
  const keys = header.map(keyOf);
  const pattern = patterns.find((one) => keys.some((key) => one.test(key)));
  return keys.flatMap((key, at) => (pattern?.test(key) ? [at] : []));
}

function byHeader(header: string[]): (row: string[]) => Cells {
  const addresses = columnsOf(header, headings.address);
  if (addresses.length > 1) {
    const names = addresses.slice(0, 2).map((at) => `"${header[at]!.slice(0, 50)}"`);
    throw unusableFile(
      `Both ${names.join(' and ')} could be the address column. Head only the right one "Email".`,
    );
  }
  const [name, given, family, role] = [headings.name, headings.given, headings.family, headings.role].map(
    (patterns) => columnsOf(header, patterns)[0] ?? -1,
  ) as [number, number, number, number];
  // Beside a column of given names, "Name" holds the family name.
  const nameColumns = given >= 0 ? [given, family >= 0 ? family : name] : [name, family];
  return (row) => ({
    address: row[addresses[0]!] ?? '',
    name: tidy(nameColumns.map((at) => row[at] ?? '').join(' ')),
    role: row[role] ?? '',
    problem: row.slice(header.length).some(Boolean)
      ? 'This row has more cells than the header. Put quotation marks around a name with a comma.'
      : undefined,
  });
}

/** Without a header, a cell is known by what it holds. One with a digit is an id, and no part of the name. */
function byContent(row: string[]): Cells {
  const addresses = row.filter((cell) => cell.includes('@'));
  const role = row.findLast((cell) => !/[@\d]/.test(cell) && roleWords.has(keyOf(cell))) ?? '';
  return {
    address: addresses[0] ?? '',
    name: tidy(row.filter((cell) => cell !== role && !/[@\d]/.test(cell)).join(' ')),
    role,
    problem: addresses.length > 1 ? 'This row has several addresses. Put one person on each row.' : undefined,
  };
}

function toEntry(cells: Cells, row: number): RosterEntry {
  const mailbox = splitMailbox(cells.address);
  const address = email.safeParse(mailbox.address);
  const name = cells.name || mailbox.name || (address.data?.split('@')[0] ?? '').slice(0, limits.personName);
  const role = roleWords.get(keyOf(cells.role));
  const problem =
    cells.problem ??
    (!mailbox.address ? 'This row has no e-mail address.' : undefined) ??
    (address.error && 'That is not a valid e-mail address.') ??
    displayName.safeParse(name).error?.issues[0]?.message ??
    (role === 'admin' ? 'A roster cannot make admins. Invite them one by one.' : undefined) ??
    (cells.role && !role
      ? `"${cells.role.slice(0, 50)}" is not a role. Use student or instructor.`
      : undefined);
  return {
    row,
    email: address.data ?? mailbox.address.slice(0, 254),
    displayName: name.slice(0, 2 * limits.personName),
    role: role === 'admin' ? undefined : role,
    problem,
  };
}

/** A few names are too little text to tell the old encodings apart for certain. */
export const encodingWarning = (bytes: Buffer): string | undefined =>
  isUtf8(bytes) || /^(fffe|feff)/.test(bytes.toString('hex', 0, 2))
    ? undefined
    : 'This file is not in Unicode, so its accented letters had to be guessed. If a name looks wrong, save it as "CSV UTF-8", or paste its rows.';

/** The people in a CSV file or in pasted rows. Only blank rows, the header and what is above it go unreported. */
export function readRoster(bytes: Buffer): RosterEntry[] {
  const table = readTable(bytes);
  const firstAddress = table.findIndex((row) => row.some(isAddress));
  if (firstAddress < 0)
    throw unusableFile(
      'No e-mail address was found. Put one person on each row, and commas between the columns.',
    );
  // A title may speak of e-mail too, but has fewer cells than the header beneath it.
  const weights = table.slice(0, Math.min(firstAddress, 100)).map((row) => {
    const known = Object.values(headings).filter((patterns) => columnsOf(row, patterns).length > 0).length;
    const alone = row.filter(Boolean).length === 1 && table[firstAddress]!.filter(Boolean).length > 1;
    return alone || row.some((cell) => cell.includes('@')) || !columnsOf(row, headings.address).length
      ? 0
      : known;
  });
  const headerAt = weights.indexOf(Math.max(1, ...weights));
  const header = table[headerAt];
  const read = header ? byHeader(header) : byContent;
  return table.flatMap((row, at) =>
    at <= headerAt || !row.some(Boolean) || row.join() === header?.join() ? [] : [toEntry(read(row), at + 1)],
  );
}
