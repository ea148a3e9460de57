import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@vlm/contract/account';
import { memberRoutes } from '@vlm/contract/members';
import type { Rule } from '../support/access';
import { PASSWORD } from '../support/client';

const aMember = ({ classmate }) => ({ params: { id: classmate.user.id } });

// Empty `params` make the test also try an admin of another institution.
const aRoster = ({ course }) => ({
  params: {},
  query: { courseId: course.id },
  body: Buffer.from(`${randomUUID()}@example.edu`),
});

export const rules: Rule[] = [
  {
    route: memberRoutes.invite,
    allow: 'admin',
    call: ({ course }) => ({
      params: {},
      body: { email: 'invited@example.edu', displayName: 'New', role: 'student', courseId: course.id },
    }),
  },
  {
    route: memberRoutes.list,
    allow: 'admin',
    call: ({ course }) => ({ params: {}, query: { courseId: course.id } }),
  },
  { route: memberRoutes.get, allow: 'admin', call: aMember },
  {
    route: memberRoutes.update,
    allow: 'admin',
    call: (world) => ({ ...aMember(world), body: { role: 'instructor' } }),
  },
  { route: memberRoutes.remove, allow: 'admin', call: aMember },
  { route: memberRoutes.reissue, allow: 'admin', call: aMember },
  { route: memberRoutes.courses, allow: 'admin', call: aMember },
  { route: memberRoutes.previewRoster, allow: 'admin', call: aRoster },
  { route: memberRoutes.importRoster, allow: 'admin', call: aRoster },
  { route: accountRoutes.rename, allow: 'user', call: () => ({ body: { displayName: 'Renamed' } }) },
  {
    route: accountRoutes.changePassword,
    allow: 'user',
    call: () => ({ body: { currentPassword: PASSWORD, password: 'another password' } }),
  },
  { route: accountRoutes.remove, allow: 'user', call: () => ({ body: { password: PASSWORD } }) },
];
