import { readNumber } from '@vlm/contract/points';
import { type Question, type QuestionType, type Quiz, quizFields } from '@vlm/contract/quizzes';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfMinute } from 'date-fns/startOfMinute';
import { z } from 'zod';

/** Keeps both the options and the model answer, so that a change of type loses neither. */
export interface QuestionForm {
  type: QuestionType;
  prompt: string;
  options: string[];
  /** Positions in `options`, so that a mark survives a change to its option's text. */
  correct: number[];
  model: string;
  points: string;
}

export interface QuizForm {
  title: string;
  timeLimitMin: string;
  maxAttempts: string;
  opensAt: string;
  closesAt: string;
  questions: QuestionForm[];
}

const toFields = ({ questions, ...form }: QuizForm): z.input<typeof quizFields> => ({
  ...form,
  timeLimitMin: readNumber(form.timeLimitMin),
  maxAttempts: readNumber(form.maxAttempts),
  questions: questions.map(({ options, correct, model, ...question }) =>
    question.type === 'short'
      ? { ...question, correct: model.trim() ? [model] : [] }
      : { ...question, options, correct: options.filter((_, at) => correct.includes(at)) },
  ),
});

/** The form has no rules of its own: it is turned into the request, and checked as the server checks that. */
export const quizForm = z.custom<QuizForm>().transform(toFields).pipe(quizFields);

export const blankQuestion = (): QuestionForm => ({
  type: 'single',
  prompt: '',
  options: ['', ''],
  correct: [],
  model: '',
  points: '1',
});

export const blankQuiz = (now: number): QuizForm => ({
  title: '',
  timeLimitMin: '20',
  maxAttempts: '1',
  opensAt: startOfMinute(now).toISOString(),
  closesAt: addWeeks(startOfMinute(now), 1).toISOString(),
  questions: [blankQuestion()],
});

function questionForm({ type, prompt, options, correct = [], points }: Question): QuestionForm {
  const form = { ...blankQuestion(), type, prompt, points: String(points) };
  return type === 'short'
    ? { ...form, model: correct.join('\n') }
    : { ...form, options, correct: correct.map((option) => options.indexOf(option)) };
}

export const formOf = (quiz: Quiz): QuizForm => ({
  title: quiz.title,
  timeLimitMin: String(quiz.timeLimitMin),
  maxAttempts: String(quiz.maxAttempts),
  opensAt: quiz.opensAt,
  closesAt: quiz.closesAt,
  questions: (quiz.questions ?? []).map(questionForm),
});

export const isStarted = ({ counts }: Quiz): boolean =>
  Object.values(counts ?? {}).some((count) => count > 0);
