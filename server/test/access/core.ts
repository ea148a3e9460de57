import { authRoutes } from '@vlm/contract/auth';
import { courseRoutes } from '@vlm/contract/courses';
import { memberRoutes } from '@vlm/contract/members';
import { notificationRoutes } from '@vlm/contract/notifications';
import { setupCode } from '../../src/features/auth/service';
import type { Rule } from '../support/access';
import { PASSWORD } from '../support/client';

const inCourse = ({ course }) => ({ params: { id: course.id } });
const enrolment = ({ course, classmate }) => ({ params: { id: course.id, userId: classmate.user.id } });
const refreshToken = ({ student }) => ({ body: { refreshToken: student.session.refreshToken } });

export const rules: Rule[] = [
  { route: authRoutes.health, allow: 'anyone' },
  {
    route: authRoutes.setup,
    allow: 'anyone',
    async call({ server }) {
      await server.ctx.db.deleteFrom('meta').where('key', '=', 'setUp').execute();
      const admin = { email: 'second@example.edu', displayName: 'Second', password: PASSWORD };
      return { body: { ...admin, code: await setupCode(server.ctx), institutionName: 'Second' } };
    },
  },
  {
    route: authRoutes.signIn,
    allow: 'anyone',
    call: ({ student }) => ({ body: { email: student.user.email, password: PASSWORD } }),
  },
  {
    route: authRoutes.redeem,
    allow: 'anyone',
    async call({ admin }) {
      const body = { email: 'redeems@example.edu', displayName: 'New', role: 'student' } as const;
      return { body: { code: (await admin.call(memberRoutes.invite, { body })).code, password: PASSWORD } };
    },
  },
  { route: authRoutes.refresh, allow: 'anyone', call: refreshToken },
  { route: authRoutes.signOut, allow: 'anyone', call: refreshToken },
  { route: authRoutes.me, allow: 'user' },

  { route: courseRoutes.list, allow: 'user' },
  { route: courseRoutes.list, allow: 'admin', call: () => ({ query: { state: 'deleted' } }) },
  {
    route: courseRoutes.create,
    allow: 'staff',
    call: () => ({ body: { name: 'Algebra', language: 'en', category: 'math' } }),
  },
  { route: courseRoutes.get, allow: 'member', call: inCourse },
  {
    route: courseRoutes.update,
    allow: 'teacher',
    call: (world) => ({ ...inCourse(world), body: { name: 'Botany' } }),
  },
  {
    route: courseRoutes.remove,
    allow: 'teacher',
    call: (world) => ({ ...inCourse(world), query: { confirm: world.course.name } }),
  },
  { route: courseRoutes.restore, allow: 'admin', call: inCourse },
  {
    route: courseRoutes.grant,
    allow: 'courseAdmin',
    call: (world) => ({ ...enrolment(world), body: { role: 'instructor' } }),
  },
  { route: courseRoutes.revoke, allow: 'courseAdmin', call: enrolment },

  { route: notificationRoutes.list, allow: 'user' },
  { route: notificationRoutes.markRead, allow: 'user', call: () => ({ body: {} }) },
];
