import { limits } from '@vlm/contract/limits';
import { findCues, type Haystack, haystackOf, matchesIn, needleOf } from '@vlm/contract/search';
import type { Cue, SearchHit } from '@vlm/contract/subtitles';
import { LRUCache } from 'lru-cache';
import { type Context, perServer } from '../../context';
import { invalid } from '../../errors';
import { type Caller, requireCourse } from '../access';
import { originOf, readText, type SearchedTrack, searchedTracks } from '../subtitles/service';
import { mayContain, type Sieve, sieveOf } from './sieve';

const MB = 2 ** 20;

// Both are keyed by a track's revision, so that no node ever has to be told of a change.
const cachesOf = perServer(({ db }) => ({
  haystacks: new LRUCache<string, Haystack & { sieve: Sieve }>({
    maxSize: 192 * MB,
    sizeCalculation: ({ text, starts, sieve }) => 2 * text.length + starts.byteLength + sieve.length,
    ignoreFetchAbort: true,
    async fetchMethod(revision) {
      const haystack = haystackOf((await readText(db, 'folded', revision))?.split('\n') ?? []);
      return { ...haystack, sieve: sieveOf(haystack.text) };
    },
  }),
  cues: new LRUCache<string, Cue[]>({
    maxSize: 64 * MB,
    sizeCalculation: (cues) => cues.reduce((bytes, { text }) => bytes + 2 * text.length + 80, 1),
    ignoreFetchAbort: true,
    fetchMethod: async (revision) => JSON.parse((await readText(db, 'cues', revision)) ?? '[]') as Cue[],
  }),
}));

async function searchTrack(
  ctx: Context,
  track: SearchedTrack,
  needle: string,
  most: number,
): Promise<SearchHit[]> {
  const caches = cachesOf(ctx);
  const haystack = await caches.haystacks.forceFetch(track.revision);
  const found = mayContain(haystack.sieve, needle) ? findCues(haystack, needle, most) : [];
  if (found.length === 0) return [];
  const cues = await caches.cues.forceFetch(track.revision);
  return found
    .flatMap((index) => cues[index] ?? [])
    .map((cue) => ({ ...track, ...cue, origin: originOf(track), matches: matchesIn(haystack, needle, cue) }));
}

export async function searchCourse(
  ctx: Context,
  caller: Caller,
  courseId: string,
  { q, lang }: { q: string; lang?: string },
): Promise<{ items: SearchHit[]; truncated: boolean }> {
  await requireCourse(ctx, caller, courseId);
  const needle = needleOf(q);
  if (!needle) throw invalid(`Type at least ${limits.searchMin} characters to search.`);

  const byVideo = new Map<string, SearchedTrack[]>();
  for (const track of await searchedTracks(ctx.db, courseId, lang)) {
    const others = byVideo.get(track.videoId) ?? [];
    byVideo.set(track.videoId, track.lang === lang ? [track, ...others] : [...others, track]);
  }

  const items: SearchHit[] = [];
  for (const tracks of byVideo.values()) {
    const hits: SearchHit[] = [];
    for (const track of tracks) {
      // A cue that matches in both languages is shown once, in the one that the student reads.
      const shown = new Set(hits.map((hit) => hit.startMs));
      const found = await searchTrack(ctx, track, needle, limits.searchHits + 1 - items.length);
      hits.push(...found.filter((hit) => !shown.has(hit.startMs)));
    }
    items.push(...hits.sort((a, b) => a.startMs - b.startMs));
    if (items.length > limits.searchHits) break;
  }
  return { items: items.slice(0, limits.searchHits), truncated: items.length > limits.searchHits };
}
