import { subtitleRoutes } from '@vlm/contract/subtitles';
import type { Rule } from '../support/access';
import { addReadyVideo } from '../support/videos';

const subtitles = 'WEBVTT\n\n00:00.000 --> 00:01.000\nHello\n';
const track = async ({ course, instructor }) => ({
  params: { id: (await addReadyVideo(instructor, course.id, { subtitles })).id, lang: 'en' },
});

export const rules: Rule[] = [
  {
    route: subtitleRoutes.put,
    allow: 'teacher',
    call: async (world) => ({ ...(await track(world)), body: Buffer.from(subtitles) }),
  },
  { route: subtitleRoutes.remove, allow: 'teacher', call: track },
  { route: subtitleRoutes.download, allow: 'member', call: track },
  { route: subtitleRoutes.cues, allow: 'member', call: track },
  {
    route: subtitleRoutes.search,
    allow: 'member',
    call: ({ course }) => ({ params: { id: course.id }, query: { q: 'hello' } }),
  },
];
