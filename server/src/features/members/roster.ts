import { setImmediate } from 'node:timers/promises';
import type { RosterQuery, RosterReport, RosterRow } from '@vlm/contract/members';
import { type Context, transact } from '../../context';
import { type Caller, requireAdmin, requireCourse } from '../access';
import { addUsers } from '../auth/service';
import { enrol } from '../courses/service';
import { sendCodes } from './invitations';
import * as queries from './queries';
import { encodingWarning, readRoster, type RosterEntry } from './read-roster';

/** Rows are taken this many at a time, with other requests let in between. */
const BATCH = 500;

type Entry = RosterEntry & { firstRow?: number };

interface Step {
  report: RosterRow;
  userId?: string;
  enrols?: boolean;
}

function stepOf(
  entry: Entry,
  known: queries.MemberRow | undefined,
  caller: Caller,
  query: RosterQuery,
): Step {
  const { row, email, displayName, problem, firstRow } = entry;
  const listed = { row, email, displayName, role: entry.role ?? 'student' };
  if (problem) return { report: { ...listed, outcome: 'invalid', problem } };
  if (firstRow)
    return {
      report: { ...listed, outcome: 'duplicate', problem: `The same address as in row ${firstRow}.` },
    };
  if (!known) return { report: { ...listed, outcome: 'invite' }, enrols: true };
  if (known.institutionId !== caller.institutionId)
    return {
      report: { ...listed, outcome: 'invalid', problem: 'This address belongs to another institution.' },
    };

  // A roster never changes the name or the institution role of someone who has an account.
  const role = query.courseId ? (entry.role ?? known.courseRole ?? 'student') : known.role;
  const enrols = !!query.courseId && role !== known.courseRole;
  const outcome = query.reinvite && !known.passwordHash ? 'reinvite' : enrols ? 'enrol' : 'unchanged';
  return { report: { ...listed, displayName: known.displayName, role, outcome }, userId: known.id, enrols };
}

async function plan(ctx: Context, caller: Caller, entries: Entry[], query: RosterQuery): Promise<Step[]> {
  const emails = entries.map((entry) => entry.email);
  const known = new Map(
    (await queries.membersByEmail(ctx.db, emails, query.courseId)).map((row) => [row.email, row]),
  );
  return entries.map((entry) => stepOf(entry, known.get(entry.email), caller, query));
}

async function inBatches(
  ctx: Context,
  caller: Caller,
  bytes: Buffer,
  { courseId }: RosterQuery,
  work: (entries: Entry[]) => Promise<Step[]>,
): Promise<RosterReport> {
  requireAdmin(caller);
  if (courseId) await requireCourse(ctx, caller, courseId);
  const entries: Entry[] = readRoster(bytes);
  const firstRows = new Map<string, number>();
  for (const entry of entries.filter(({ problem }) => !problem)) {
    entry.firstRow = firstRows.get(entry.email);
    if (!entry.firstRow) firstRows.set(entry.email, entry.row);
  }
  const items: RosterRow[] = [];
  for (let at = 0; at < entries.length; at += BATCH) {
    await setImmediate();
    for (const { report } of await work(entries.slice(at, at + BATCH))) items.push(report);
  }
  return { items, mailed: ctx.mailer.enabled, warning: encodingWarning(bytes) };
}

export const previewRoster = (
  ctx: Context,
  caller: Caller,
  bytes: Buffer,
  query: RosterQuery,
): Promise<RosterReport> =>
  inBatches(ctx, caller, bytes, query, (entries) => plan(ctx, caller, entries, query));

/** Bad rows are reported and left out. Each batch commits whole, so an interrupted import is simply run again. */
export function importRoster(
  ctx: Context,
  caller: Caller,
  bytes: Buffer,
  query: RosterQuery,
  origin: string,
): Promise<RosterReport> {
  async function apply(tx: Context, entries: Entry[]): Promise<Step[]> {
    const steps = await plan(tx, caller, entries, query);
    const fresh = steps.filter(({ report }) => report.outcome === 'invite');
    const added = await addUsers(
      tx,
      caller.institutionId,
      fresh.map(({ report }) => report),
    );
    const ids = new Map(added.map((user) => [user.email, user.id]));
    for (const step of fresh) {
      step.userId = ids.get(step.report.email);
      // Another request added the address since the plan was made.
      if (!step.userId)
        Object.assign(step.report, {
          outcome: 'invalid',
          problem: 'Someone else has just added this address. Import again.',
        });
    }

    const coded = steps.filter(({ report }) => report.outcome === 'invite' || report.outcome === 'reinvite');
    const codes = await sendCodes(
      tx,
      coded.map((step) => step.userId!),
      origin,
    );
    coded.forEach((step, at) => Object.assign(step.report, codes[at]));

    const people = steps.flatMap(({ userId, enrols, report }) =>
      userId && enrols
        ? [{ userId, role: report.role === 'student' ? 'student' : 'instructor' } as const]
        : [],
    );
    if (query.courseId) await enrol(tx, caller, query.courseId, people);
    return steps;
  }
  return inBatches(ctx, caller, bytes, query, (entries) => transact(ctx, (tx) => apply(tx, entries)));
}
