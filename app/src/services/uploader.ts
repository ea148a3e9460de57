import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Cue, subtitleRoutes } from '@vlm/contract/subtitles';
import { type UploadKind, uploadRoutes } from '@vlm/contract/uploads';
import { keepAwake } from '../lib/awake';
import { ApiError, isGone, messageOf, UnreachableError } from '../lib/errors';
import { call } from '../lib/http';
import { newId } from '../lib/ids';
import { createStore, type Unsubscribe } from '../lib/listeners';
import { onlineStore } from '../lib/online';
import { type FileRecord, type PickedFile, reopenFile } from '../lib/pickFiles';
import { refreshTopic } from '../lib/queries';
import { registerUserService, userKey } from '../lib/userData';
import { type Progress, readPicked, transfer } from './transfer';

export interface NewTask<F extends FileRecord = PickedFile> {
  courseId: string;
  kind: UploadKind;
  file: F;
  /** The tracks that are still to be sent. */
  subtitles: { file: F; lang: string }[];
}

export interface UploadTask extends NewTask<FileRecord>, Progress {
  /** Also the id of the video or file that it becomes. */
  id: string;
  /** `needsFiles`: the app restarted, and can no longer read what was picked. */
  state: 'waiting' | 'sending' | 'reconnecting' | 'needsFiles' | 'failed' | 'sent';
  error?: string;
  tracks: { name: string; lang: string; cueCount: number; firstCues: Cue[] }[];
}

const RECONNECT_MS = 3000;

/** The signed-in user's uploads, which are sent one at a time, in order. */
export const uploadStore = createStore<UploadTask[]>([]);

const handles = new Map<string, PickedFile>();
let storageKey: string | undefined;
let running: { id: string; controller: AbortController; ended: Promise<void> } | undefined;
let letSleep: Unsubscribe | undefined;
let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

const filesOf = <F extends FileRecord>(task: NewTask<F>): F[] => [
  task.file,
  ...task.subtitles.map(({ file }) => file),
];
const sameFile = (a: FileRecord, b: FileRecord): boolean =>
  a.name === b.name && a.size === b.size && a.modifiedAt === b.modifiedAt;
const unfinished = (): UploadTask[] => uploadStore.get().filter((task) => task.state !== 'sent');

export const missingFiles = (task: UploadTask): FileRecord[] =>
  filesOf(task).filter(({ uri }) => !handles.has(uri));

function release({ uri }: FileRecord): void {
  handles.get(uri)?.release();
  handles.delete(uri);
}

function setTasks(tasks: UploadTask[]): void {
  uploadStore.set(tasks);
  // Without the record an upload cannot resume after a restart, but it can still finish now.
  if (storageKey) AsyncStorage.setItem(storageKey, JSON.stringify(unfinished())).catch(() => {});
}

function update(id: string, changes: (task: UploadTask) => Partial<UploadTask>): void {
  setTasks(uploadStore.get().map((task) => (task.id === id ? { ...task, ...changes(task) } : task)));
}

async function sendSubtitles({ id, subtitles }: UploadTask, signal: AbortSignal): Promise<void> {
  for (const { file, lang } of subtitles) {
    const body = await readPicked(handles.get(file.uri)!, 0, file.size);
    const track = await call(subtitleRoutes.put, { params: { id, lang }, body, signal }).catch(
      (error: unknown) => {
        // The server has failed the video with the cause. Its bytes still go, so that Retry needs only another file.
        if (!(error instanceof ApiError) || error.status !== 422) throw error;
      },
    );
    update(id, (task) => ({
      subtitles: task.subtitles.slice(1),
      tracks: track ? [...task.tracks, { ...track, lang, name: file.name }] : task.tracks,
    }));
    release(file);
  }
}

async function send(task: UploadTask, signal: AbortSignal): Promise<void> {
  const { id, courseId, kind, file } = task;
  update(id, () => ({ state: 'sending', error: undefined }));
  try {
    await transfer({
      request: { id, courseId, kind, name: file.name, sizeBytes: file.size },
      file: handles.get(file.uri)!,
      signal,
      onOpen: () => sendSubtitles(task, signal),
      onProgress: (progress) => update(id, () => progress),
    });
    update(id, () => ({ state: 'sent' }));
    release(file);
    void refreshTopic(courseId, kind === 'video' ? 'videos' : 'files');
  } catch (error) {
    if (signal.aborted) return;
    if (!(error instanceof UnreachableError))
      return update(id, () => ({ state: 'failed', error: messageOf(error) }));
    update(id, () => ({ state: 'reconnecting' }));
    reconnectTimer = setTimeout(resume, RECONNECT_MS);
  }
}

