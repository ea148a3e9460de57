import type { Category } from '@vlm/contract/courses';
import { embed, formatCount } from '../lib/format';

export const categoryNames: Record<Category, string> = {
  math: 'Mathematics',
  science: 'Science',
  humanities: 'Humanities',
  languages: 'Languages',
  business: 'Business',
  arts: 'Arts',
  technology: 'Technology',
  other: 'Other',
};

/** The category, where it says something about the course. */
export const subjectOf = ({ category }: { category: Category }): string | undefined =>
  category === 'other' ? undefined : categoryNames[category];

export const courseText = {
  myCourses: 'My Courses',
  greeting: (name: string): string => `Hello, ${embed(name)}`,
  noCourses: 'No courses yet — your institution must grant access.',
  noCoursesHint: 'A course appears here as soon as you are enrolled.',
  firstCourse: 'No courses yet',
  firstCourseHint: 'Create a course, then invite people or import a roster from its people page.',
  newCourse: 'New course',
  members: 'Members',
  more: 'Administration',
  storage: 'Storage',
  deletedChannels: 'Deleted channels',
  account: 'Account',
  course: 'Course',
  about: 'About this course',
  people: 'People in this course',
  editChannel: 'Edit channel',
  teaching: 'Teaching',
  videos: (count: number): string => formatCount(count, 'video'),
  unread: (count: number): string => `${count} unread`,
  lost: 'That course was removed, or you are not enrolled in it.',
  tabs: {
    Videos: 'Videos',
    Chat: 'Chat',
    Board: 'Board',
    Notes: 'Notes',
    Quizzes: 'Quizzes',
    Grades: 'Grades',
    Files: 'Files',
  },
} as const;
