import { formatCount, formatDateTime } from '../lib/format';

const points = (count: number): string => formatCount(count, 'point');

export const quizText = {
  quiz: 'Quiz',
  newQuiz: 'New quiz',
  editQuiz: 'Edit quiz',
  none: 'No quizzes yet',
  noneForStudents: 'You will be notified when one is published.',
  noneForInstructors: 'Write one, and publish it when it is ready.',
  offline: 'Quizzes need a connection. Reconnect to continue.',
  phases: {
    draft: 'Draft',
    upcoming: 'Upcoming',
    open: 'Open',
    running: 'In progress',
    submitted: 'Submitted',
    closed: 'Closed',
    released: 'Released',
  },
  due: (closesAt: string): string => `Due ${formatDateTime(closesAt)}`,
  size: (questions: number, minutes: number): string =>
    `${formatCount(questions, 'question')} · ${formatCount(minutes, 'minute')}`,
  points,
  outOf: (score: number, most: number): string => `${score} / ${most}`,

  opens: 'Opens',
  closes: 'Closes',
  timeLimit: 'Time limit',
  minutes: (count: number): string => formatCount(count, 'minute'),
  questions: 'Questions',
  worth: (questions: number, most: number): string => `${questions}, worth ${points(most)}`,
  attempts: 'Attempts',
  used: (used: number, most: number): string => `${used} of ${most} used`,
  perStudent: (most: number): string => `${most} for each student`,
  timesIn: (zone: string): string => `Times are in ${zone}.`,

  start: 'Start quiz',
  resume: 'Resume quiz',
  askStart: (minutes: number) =>
    ({
      title: 'Start now?',
      message: `You have ${minutes < 1 ? 'less than a minute' : formatCount(minutes, 'minute')}. The timer keeps running if you leave, and your saved answers are submitted when it ends.`,
      action: 'Start',
    }) as const,
  whyNoStart: {
    upcoming: 'This quiz has not opened yet.',
    submitted: 'You have used all your attempts. Your score appears here once it is released.',
    closed: 'This quiz is closed. Scores appear here once they are released.',
  } as Record<string, string | undefined>,
  attempt: (number: number): string => `Attempt ${number}`,
  started: (at: string): string => `Started ${formatDateTime(at)}`,
  noAttempts: 'No attempts',
  bestCounts: 'Your best attempt counts as your grade.',
  toMark: 'To mark',

  edit: 'Edit',
  publish: 'Publish',
  reopen: 'Reopen',
  close: 'Close quiz',
  release: 'Release results',
  remove: 'Delete quiz',
  mark: 'Mark short answers',
  counts: ({
    inProgress,
    submitted,
    graded,
  }: Record<'inProgress' | 'submitted' | 'graded', number>): string =>
    `${inProgress} in progress · ${submitted} to mark · ${graded} graded`,
  toGrades: 'Open Grades',
  postNext: 'It counts in course totals while it is posted under Grades.',
  askPublish: (isPast: boolean) =>
    ({
      title: 'Publish this quiz?',
      message: isPast
        ? 'Its closing time has passed, so nobody can take it until you change that. Students are notified.'
        : 'Students are notified. The questions cannot change once the first student starts.',
      action: 'Publish',
    }) as const,
  askClose: {
    title: 'Close this quiz?',
    message: 'Attempts in progress are submitted as they stand, and no new one can start.',
    action: 'Close quiz',
  },
  askRelease: (running: number, unmarked: number) =>
    ({
      title: 'Release the results?',
      message: [
        'Students see their scores and the correct answers, and the quiz closes for good.',
        running > 0 && `This ends ${formatCount(running, 'attempt')} in progress.`,
        unmarked > 0 &&
          `Until you mark the short answers, ${formatCount(unmarked, 'attempt')} will have no score.`,
      ]
        .filter(Boolean)
        .join(' '),
      action: 'Release',
    }) as const,
  askRemove: {
    title: 'Delete this quiz?',
    message: 'Its questions and its grade item go with it. This cannot be undone.',
    action: 'Delete',
    danger: true,
  },
} as const;

