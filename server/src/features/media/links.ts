import { SECOND } from '../../adapters/clock';
import type { Context } from '../../context';
import { notFound, Refusal } from '../../errors';
import type { Caller } from '../access';
import { readSigned, sign } from '../signing';

export interface Link {
  videoId: string;
  signInId: string;
  expiresAt: number;
}

export const linkLifeMs = ({ config }: Context): number => config.MEDIA_LINK_SECONDS * SECOND;

/** The folder of a video's media for this caller. It stays the same for a quarter of its life, so that caches work. */
export function mediaLink(
  ctx: Context,
  caller: Caller,
  videoId: string,
): { path: string; expiresAt: number } {
  const [now, life] = [ctx.clock.now(), linkLifeMs(ctx)];
  const expiresAt = now - (now % (life / 4)) + life;
  return { path: `/media/${sign(ctx, 'media', [videoId, caller.signInId, expiresAt])}`, expiresAt };
}

export function readLink(ctx: Context, token: string): Link {
  const [videoId, signInId, expiresAt] = readSigned(ctx, 'media', token) ?? [];
  if (!videoId || !signInId) throw notFound();
  return { videoId, signInId, expiresAt: Number(expiresAt) };
}

export function requireFresh({ clock }: Context, link: Link): void {
  if (link.expiresAt > clock.now()) return;
  throw new Refusal(403, 'link_expired', 'This link is out of date. Open the video from the course again.');
}
