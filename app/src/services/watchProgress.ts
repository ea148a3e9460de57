import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Video, videoRoutes } from '@vlm/contract/videos';
import { isTransient } from '../lib/errors';
import { call } from '../lib/http';
import { onlineStore } from '../lib/online';
import { registerUserService, userKey } from '../lib/userData';

interface Place {
  positionSec: number;
  /** The last two positions that the server is known to have had, latest first. Any other came from another device. */
  known: number[];
}

type Watched = Pick<Video, 'id' | 'watched'>;

const MOST_PLACES = 200;

/** Where the viewer stopped in each video on this device, oldest first. It outlasts a restart. */
let places = new Map<string, Place>();
let storageKey: string | undefined;

function keep(id: string, place: Place | undefined): void {
  if (!storageKey) return;
  places.delete(id);
  if (place) places.set(id, place);
  // Where storage refuses, the place still holds until the app closes.
  AsyncStorage.setItem(storageKey, JSON.stringify([...places].slice(-MOST_PLACES))).catch(() => undefined);
}

/** Where the viewer stopped, as far as this device knows. A saved copy of the video may be behind. */
export const stoppedAtSec = ({ id, watched }: Watched): number =>
  places.get(id)?.positionSec ?? watched?.positionSec ?? 0;

/** A position that cannot be sent now is sent when the connection is back. */
export async function saveProgress(id: string, positionSec: number): Promise<void> {
  keep(id, { positionSec, known: places.get(id)?.known ?? [] });
  try {
    await call(videoRoutes.saveProgress, { params: { id }, body: { positionSec }, keepalive: true });
    const place = places.get(id);
    keep(id, place && { ...place, known: [...new Set([positionSec, ...place.known])].slice(0, 2) });
  } catch (error) {
    if (!isTransient(error)) keep(id, undefined);
  }
}

/** Given a video fresh from the server: takes the position that another device left, or else sends our own. */
export function settleProgress({ id, watched }: Watched): void {
  const serverSec = watched?.positionSec ?? 0;
  const place = places.get(id);
  if (place?.known.includes(serverSec) && place.positionSec !== serverSec)
    void saveProgress(id, place.positionSec);
  else keep(id, { positionSec: serverSec, known: [serverSec] });
}

function settleUnsent(): void {
  for (const [id, { positionSec, known }] of places) {
    if (positionSec === known[0]) continue;
    call(videoRoutes.get, { params: { id } }).then(
      settleProgress,
      (error: unknown) => isTransient(error) || keep(id, undefined),
    );
  }
}

onlineStore.subscribe((online) => online && settleUnsent());

registerUserService({
  async start(userId) {
    storageKey = userKey(userId, 'progress');
    places = new Map(JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '[]') as [string, Place][]);
    settleUnsent();
  },
  stop() {
    storageKey = undefined;
    places.clear();
  },
});
