import { z } from 'zod';
import { id, pageOf, pageQuery, text } from './common';
import { limits } from './limits';
import { points } from './points';
import { defineRoutes } from './route';

export const gradeItem = z.object({
  id,
  courseId: id,
  title: z.string(),
  maxPoints: z.number(),
  quizId: id.nullable(),
  posted: z.boolean(),
});
export type GradeItem = z.output<typeof gradeItem>;

export const listedGradeItem = gradeItem.extend({
  /** False until the item's quiz is released. */
  postable: z.boolean(),
});
export type ListedGradeItem = z.output<typeof listedGradeItem>;

export const gradeItemFields = z.object({
  title: text('Title', limits.title),
  maxPoints: points('Maximum points', { positive: true }),
});
export type GradeItemFields = z.output<typeof gradeItemFields>;

export const gradeItemChanges = gradeItemFields.extend({ posted: z.boolean() }).partial();
export type GradeItemChanges = z.output<typeof gradeItemChanges>;

/** A score out of `most`, for a grade or a short answer. */
export const scoreOutOf = (most: number): ReturnType<typeof points> => points('Score', { most });

export const grade = z.object({ gradeItemId: id, userId: id, points: z.number().nullable() });
export type Grade = z.output<typeof grade>;

/** The percentage over posted items, to one decimal. Null while nothing is posted. */
const total = z.number().nullable();

export const myGrades = pageOf(gradeItem.extend({ points: z.number().nullable() })).extend({ total });
export type MyGrades = z.output<typeof myGrades>;

export const rosterRow = z.object({
  userId: id,
  displayName: z.string(),
  email: z.string(),
  /** Keyed by grade item id. An item with no score is absent. */
  scores: z.record(z.string(), z.number()),
  total,
});
export type RosterRow = z.output<typeof rosterRow>;

export const gradeRoutes = defineRoutes({
  mine: {
    method: 'GET',
    path: '/courses/:id/grades',
    summary: "The caller's posted grades, and their total over all pages",
    query: pageQuery,
    reply: myGrades,
  },
  items: {
    method: 'GET',
    path: '/courses/:id/grade-items',
    summary: "A course's grade items, posted or not, oldest first",
    query: pageQuery,
    reply: pageOf(listedGradeItem),
  },
  roster: {
    method: 'GET',
    path: '/courses/:id/gradebook',
    summary: "Every student's scores, by name. `q` matches a name or e-mail address",
    query: pageQuery.extend({ q: text('Search', limits.title, { optional: true }).optional() }),
    reply: pageOf(rosterRow),
  },
  addItem: {
    method: 'POST',
    path: '/courses/:id/grade-items',
    summary: 'Add a grade item, not yet posted',
    body: gradeItemFields,
    reply: gradeItem,
  },
  item: {
    method: 'GET',
    path: '/grade-items/:id',
    summary: 'One grade item, with how many students have no score in it',
    reply: gradeItem.extend({ blanks: z.int() }),
  },
  updateItem: {
    method: 'PATCH',
    path: '/grade-items/:id',
    summary: 'Change a grade item. Posting it notifies the students',
    body: gradeItemChanges,
    reply: gradeItem,
  },
  removeItem: { method: 'DELETE', path: '/grade-items/:id', summary: 'Delete a grade item and its scores' },
  enter: {
    method: 'PUT',
    path: '/grade-items/:id/grades/:userId',
    summary: "Enter a score, or with null remove it. An entered score outranks a quiz's best attempt",
    body: z.object({ points: points('Score').nullable() }),
    reply: grade,
  },
});
