import { fromMilli } from '@vlm/contract/points';
import type { Attempt, AttemptSummary, ListedQuiz, Question } from '@vlm/contract/quizzes';
import { iso } from '../../adapters/clock';
import type { AttemptRow, QuizRow } from '../../db/tables/assessment';
import type { StoredAnswer } from './answer-queries';
import type { QuizHead } from './attempt-queries';
import type { StoredQuestion } from './queries';
import { markOf } from './scoring';

// Every reply about a quiz is built here, so this file alone decides what a student is told before release.

export interface Viewer {
  teaches: boolean;
  now: number;
}

const mayKnowResults = (quiz: QuizHead, { teaches }: Viewer): boolean => teaches || quiz.state === 'released';

/** An attempt is over at its deadline, also in the moment before the job records that. */
export const isRunning = (attempt: AttemptRow, now: number): boolean =>
  attempt.state === 'inProgress' && now < attempt.deadline;

export function toQuestion(quiz: QuizHead, question: StoredQuestion, viewer: Viewer): Question {
  const { id, quizId, type, prompt, options, correct, milli } = question;
  const shown = { id, quizId, type, prompt, options, points: fromMilli(milli) };
  return mayKnowResults(quiz, viewer) ? { ...shown, correct } : shown;
}

export function toSummary(quiz: QuizHead, attempt: AttemptRow, viewer: Viewer): AttemptSummary {
  const running = isRunning(attempt, viewer.now);
  const score = mayKnowResults(quiz, viewer) ? fromMilli(attempt.scoreMilli) : null;
  return {
    id: attempt.id,
    quizId: attempt.quizId,
    userId: attempt.userId,
    number: attempt.number,
    startedAt: iso(attempt.startedAt),
    deadline: iso(attempt.deadline),
    submittedAt: running ? null : iso(attempt.submittedAt ?? attempt.deadline),
    state: running ? 'inProgress' : score === null ? 'submitted' : 'graded',
    score,
  };
}

export function toAttempt(
  quiz: QuizHead,
  attempt: AttemptRow,
  { questions, answers }: { questions: StoredQuestion[]; answers: StoredAnswer[] },
  viewer: Viewer,
): Attempt {
  const given = new Map(answers.map((answer) => [answer.questionId, answer]));
  const marks = (): Attempt['marks'] =>
    Object.fromEntries(questions.map((key) => [key.id, fromMilli(markOf(key, given.get(key.id)))]));
  return {
    ...toSummary(quiz, attempt, viewer),
    courseId: quiz.courseId,
    quizTitle: quiz.title,
    maxPoints: fromMilli(quiz.maxMilli),
    serverTime: iso(viewer.now),
    questions: questions.map((question) => toQuestion(quiz, question, viewer)),
    answers: Object.fromEntries(answers.map((answer) => [answer.questionId, answer.value])),
    revisions: Object.fromEntries(answers.map((answer) => [answer.questionId, answer.revision])),
    marks: mayKnowResults(quiz, viewer) ? marks() : undefined,
  };
}

export function toListedQuiz(quiz: QuizRow, myAttempts: AttemptRow[], viewer: Viewer): ListedQuiz {
  const { maxMilli, questionsVersion, ...fields } = quiz;
  const used = myAttempts.filter((attempt) => attempt.quizId === quiz.id);
  return {
    ...fields,
    opensAt: iso(quiz.opensAt),
    closesAt: iso(quiz.closesAt),
    state: quiz.state === 'published' && quiz.closesAt <= viewer.now ? 'closed' : quiz.state,
    maxPoints: fromMilli(maxMilli),
    attemptsUsed: used.length,
    runningUntil: iso(used.find((attempt) => isRunning(attempt, viewer.now))?.deadline ?? null),
  };
}
