import { uploadRoutes } from '@vlm/contract/uploads';
import { mediaRoute, videoRoutes } from '@vlm/contract/videos';
import type { Rule } from '../support/access';
import { addReadyVideo } from '../support/videos';

const ready = async ({ course, instructor }) => ({
  params: { id: (await addReadyVideo(instructor, course.id)).id },
});

async function opened({ course, instructor }) {
  const body = { courseId: course.id, kind: 'video', name: 'a.mp4', sizeBytes: 1 };
  return { params: { id: (await instructor.call(uploadRoutes.open, { body })).id } };
}

export const rules: Rule[] = [
  { route: videoRoutes.list, allow: 'member', call: ({ course }) => ({ params: { id: course.id } }) },
  { route: videoRoutes.get, allow: 'member', call: ready },
  { route: videoRoutes.playlists, allow: 'member', call: ready },
  {
    route: videoRoutes.update,
    allow: 'teacher',
    call: async (world) => ({ ...(await ready(world)), body: { title: 'Leaves' } }),
  },
  { route: videoRoutes.remove, allow: 'teacher', call: ready },
  { route: videoRoutes.retry, allow: 'teacher', call: opened },
  {
    route: videoRoutes.saveProgress,
    allow: 'member',
    call: async (world) => ({ ...(await ready(world)), body: { positionSec: 1 } }),
  },
  {
    route: mediaRoute,
    allow: 'link',
    async call(world) {
      const { playbackUrl } = await world.student.call(videoRoutes.get, await ready(world));
      const [, , token, name] = playbackUrl!.split('/');
      return { params: { token, name } };
    },
  },
];
