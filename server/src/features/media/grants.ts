import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../adapters/clock';
import type { LiveEvent } from '../../adapters/events/events';
import { type Context, perServer } from '../../context';
import { callerOf } from '../auth/service';
import { renditionsOf, requireVideo } from '../videos/service';
import { type Link, readLink, requireFresh } from './links';
import type { Rendition } from './playlists';

/** What one link opens. */
export interface Grant extends Link {
  userId: string;
  courseId: string;
  posterKey: string | null;
  renditions: Rendition[];
}

/** The test for the grants that an event may have made wrong. */
function outdatedBy(event: LiveEvent): ((grant: Grant) => boolean) | undefined {
  if (event.type === 'missed') return () => true;
  if (event.type === 'account') return ({ userId }) => userId === event.userId;
  if (event.type === 'access')
    return ({ courseId, userId }) => courseId === event.courseId && userId === (event.userId ?? userId);
  if (event.type === 'changed' && event.topic === 'videos')
    return ({ courseId }) => courseId === event.courseId;
  return undefined;
}

const cacheOf = perServer(({ events }) => {
  const cache = { grants: new LRUCache<string, Grant>({ max: 10_000, ttl: 5 * MINUTE }), changes: 0 };
  events.subscribe((event) => {
    const isOutdated = outdatedBy(event);
    if (!isOutdated) return;
    cache.changes++;
    for (const [token, grant] of [...cache.grants]) if (isOutdated(grant)) cache.grants.delete(token);
  });
  return cache;
});

/** A link opens a video for as long as the person who was given it may watch. `anew` does without the cache. */
export async function requireGrant(ctx: Context, token: string, anew = false): Promise<Grant> {
  const cache = cacheOf(ctx);
  const cached = anew ? undefined : cache.grants.get(token);
  const link = cached ?? readLink(ctx, token);
  requireFresh(ctx, link);
  if (cached) return cached;

  const { changes } = cache;
  const caller = await callerOf(ctx, link.signInId);
  const { courseId, posterKey } = (await requireVideo(ctx, caller, link.videoId)).row;
  const renditions = await renditionsOf(ctx, link.videoId);
  const grant = { ...link, userId: caller.id, courseId, posterKey, renditions };
  // An event that came during those reads could not remove what was not yet cached.
  if (cache.changes === changes) cache.grants.set(token, grant);
  return grant;
}
