import { gradeRoutes } from '@vlm/contract/grades';
import { attemptRoutes, quizRoutes } from '@vlm/contract/quizzes';
import type { Rule } from '../support/access';
import { addItem, answerQuiz, draftQuiz, publishedQuiz, quizBody, takeQuiz } from '../support/quizzes';

const feature = 'quizzesEnabled';
const inCourse = ({ course }) => ({ params: { id: course.id } });
const draft = async (world) => ({ params: { id: (await draftQuiz(world)).id } });
const published = async (world) => ({ params: { id: (await publishedQuiz(world)).id } });
const item = async (world) => ({ params: { id: (await addItem(world)).id } });

async function shortAnswer(world, take = answerQuiz) {
  const { id, questions } = await take(world.student, await publishedQuiz(world), [[], [], ['Pigment']]);
  return { params: { id, questionId: questions[2].id } };
}

async function otherQuestion({ other }, call) {
  const { questions } = await publishedQuiz(other);
  return { ...call, params: { ...call.params, questionId: questions[2].id } };
}

export const rules: Rule[] = [
  { route: quizRoutes.list, allow: 'member', feature, call: inCourse },
  {
    route: quizRoutes.create,
    allow: 'teacher',
    feature,
    call: (world) => ({ ...inCourse(world), body: quizBody() }),
  },
  { route: quizRoutes.get, allow: 'member', feature, call: published },
  { route: quizRoutes.get, allow: 'teacher', feature, call: draft },
  {
    route: quizRoutes.update,
    allow: 'teacher',
    feature,
    call: async (world) => ({ ...(await published(world)), body: { title: 'Renamed' } }),
  },
  { route: quizRoutes.remove, allow: 'teacher', feature, call: published },
  { route: quizRoutes.publish, allow: 'teacher', feature, call: draft },
  { route: quizRoutes.close, allow: 'teacher', feature, call: published },
  { route: quizRoutes.release, allow: 'teacher', feature, call: published },

  { route: attemptRoutes.start, allow: 'member', feature, call: published },
  { route: attemptRoutes.get, allow: 'member', feature, call: (world) => shortAnswer(world) },
  {
    route: attemptRoutes.save,
    allow: 'owner',
    feature,
    call: async (world) => ({ ...(await shortAnswer(world)), body: { value: ['Light'], revision: 2 } }),
    crossed: otherQuestion,
  },
  { route: attemptRoutes.submit, allow: 'owner', feature, call: (world) => shortAnswer(world) },
  { route: attemptRoutes.list, allow: 'teacher', feature, call: published },
  { route: attemptRoutes.shortAnswers, allow: 'teacher', feature, call: published },
  {
    route: attemptRoutes.mark,
    allow: 'teacher',
    feature,
    call: async (world) => ({ ...(await shortAnswer(world, takeQuiz)), body: { points: 1 } }),
    crossed: otherQuestion,
  },

  { route: gradeRoutes.mine, allow: 'member', call: inCourse },
  { route: gradeRoutes.items, allow: 'teacher', call: inCourse },
  { route: gradeRoutes.roster, allow: 'teacher', call: inCourse },
  {
    route: gradeRoutes.addItem,
    allow: 'teacher',
    call: (world) => ({ ...inCourse(world), body: { title: 'Essay', maxPoints: 10 } }),
  },
  {
    route: gradeRoutes.updateItem,
    allow: 'teacher',
    call: async (world) => ({ ...(await item(world)), body: { posted: true } }),
  },
  { route: gradeRoutes.item, allow: 'teacher', call: item },
  { route: gradeRoutes.removeItem, allow: 'teacher', call: item },
  {
    route: gradeRoutes.enter,
    allow: 'teacher',
    call: async (world) => ({
      params: { id: (await addItem(world)).id, userId: world.student.user.id },
      body: { points: 5 },
    }),
    crossed: ({ other }, call) => ({ ...call, params: { ...call.params, userId: other.student.user.id } }),
  },
];
