import { translationRoutes } from '@vlm/contract/translations';
import type { Rule } from '../support/access';
import { addReadyVideo } from '../support/videos';

const feature = 'translationEnabled';
const subtitles = 'WEBVTT\n\n00:00.000 --> 00:01.000\nGood morning.\n';

async function request({ course, instructor }) {
  const { id } = await addReadyVideo(instructor, course.id, { subtitles });
  return { params: { id }, body: { targetLang: 'es' } };
}

export const rules: Rule[] = [
  { route: translationRoutes.languages, allow: 'user' },
  { route: translationRoutes.request, allow: 'member', feature, call: request },
  {
    route: translationRoutes.job,
    allow: 'member',
    feature,
    async call(world) {
      const call = await request(world);
      await world.student.call(translationRoutes.request, call);
      return { params: { ...call.params, lang: 'es' }, query: { after: 0 } };
    },
  },
];
