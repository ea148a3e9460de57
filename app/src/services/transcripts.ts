import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Cue, subtitleRoutes, type Track } from '@vlm/contract/subtitles';
import { call } from '../lib/http';
import { sessionStore } from '../lib/session';
import { readTranscript, removeTranscript, TRANSCRIPT_ROOM, writeTranscript } from '../lib/transcriptFiles';
import { registerUserService } from '../lib/userData';

/** One transcript on the device, named by its track's revision. */
interface Kept {
  revision: string;
  userId: string;
  courseId: string;
  length: number;
}

type Packed = [startMs: number, endMs: number, text: string];

const CATALOGUE = 'vlm.transcripts';
/** Tells at once that a revision is not kept, so that its request need not wait for storage. */
let onDevice = new Set<string>();
let turn: Promise<unknown> = Promise.resolve();

/** Changes what is kept, one change at a time. Where storage fails, the app only loses the offline copy. */
function revise(change: (kept: Kept[]) => Kept[], write?: (kept: Kept[]) => void): Promise<unknown> {
  async function run(): Promise<void> {
    const before = JSON.parse((await AsyncStorage.getItem(CATALOGUE)) ?? '[]') as Kept[];
    const after = change(before);
    onDevice = new Set(after.map(({ revision }) => revision));
    for (const { revision } of before) if (!onDevice.has(revision)) removeTranscript(revision);
    await (after.length > 0
      ? AsyncStorage.setItem(CATALOGUE, JSON.stringify(after))
      : AsyncStorage.removeItem(CATALOGUE));
    write?.(after);
  }
  return (turn = turn.then(run).catch(() => {}));
}

/** Puts `entry` first, and lets those that were opened longest ago make room for it. */
function withLatest(kept: Kept[], entry: Kept): Kept[] {
  if (entry.length > TRANSCRIPT_ROOM || entry.userId !== sessionStore.get()?.user.id) return kept;
  let room = TRANSCRIPT_ROOM;
  return [entry, ...kept.filter(({ revision }) => revision !== entry.revision)].filter(
    ({ length }) => (room -= length) >= 0,
  );
}

async function readKept(revision: string): Promise<{ text: string; cues: Cue[] } | undefined> {
  const text = await readTranscript(revision);
  if (text === null) return undefined;
  const packed = JSON.parse(text) as Packed[];
  return { text, cues: packed.map(([startMs, endMs, text], index) => ({ index, startMs, endMs, text })) };
}

/** A track's cues: from the device if this revision was opened before, otherwise from the server. */
export async function loadCues(
  { id, courseId }: { id: string; courseId: string },
  { lang, revision }: Pick<Track, 'lang' | 'revision'>,
  signal: AbortSignal,
): Promise<Cue[]> {
  const userId = sessionStore.get()?.user.id ?? '';
  const kept = onDevice.has(revision) ? await readKept(revision).catch(() => undefined) : undefined;
  const cues =
    kept?.cues ?? (await call(subtitleRoutes.cues, { params: { id }, query: { lang }, signal })).items;
  const text = kept?.text ?? JSON.stringify(cues.map((cue): Packed => [cue.startMs, cue.endMs, cue.text]));
  const entry = { revision, userId, courseId, length: text.length };
  void revise(
    (all) => withLatest(all, entry),
    (all) => !kept && all.includes(entry) && writeTranscript(revision, text),
  );
  return cues;
}

registerUserService({
  start: async (userId) => void (await revise((kept) => kept.filter((entry) => entry.userId === userId))),
  wipe: async () => void (await revise(() => [])),
  dropCourse: (courseId) => void revise((kept) => kept.filter((entry) => entry.courseId !== courseId)),
});
