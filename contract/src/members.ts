import { z } from 'zod';
import { displayName, user, userRole } from './auth';
import { email } from './common';
import { defineRoutes } from './route';

export const invitation = z.object({ email, displayName, role: userRole });
export type Invitation = z.output<typeof invitation>;

export const memberRoutes = defineRoutes({
  invite: {
    method: 'POST',
    path: '/invites',
    summary: 'Add a user, and get the code with which they set a password',
    body: invitation,
    reply: z.object({ user, code: z.string() }),
  },
});
