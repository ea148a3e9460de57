import { z } from 'zod';
import { displayName, newPassword, typedPassword, user } from './auth';
import { defineRoutes } from './route';

export const accountRoutes = defineRoutes({
  rename: {
    method: 'PATCH',
    path: '/me',
    summary: "Change the caller's name",
    body: z.object({ displayName }),
    reply: user,
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    summary: "Change the caller's password, which ends their other sign-ins",
    body: z.object({ currentPassword: typedPassword, password: newPassword }),
  },
  remove: {
    method: 'POST',
    path: '/me/deletion',
    summary: "Delete the caller's account",
    body: z.object({ password: typedPassword }),
  },
});
