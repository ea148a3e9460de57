import { boardRoutes } from '@vlm/contract/board';
import { chatRoutes } from '@vlm/contract/chat';
import { noteRoutes } from '@vlm/contract/notes';
import { uploadRoutes } from '@vlm/contract/uploads';
import type { Rule } from '../support/access';
import {
  messageCall,
  noteCall,
  replyCall,
  replyTo,
  say,
  startThread,
  threadCall,
  writeNote,
} from '../support/discussion';

const of = ({ id }: { id: string }) => ({ params: { id } });
const theCourse = ({ course }) => of(course);
const aThread = async ({ course, student }) => of(await startThread(student, course.id));
const aNote = async ({ course, student }, fields = {}) => of(await writeNote(student, course.id, fields));

const chat: Rule[] = [
  {
    route: chatRoutes.list,
    allow: 'member',
    call: theCourse,
    crossed: async ({ other }, call) => ({
      ...call,
      query: { after: (await say(other.student, other.course.id)).id },
    }),
  },
  { route: chatRoutes.send, allow: 'member', call: ({ course }) => messageCall(course.id) },
  {
    route: chatRoutes.remove,
    allow: 'teacher',
    call: async ({ course, student }) => of(await say(student, course.id)),
  },
];

const board: Rule[] = [
  { route: boardRoutes.list, allow: 'member', call: theCourse },
  { route: boardRoutes.create, allow: 'member', call: ({ course }) => threadCall(course.id) },
  { route: boardRoutes.get, allow: 'member', call: aThread },
  {
    route: boardRoutes.mark,
    allow: 'teacher',
    call: async (world) => ({ ...(await aThread(world)), body: { pinned: true } }),
  },
  { route: boardRoutes.remove, allow: 'teacher', call: aThread },
  { route: boardRoutes.replies, allow: 'member', call: aThread },
  {
    route: boardRoutes.reply,
    allow: 'member',
    call: async (world) => replyCall((await aThread(world)).params.id),
  },
  {
    route: boardRoutes.removeReply,
    allow: 'teacher',
    call: async (world) => of(await replyTo(world.student, (await aThread(world)).params.id)),
  },
];

export const rules: Rule[] = [
  ...chat.map((rule): Rule => ({ ...rule, feature: 'chatEnabled' })),
  ...board.map((rule): Rule => ({ ...rule, feature: 'boardEnabled' })),
  { route: boardRoutes.announcements, allow: 'member', call: theCourse },
  {
    route: boardRoutes.create,
    allow: 'teacher',
    call: ({ course }) => threadCall(course.id, { isAnnouncement: true }),
  },
  { route: noteRoutes.list, allow: 'member', call: theCourse },
  { route: noteRoutes.get, allow: 'owner', call: (world) => aNote(world) },
  {
    route: noteRoutes.get,
    allow: 'member',
    feature: 'notesSharingEnabled',
    call: ({ course, classmate }) => aNote({ course, student: classmate }, { visibility: 'course' }),
  },
  {
    route: noteRoutes.save,
    allow: 'member',
    feature: 'notesSharingEnabled',
    call: ({ course }) => noteCall(course.id, { visibility: 'course' }),
    async crossed({ course, other }) {
      const { videoId } = await other.instructor.call(uploadRoutes.open, {
        body: { courseId: other.course.id, kind: 'video', name: 'a.mp4', sizeBytes: 10 },
      });
      return noteCall(course.id, { videoId, atSec: 5 });
    },
  },
  {
    route: noteRoutes.save,
    allow: 'owner',
    call: async (world) =>
      noteCall(world.course.id, {}, (await aNote(world, { visibility: 'course' })).params.id),
  },
  { route: noteRoutes.remove, allow: 'owner', call: (world) => aNote(world, { visibility: 'course' }) },
];
