import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { authRoutes } from '@vlm/contract/auth';
import type { CallOf } from '@vlm/contract/route';
import { z } from 'zod';
import { signInText } from '../constants/signIn';
import { call } from '../lib/http';
import { forgetLink } from '../lib/links';
import { asksForServer, parseServerAddress, saveServerAddress } from '../lib/server';
import { enterSession } from '../services/session';

/** The field in which a phone names its server. */
export const serverField = z.string().transform((typed, context) => {
  const address = parseServerAddress(typed);
  if (!address && asksForServer) context.addIssue({ code: 'custom', message: signInText.serverInvalid });
  return address ?? typed;
});

type Entry = (typeof authRoutes)['signIn' | 'redeem' | 'setup'];

/** Signs in through one of the routes that give a session, at the server that the form names. */
export function useSignIn<R extends Entry>(
  route: R,
): UseMutationResult<void, Error, z.output<R['body']> & { server: string }> {
  return useMutation({
    gcTime: 0,
    async mutationFn({ server, ...body }) {
      if (asksForServer) await saveServerAddress(server);
      const session = await call<Entry>(route, { body } as unknown as CallOf<Entry>);
      // A link with a code is spent; any other is followed next.
      if ('code' in body) forgetLink();
      await enterSession(session);
    },
  });
}
