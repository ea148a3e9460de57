import { randomUUID } from 'node:crypto';
import type { Attempt, Question, Quiz } from '@vlm/contract/quizzes';

const quizId = randomUUID();
const at = (ms: number) => new Date(ms).toISOString();

const aQuestion = (type, prompt, options, correct, points): Question => ({
  id: randomUUID(),
  quizId,
  type,
  prompt,
  options,
  correct,
  points,
});

export const questions = [
  aQuestion('single', 'Where does it happen?', ['Nucleus', 'Chloroplasts'], ['Chloroplasts'], 2),
  aQuestion('multi', 'What is made?', ['ATP', 'Starch', 'Oxygen'], ['ATP', 'Oxygen'], 3),
  aQuestion('short', 'Why are leaves green?', [], ['Chlorophyll'], 5),
];

export const aQuiz = (courseId: string, fields: Partial<Quiz> = {}): Quiz => ({
  id: quizId,
  courseId,
  title: 'Photosynthesis',
  timeLimitMin: 10,
  maxAttempts: 1,
  opensAt: at(Date.now() - 3_600_000),
  closesAt: at(Date.now() + 86_400_000),
  state: 'published',
  questionCount: 3,
  maxPoints: 10,
  attemptsUsed: 0,
  runningUntil: null,
  myAttempts: [],
  ...fields,
});

/** What an instructor is told beyond what a student is. */
export const taught = (counts = {}) => ({
  questions,
  counts: { inProgress: 0, submitted: 0, graded: 0, ...counts },
});

/** It runs on a server whose clock is years from this device's. */
export const anAttempt = (courseId: string, fields: Partial<Attempt> = {}): Attempt => ({
  id: randomUUID(),
  quizId,
  courseId,
  userId: randomUUID(),
  quizTitle: 'Photosynthesis',
  number: 1,
  startedAt: '2020-01-01T10:00:00.000Z',
  serverTime: '2020-01-01T10:00:00.000Z',
  deadline: '2020-01-01T10:10:00.000Z',
  submittedAt: null,
  state: 'inProgress',
  score: null,
  maxPoints: 10,
  questions: questions.map(({ correct, ...question }) => question),
  answers: {},
  revisions: {},
  ...fields,
});
