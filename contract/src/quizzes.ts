import { z } from 'zod';
import { id, pageOf, pageQuery, text, timestamp } from './common';
import { limits } from './limits';
import { MOST_POINTS, points, sumPoints } from './points';
import { defineRoutes } from './route';

export const quizLimits = {
  questions: 200,
  options: 20,
  prompt: 5000,
  option: 500,
  answer: 10_000,
  minutes: 10_080,
  attempts: 100,
} as const;

export const questionType = z.enum(['single', 'multi', 'short'], 'Choose a question type.');
export type QuestionType = z.output<typeof questionType>;

const atMost = (count: number): string => `A question can have at most ${count} options.`;

const questionFields = z.object({
  type: questionType,
  prompt: text('Question text', quizLimits.prompt),
  options: z
    .array(text('Option text', quizLimits.option))
    .max(quizLimits.options, atMost(quizLimits.options))
    .default([]),
  /** The texts of the correct options. A short answer may have model answers here, to guide its marking. */
  correct: z
    .array(text('Correct answer', quizLimits.answer))
    .max(quizLimits.options, atMost(quizLimits.options))
    .default([]),
  points: points('Points', { positive: true }),
});
export type QuestionFields = z.output<typeof questionFields>;

type Fault = [path: (string | number)[], message: string];

function faultsOf({ type, options, correct }: QuestionFields): Fault[] {
  if (type === 'short')
    return options.length > 0 ? [[['options'], 'is a short answer, so has no options']] : [];
  if (options.length < 2) return [[['options'], 'needs at least two options']];
  const shown = options.map((option) => option.normalize());
  const faults = shown.flatMap((option, at): Fault[] =>
    option !== '' && shown.indexOf(option) < at ? [[['options', at], 'has the same option twice']] : [],
  );
  if (correct.length === 0) faults.push([['correct'], 'has no correct option']);
  else if (!correct.every((answer) => options.includes(answer)))
    faults.push([['correct'], 'has a correct answer that is not one of its options']);
  else if (type === 'single' && new Set(correct).size > 1)
    faults.push([['correct'], 'is single choice, so only one option can be correct']);
  return faults;
}

function whole(label: string, most: number): z.ZodInt {
  const message = `${label} must be a whole number from 1 to ${most.toLocaleString('en')}.`;
  return z.int(message).min(1, message).max(most, message);
}

const moment = timestamp.refine(
  (value) => !(Date.parse(value) < 0 || Date.parse(value) >= Date.UTC(3000, 0)),
  'Enter a year from 1970 to 2999.',
);

const quizParts = z.object({
  title: text('Title', limits.title),
  timeLimitMin: whole('Time limit', quizLimits.minutes),
  maxAttempts: whole('Attempts', quizLimits.attempts),
  opensAt: moment,
  closesAt: moment,
  questions: z
    .array(questionFields, 'A quiz needs at least one question.')
    .min(1, 'A quiz needs at least one question.')
    .max(quizLimits.questions, `A quiz can have at most ${quizLimits.questions} questions.`),
});

/** A quiz that can be taken. The editor and the server both check with this. */
export const quizFields = quizParts.superRefine(({ opensAt, closesAt, questions }, check) => {
  const refuse = (...[path, message]: Fault): void => check.addIssue({ code: 'custom', path, message });
  if (Date.parse(closesAt) <= Date.parse(opensAt))
    refuse(['closesAt'], 'The quiz must close after it opens.');
  questions.forEach((question, at) => {
    for (const [path, fault] of faultsOf(question))
      refuse(['questions', at, ...path], `Question ${at + 1} ${fault}.`);
  });
  if (sumPoints(questions.map((question) => question.points)) > MOST_POINTS)
    refuse(
      ['questions', questions.length - 1, 'points'],
      `A quiz can be worth at most ${MOST_POINTS} points in all.`,
    );
});
export type QuizFields = z.output<typeof quizFields>;

export const question = z.object({
  id,
  quizId: id,
  type: questionType,
  prompt: z.string(),
  options: z.array(z.string()),
  /** Absent for a student until the quiz is released. */
  correct: z.array(z.string()).optional(),
  points: z.number(),
});
export type Question = z.output<typeof question>;

export const attemptSummary = z.object({
  id,
  quizId: id,
  userId: id,
  /** 1 for a student's first attempt at the quiz. */
  number: z.int(),
  startedAt: timestamp,
  deadline: timestamp,
  submittedAt: timestamp.nullable(),
  /** A student is told `graded`, and the score, only after release. */
  state: z.enum(['inProgress', 'submitted', 'graded']),
  score: z.number().nullable(),
});
export type AttemptSummary = z.output<typeof attemptSummary>;

