import { embed, formatCount } from '../lib/format';

export const gradeText = {
  total: 'Course total',
  percent: (total: number | null): string => (total === null ? '–' : `${total.toFixed(1)}%`),
  totalHint: 'Counts posted items only. An item with no score counts as 0.',
  noScore: 'No score',
  nonePosted: 'No grades yet',
  nonePostedHint: 'You will be notified when your instructor posts one.',

  search: 'Search students',
  addItem: 'Add item',
  editItem: 'Edit item',
  removeItem: 'Delete item',
  exportCsv: 'Export CSV',
  fileName: (course: string): string => `${course} grades.csv`,
  student: 'Student',
  email: 'E-mail address',
  totalColumn: 'Total (%)',
  column: (title: string, most: number): string => `${title} (out of ${most})`,
  totalOf: (percent: string): string => `Total ${percent}`,
  noItems: 'No grade items yet',
  noItemsHint: 'Add one to enter scores. A published quiz gets its own.',
  noStudents: 'No students yet',
  noStudentsHint: 'Students appear here once an admin enrols them.',
  earlier: 'Earlier items',
  later: 'Later items',
  range: (first: number, last: number, count: number): string => `${first}–${last} of ${count}`,
  of: (most: number): string => `of ${most}`,
  posted: 'Posted',
  hidden: 'Hidden',
  actionsFor: (title: string): string => `Actions for ${title}`,
  cell: (name: string, title: string, score: number | undefined): string =>
    `${name}, ${title}: ${score ?? 'no score'}`,

  title: 'Title',
  maxPoints: 'Maximum points',
  score: (most: number): string => `Score (out of ${most})`,
  clearHint: 'Leave it empty for no score.',
  overrideHint: "A score entered here replaces the quiz's. Leave it empty to use the best attempt.",
  saveNext: 'Save and next',

  post: 'Post to students',
  unpost: 'Hide from students',
  releaseFirst: 'Release the quiz to post this',
  askPost: (title: string, blanks: number) =>
    ({
      title: `Post ${embed(title)}?`,
      message: `Students are notified, and it counts in their totals.${blanks > 0 ? ` It has no score for ${formatCount(blanks, 'student')}, which counts as 0.` : ''}`,
      action: 'Post',
    }) as const,
  askRemove: (title: string) =>
    ({
      title: `Delete ${embed(title)}?`,
      message: 'Its scores go with it. This cannot be undone.',
      action: 'Delete',
      danger: true,
    }) as const,
} as const;
