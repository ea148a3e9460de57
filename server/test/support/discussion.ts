import { randomUUID } from 'node:crypto';
import { boardRoutes } from '@vlm/contract/board';
import { chatRoutes } from '@vlm/contract/chat';
import { type CourseSettings, courseRoutes } from '@vlm/contract/courses';
import { noteRoutes } from '@vlm/contract/notes';
import type { Client } from './client';

export const messageCall = (courseId: string, text = 'Hello', id: string = randomUUID()) => ({
  params: { id: courseId },
  body: { id, text },
});

export const threadCall = (courseId: string, fields = {}) => ({
  params: { id: courseId },
  body: { id: randomUUID(), title: 'Lab partners', body: 'Who is free on Thursday?', ...fields },
});

export const replyCall = (threadId: string, body = 'I am.', id: string = randomUUID()) => ({
  params: { id: threadId },
  body: { id, body },
});

export const noteCall = (courseId: string, fields = {}, id: string = randomUUID()) => ({
  params: { id },
  body: { courseId, title: 'Stomata', body: 'They close at night.', ...fields },
});

export const say = (person: Client, courseId: string, text?: string) =>
  person.call(chatRoutes.send, messageCall(courseId, text));

export const startThread = (person: Client, courseId: string, fields?: object) =>
  person.call(boardRoutes.create, threadCall(courseId, fields));

export const replyTo = (person: Client, threadId: string, body?: string) =>
  person.call(boardRoutes.reply, replyCall(threadId, body));

export const writeNote = (person: Client, courseId: string, fields?: object, id?: string) =>
  person.call(noteRoutes.save, noteCall(courseId, fields, id));

export const changeSettings = (teacher: Client, courseId: string, settings: Partial<CourseSettings>) =>
  teacher.call(courseRoutes.update, { params: { id: courseId }, body: { settings } });