export const attempt = attemptSummary.extend({
  courseId: id,
  quizTitle: z.string(),
  maxPoints: z.number(),
  /** The server's clock as it answered, to count down from. */
  serverTime: timestamp,
  questions: z.array(question),
  /** These three are keyed by question id. */
  answers: z.record(z.string(), z.array(z.string())),
  revisions: z.record(z.string(), z.int()),
  /** The points earned, null while a short answer waits. Absent for a student until release. */
  marks: z.record(z.string(), z.number().nullable()).optional(),
});
export type Attempt = z.output<typeof attempt>;

export const listedQuiz = z.object({
  id,
  courseId: id,
  title: z.string(),
  timeLimitMin: z.int(),
  maxAttempts: z.int(),
  opensAt: timestamp,
  closesAt: timestamp,
  /** A published quiz reads `closed` from `closesAt` on. */
  state: z.enum(['draft', 'published', 'closed', 'released']),
  questionCount: z.int(),
  maxPoints: z.number(),
  attemptsUsed: z.int(),
  /** The deadline of the caller's running attempt. */
  runningUntil: timestamp.nullable(),
});
export type ListedQuiz = z.output<typeof listedQuiz>;

/** `questions` and `counts` are for instructors only. */
export const quiz = listedQuiz.extend({
  myAttempts: z.array(attemptSummary),
  questions: z.array(question).optional(),
  counts: z.object({ inProgress: z.int(), submitted: z.int(), graded: z.int() }).optional(),
});
export type Quiz = z.output<typeof quiz>;

export const answer = z.object({
  /** The chosen options' texts, or a short answer as the only item. */
  value: z
    .array(
      z
        .string()
        .max(quizLimits.answer, `An answer can have at most ${quizLimits.answer} characters.`)
        .refine((value) => !value.includes('\0'), 'An answer cannot contain a NUL character.'),
    )
    .max(quizLimits.options),
  revision: z.int().min(0),
});
export type Answer = z.output<typeof answer>;

export const shortAnswer = z.object({
  attemptId: id,
  attemptNumber: z.int(),
  questionId: id,
  displayName: z.string(),
  text: z.string(),
  points: z.number().nullable(),
});
export type ShortAnswer = z.output<typeof shortAnswer>;

export const quizRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/courses/:id/quizzes',
    summary: "A course's quizzes, the latest due first. Students get no drafts",
    query: pageQuery,
    reply: pageOf(listedQuiz),
  },
  create: {
    method: 'POST',
    path: '/courses/:id/quizzes',
    summary: 'Create a draft quiz',
    body: quizFields,
    reply: quiz,
  },
  get: { method: 'GET', path: '/quizzes/:id', summary: 'One quiz', reply: quiz },
  update: {
    method: 'PATCH',
    path: '/quizzes/:id',
    summary: 'Change any part of a quiz. Its questions freeze at the first attempt',
    body: quizParts.partial(),
    reply: quiz,
  },
  remove: { method: 'DELETE', path: '/quizzes/:id', summary: 'Delete a quiz that nobody has started' },
  publish: {
    method: 'POST',
    path: '/quizzes/:id/publish',
    summary: 'Publish a draft and notify the students, or reopen a closed quiz',
    reply: quiz,
  },
  close: {
    method: 'POST',
    path: '/quizzes/:id/close',
    summary: 'Close a quiz and submit its running attempts',
    reply: quiz,
  },
  release: {
    method: 'POST',
    path: '/quizzes/:id/release',
    summary: 'Close a quiz for good, and show students their scores and the correct answers',
    reply: quiz,
  },
});

export const attemptRoutes = defineRoutes({
  start: {
    method: 'POST',
    path: '/quizzes/:id/attempts',
    summary: 'Start an attempt, or get the running one',
    reply: attempt,
  },
  get: { method: 'GET', path: '/attempts/:id', summary: 'One attempt', reply: attempt },
  save: {
    method: 'PUT',
    path: '/attempts/:id/answers/:questionId',
    summary: 'Save an answer. The highest revision wins, and is the reply',
    body: answer,
    reply: answer,
  },
  submit: { method: 'POST', path: '/attempts/:id/submit', summary: 'End an attempt', reply: attempt },
  list: {
    method: 'GET',
    path: '/quizzes/:id/attempts',
    summary: "Every student's attempts at a quiz, by name",
    query: pageQuery,
    reply: pageOf(attemptSummary.extend({ displayName: z.string() })),
  },
  shortAnswers: {
    method: 'GET',
    path: '/quizzes/:id/short-answers',
    summary: 'The submitted short answers of a quiz, by question and name',
    query: pageQuery.extend({ state: z.enum(['unmarked', 'marked']).default('unmarked') }),
    reply: pageOf(shortAnswer),
  },
  mark: {
    method: 'PUT',
    path: '/attempts/:id/marks/:questionId',
    summary: 'Give points for a short answer',
    body: z.object({ points: points('Score') }),
    reply: attempt,
  },
});
