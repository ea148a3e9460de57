import type { Notification } from '@vlm/contract/notifications';

const QUIET_MS = 120_000;

/** Makes a test that passes only the first of the videos or files that one course gets in quick succession. */
export function firstOfBurst(): (notification: Notification) => boolean {
  const lastAt = new Map<string, number>();
  return ({ type, userId, courseId, targetType, createdAt }) => {
    if (type !== 'media') return true;
    const key = [userId, courseId, targetType].join();
    const at = Date.parse(createdAt);
    const before = lastAt.get(key) ?? -Infinity;
    lastAt.set(key, at);
    return at - before >= QUIET_MS;
  };
}
