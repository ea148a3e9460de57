import { videoRoutes } from '@vlm/contract/videos';
import { isTransient } from '../lib/errors';
import { call } from '../lib/http';
import { onlineStore } from '../lib/online';
import { registerUserService } from '../lib/userData';

/** The newest position of each video that the server has not yet confirmed. */
const unsaved = new Map<string, number>();

/** A position that cannot be sent now is sent when the connection is back. */
export async function saveProgress(id: string, positionSec: number): Promise<void> {
  unsaved.set(id, positionSec);
  try {
    await call(videoRoutes.saveProgress, { params: { id }, body: { positionSec }, keepalive: true });
  } catch (error) {
    if (isTransient(error)) return;
  }
  if (unsaved.get(id) === positionSec) unsaved.delete(id);
}

onlineStore.subscribe((online) => {
  if (online) for (const [id, positionSec] of [...unsaved]) void saveProgress(id, positionSec);
});

registerUserService({ stop: () => unsaved.clear() });