function sendNext(): void {
  const task = uploadStore.get().find(({ state }) => state === 'waiting' || state === 'reconnecting');
  if (!task || running || reconnectTimer) return;
  const controller = new AbortController();
  const ended = send(task, controller.signal).finally(() => {
    running = undefined;
    sendNext();
  });
  running = { id: task.id, controller, ended };
}

function resume(): void {
  clearTimeout(reconnectTimer);
  reconnectTimer = undefined;
  sendNext();
}

const stateWithFiles = (task: UploadTask): UploadTask['state'] =>
  missingFiles(task).length > 0 ? 'needsFiles' : 'waiting';

/** Gives interrupted uploads the files that they lack, and returns the files that none of them wanted. */
export function supplyFiles(courseId: string, files: PickedFile[]): PickedFile[] {
  const lacking = uploadStore
    .get()
    .filter((task) => task.courseId === courseId && task.state === 'needsFiles');
  const spare = files.filter((file) => {
    const record = lacking.flatMap(missingFiles).find((missing) => sameFile(missing, file));
    if (record) handles.set(record.uri, file);
    return !record;
  });
  for (const { id } of lacking) update(id, (task) => ({ state: stateWithFiles(task) }));
  sendNext();
  return spare;
}

export function startUploads(tasks: NewTask[]): void {
  for (const file of tasks.flatMap(filesOf)) handles.set(file.uri, file);
  const added = tasks.map((task): UploadTask => ({
    ...task,
    id: newId(),
    state: 'waiting',
    sentBytes: 0,
    tracks: [],
  }));
  setTasks([...uploadStore.get(), ...added]);
  sendNext();
}

export function retryUpload(id: string): void {
  update(id, () => ({ state: 'waiting' }));
  resume();
}

/** Takes uploads off this device's list. The server keeps what it has of them. */
export function forgetUploads(which: (task: UploadTask) => boolean): void {
  const forgotten = uploadStore.get().filter(which);
  if (forgotten.some(({ id }) => id === running?.id)) running?.controller.abort();
  forgotten.flatMap(filesOf).forEach(release);
  setTasks(uploadStore.get().filter((task) => !which(task)));
}

/** Stops an upload, and removes what the server has of it. */
export async function cancelUpload(id: string): Promise<void> {
  const ended = running?.id === id && running.ended;
  forgetUploads((task) => task.id === id);
  await ended;
  await call(uploadRoutes.cancel, { params: { id } }).catch((error: unknown) => {
    if (!isGone(error)) throw error;
  });
}

onlineStore.subscribe((online) => online && resume());
uploadStore.subscribe((tasks) => {
  if (tasks.some(({ state }) => ['waiting', 'sending', 'reconnecting'].includes(state)))
    return void (letSleep ??= keepAwake());
  letSleep?.();
  letSleep = undefined;
});

registerUserService({
  async start(userId) {
    const key = (storageKey = userKey(userId, 'uploads'));
    const stored = JSON.parse((await AsyncStorage.getItem(key)) ?? '[]') as UploadTask[];
    // The sign-in may have ended meanwhile.
    if (key !== storageKey) return;
    for (const record of stored.flatMap(filesOf)) {
      const file = reopenFile(record);
      if (file) handles.set(record.uri, file);
    }
    uploadStore.set(stored.map((task) => ({ ...task, state: stateWithFiles(task), bytesPerSec: undefined })));
    resume();
  },
  stop() {
    storageKey = undefined;
    running?.controller.abort();
    clearTimeout(reconnectTimer);
    uploadStore.set([]);
  },
  wipe() {
    for (const file of handles.values()) file.release();
    handles.clear();
  },
  unsent: () => unfinished().length,
  dropCourse: (courseId) => forgetUploads((task) => task.courseId === courseId),
});
