import { fileRoutes } from '@vlm/contract/files';
import { uploadRoutes } from '@vlm/contract/uploads';
import type { Rule } from '../support/access';

const feature = 'filesEnabled';
const bytes = Buffer.from('reading list');
const newUpload = (course, kind, sizeBytes = bytes.length) => ({
  courseId: course.id,
  kind,
  name: 'a.txt',
  sizeBytes,
});

async function opened({ course, instructor }, sizeBytes?) {
  const { id } = await instructor.call(uploadRoutes.open, { body: newUpload(course, 'file', sizeBytes) });
  return { params: { id } };
}

const stored = async ({ course, instructor }) => ({
  params: { id: await instructor.upload(course.id, 'file', 'a.txt', bytes) },
});

export const rules: Rule[] = [
  {
    route: uploadRoutes.open,
    allow: 'teacher',
    call: ({ course }) => ({ body: newUpload(course, 'video') }),
  },
  {
    route: uploadRoutes.open,
    allow: 'teacher',
    feature,
    call: ({ course }) => ({ body: newUpload(course, 'file') }),
  },
  { route: uploadRoutes.get, allow: 'teacher', feature, call: (world) => opened(world) },
  {
    route: uploadRoutes.chunk,
    allow: 'teacher',
    feature,
    call: async (world) => ({ ...(await opened(world)), query: { offset: 0 }, body: bytes }),
  },
  { route: uploadRoutes.complete, allow: 'teacher', feature, call: (world) => opened(world, 0) },
  { route: uploadRoutes.cancel, allow: 'teacher', feature, call: (world) => opened(world) },
  { route: fileRoutes.list, allow: 'member', feature, call: ({ course }) => ({ params: { id: course.id } }) },
  { route: fileRoutes.get, allow: 'member', feature, call: stored },
  { route: fileRoutes.remove, allow: 'teacher', feature, call: stored },
  {
    route: { method: 'GET', path: '/downloads/:token', summary: '' },
    allow: 'link',
    feature,
    async call(world) {
      const { downloadUrl } = await world.student.call(fileRoutes.get, await stored(world));
      return { params: { token: downloadUrl.split('/').at(-1)! } };
    },
  },
];
