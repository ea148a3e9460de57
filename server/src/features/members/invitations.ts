import { MINUTE } from '../../adapters/clock';
import type { Mail } from '../../adapters/mail';
import type { Context } from '../../context';
import { addMailedCode, CODE_DAYS, issueCodes } from '../auth/service';
import * as queries from './queries';

export const MAIL_JOB = 'mail';

const PARALLEL_MAILS = 4;
const RETRY_MS = 5 * MINUTE;

export const linkOf = (origin: string, code: string): string =>
  new URL(`/app/invite?code=${code}`, origin).href;

/** New codes with their links, in the users' order. The mails follow in the background. */
export async function sendCodes(
  ctx: Context,
  userIds: string[],
  origin: string,
): Promise<{ code: string; link: string }[]> {
  const codes = await issueCodes(ctx, userIds, ctx.mailer.enabled ? origin : undefined);
  if (ctx.mailer.enabled) ctx.events.publish({ type: 'work', job: MAIL_JOB });
  return codes.map((code) => ({ code, link: linkOf(origin, code) }));
}

function mailOf(due: queries.DueMail, code: string): Mail {
  const { institutionName, displayName } = due;
  const link = linkOf(due.mailOrigin!, code);
  const [subject, lead] = due.passwordHash
    ? [
        `Reset your password at ${institutionName}`,
        'Your administrator has sent you a link to choose a new password:',
      ]
    : [
        `Your courses at ${institutionName}`,
        `${institutionName} invites you to its video courses. Choose a password:`,
      ];
  return {
    to: due.email!,
    senderName: institutionName,
    senderAddress: `no-reply@${new URL(link).hostname}`,
    subject,
    text: [
      `Hello ${displayName},`,
      lead,
      link,
      `In the phone app, choose "I have an invite code" and paste the link. It works once, within ${CODE_DAYS} days.`,
    ].join('\n\n'),
  };
}

async function deliver(ctx: Context, due: queries.DueMail): Promise<void> {
  const failure = await ctx.mailer.send(mailOf(due, await addMailedCode(ctx, due.hash)));
  const now = ctx.clock.now();
  const state = {
    mailDueAt: failure && failure.kind !== 'refused' ? now + RETRY_MS : null,
    mailError: failure?.reason ?? null,
  };
  if (failure) ctx.log.warn(failure, 'a mail was not delivered');
  if (failure?.kind === 'down') await queries.postponeDueMails(ctx.db, now, state);
  else await queries.saveMailState(ctx.db, due.hash, state);
}

export const hasDueMail = async (ctx: Context): Promise<boolean> =>
  ctx.mailer.enabled && (await queries.dueMails(ctx.db, ctx.clock.now(), 1)).length > 0;

export async function deliverDueMail(ctx: Context, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const batch = await queries.dueMails(ctx.db, ctx.clock.now(), PARALLEL_MAILS);
    if (batch.length === 0) return;
    await Promise.all(batch.map((due) => deliver(ctx, due)));
  }
}