export const takingText = {
  position: (at: number, count: number): string => `Question ${at} of ${count}`,
  progress: 'Questions answered',
  timeLeft: (clock: string): string => `Time left: ${clock}`,
  hints: { single: 'Choose one answer', multi: 'Choose all that apply', short: 'Write your answer' },
  yourAnswer: 'Your answer',
  previous: 'Previous',
  next: 'Next',
  submit: 'Submit',
  saved: 'All answers saved',
  saving: 'Saving…',
  unsaved: 'Not saved yet. Trying again…',
  offline: 'You cannot answer while offline, and the timer keeps running. Reconnect to continue.',
  notSubmitted: 'Some answers are not saved yet, so the quiz was not submitted. Try again.',
  askSubmit: (blank: number) =>
    ({
      title: 'Submit your answers?',
      message: `${blank > 0 ? `You have not answered ${formatCount(blank, 'question')}. ` : ''}You cannot change them afterwards.`,
      action: 'Submit',
    }) as const,
  timeUp: 'Time is up',
  submitted: 'Quiz submitted',
  submittedHint: 'Your saved answers have been submitted. Your score appears once it is released.',
  lost: (position: number): string => `Your last change to question ${position} did not arrive in time`,
  cleared: 'You had cleared the answer.',
  done: 'Done',
} as const;

export const resultText = {
  result: 'Result',
  score: 'Score',
  notReleased: 'Not released yet',
  notReleasedHint: 'You will be notified when your instructor releases the results.',
  running: 'This attempt is still in progress.',
  soFar: (score: number, most: number): string =>
    `${score} / ${most} so far. Short answers are waiting to be marked.`,
  waiting: 'Not marked yet',
  question: (position: number): string => `Question ${position}`,
  chosenRight: 'Chosen, and correct',
  chosenWrong: 'Chosen, and not correct',
  missed: 'Correct, and not chosen',
  noAnswer: 'No answer',
  model: 'Model answer',

  marking: 'Marking',
  unmarked: 'To mark',
  mark: 'Mark',
  marked: 'Marked',
  noneUnmarked: 'Nothing to mark',
  noneUnmarkedHint: 'Short answers appear here when their attempt is submitted. A blank one earns 0.',
  noneMarked: 'Nothing is marked yet',
  answerOf: (position: number, attempt: number): string => `Question ${position} · Attempt ${attempt}`,
} as const;

export const editorText = {
  notAllowed: "Only the course's instructors can write quizzes",
  title: 'Title',
  timeLimit: 'Time limit (minutes)',
  attempts: 'Attempts allowed',
  date: (label: string): string => `${label}: date`,
  time: (label: string): string => `${label}: time`,
  type: 'Type',
  types: [
    { value: 'single', label: 'Single choice' },
    { value: 'multi', label: 'Multiple choice' },
    { value: 'short', label: 'Short answer' },
  ],
  prompt: 'Question text',
  points: 'Points',
  options: 'Options',
  optionsHint: {
    single: 'Mark the correct one.',
    multi: 'Mark every correct one. Only an exact match earns points.',
  },
  option: (position: number): string => `Option ${position}`,
  isCorrect: (position: number): string => `Option ${position} is correct`,
  removeOption: (position: number): string => `Remove option ${position}`,
  addOption: 'Add option',
  model: 'Model answer (optional)',
  modelHint: 'Guides your marking. Students see it after release.',
  addQuestion: 'Add question',
  moveUp: (position: number): string => `Move question ${position} up`,
  moveDown: (position: number): string => `Move question ${position} down`,
  removeQuestion: (position: number): string => `Remove question ${position}`,
  askRemove: (what: string) =>
    ({ title: `Remove ${what.toLowerCase()}?`, action: 'Remove', danger: true }) as const,
  frozen: 'The questions cannot change, as this quiz has been started or released.',
  fix: 'The quiz is not saved. Correct the fields marked in red.',
} as const;
