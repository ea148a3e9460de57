import type { Attempt, QuestionType, Quiz } from '@vlm/contract/quizzes';
import type { Flag } from '../columns';

// A column whose name ends in "milli" holds thousandths of a point.

export interface QuizRow {
  id: string;
  courseId: string;
  title: string;
  timeLimitMin: number;
  maxAttempts: number;
  opensAt: number;
  closesAt: number;
  state: Quiz['state'];
  /** Rises whenever the questions are replaced, so that they can be cached. */
  questionsVersion: number;
  questionCount: number;
  maxMilli: number;
}

export interface QuestionRow {
  id: string;
  quizId: string;
  position: number;
  type: QuestionType;
  prompt: string;
  /** This and `correct` are JSON arrays of text. */
  options: string;
  correct: string;
  milli: number;
}

export interface AttemptRow {
  id: string;
  quizId: string;
  userId: string;
  /** Unique for a quiz and user, so that simultaneous starts make one attempt. */
  number: number;
  startedAt: number;
  deadline: number;
  submittedAt: number | null;
  state: Attempt['state'];
  /** Null until the attempt is graded. */
  scoreMilli: number | null;
  sortName: string;
}

export interface AnswerRow {
  attemptId: string;
  questionId: string;
  /** A JSON array of text, empty for a blank answer. */
  value: string;
  revision: number;
  /** What the instructor gave a short answer. */
  markMilli: number | null;
}

/** The place of a submitted short answer in the lists for marking. A blank one has none. */
export interface ShortAnswerRow {
  attemptId: string;
  questionId: string;
  quizId: string;
  marked: Flag;
  /** The question's. */
  position: number;
  sortName: string;
}

export interface GradeItemRow {
  id: string;
  courseId: string;
  quizId: string | null;
  title: string;
  maxMilli: number;
  posted: Flag;
  createdAt: number;
}

/** A score that an instructor entered. A quiz's own scores are read from its attempts. */
export interface GradeRow {
  gradeItemId: string;
  userId: string;
  milli: number;
}

export interface AssessmentTables {
  quizzes: QuizRow;
  questions: QuestionRow;
  attempts: AttemptRow;
  answers: AnswerRow;
  shortAnswers: ShortAnswerRow;
  /** Who has a graded attempt at a quiz, so that they can be counted without their attempts. */
  quizScorers: { quizId: string; userId: string };
  gradeItems: GradeItemRow;
  grades: GradeRow;
}
