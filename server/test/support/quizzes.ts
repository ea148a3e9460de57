import { gradeRoutes } from '@vlm/contract/grades';
import { attemptRoutes, type QuestionFields, type QuizFields, quizRoutes } from '@vlm/contract/quizzes';
import type { Client } from './client';

export const single: QuestionFields = {
  type: 'single',
  prompt: 'Where does photosynthesis take place?',
  options: ['Mitochondria', 'Chloroplasts', 'Nucleus'],
  correct: ['Chloroplasts'],
  points: 2,
};

export const multi: QuestionFields = {
  type: 'multi',
  prompt: 'What do the light reactions produce?',
  options: ['ATP', 'Glucose', 'Oxygen', 'Starch'],
  correct: ['ATP', 'Oxygen'],
  points: 3,
};

export const short: QuestionFields = {
  type: 'short',
  prompt: 'Why are leaves green?',
  options: [],
  correct: ['Chlorophyll reflects green light.'],
  points: 5,
};

/** A quiz of 10 points that is open at `now`. */
export const quizBody = (fields: Partial<QuizFields> = {}, now = Date.now()): QuizFields => ({
  title: 'Photosynthesis',
  timeLimitMin: 10,
  maxAttempts: 1,
  opensAt: new Date(now - 3_600_000).toISOString(),
  closesAt: new Date(now + 7 * 86_400_000).toISOString(),
  questions: [single, multi, short],
  ...fields,
});

export const draftQuiz = ({ course, instructor }, fields?: Partial<QuizFields>, now?: number) =>
  (instructor as Client).call(quizRoutes.create, { params: course, body: quizBody(fields, now) });

export const publishedQuiz = async (room, fields?: Partial<QuizFields>, now?: number) =>
  (room.instructor as Client).call(quizRoutes.publish, { params: await draftQuiz(room, fields, now) });

/** Starts an attempt, and answers its questions in order. */
export async function answerQuiz(student: Client, quiz: { id: string }, values: string[][]) {
  const attempt = await student.call(attemptRoutes.start, { params: quiz });
  for (const [at, value] of values.entries()) {
    const params = { id: attempt.id, questionId: attempt.questions[at].id };
    await student.call(attemptRoutes.save, { params, body: { value, revision: 1 } });
  }
  return attempt;
}

export const takeQuiz = async (student: Client, quiz: { id: string }, values: string[][]) =>
  student.call(attemptRoutes.submit, { params: await answerQuiz(student, quiz, values) });

export const addItem = ({ course, instructor }, title = 'Lab report', maxPoints = 20) =>
  (instructor as Client).call(gradeRoutes.addItem, { params: course, body: { title, maxPoints } });
