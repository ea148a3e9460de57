import { memberRoutes } from '@vlm/contract/members';
import type { FastifyRequest } from 'fastify';
import type { Routes } from '../../http/router';
import { importRoster, previewRoster } from './roster';
import * as members from './service';

export const routes: Routes = ({ on, ctx }) => {
  /** Where links lead. Only admins get this far, so the address that they used can be trusted. */
  const originOf = (request: FastifyRequest): string =>
    ctx.config.PUBLIC_URL ?? `${request.protocol}://${request.host}`;

  on(memberRoutes.invite, ({ caller, body, request }) =>
    members.invite(ctx, caller, body, originOf(request)),
  );
  on(memberRoutes.list, ({ caller, query }) => members.listMembers(ctx, caller, query));
  on(memberRoutes.get, ({ caller, params }) => members.getMember(ctx, caller, params.id));
  on(memberRoutes.update, ({ caller, params, body }) => members.updateMember(ctx, caller, params.id, body));
  on(memberRoutes.remove, ({ caller, params }) => members.removeMember(ctx, caller, params.id));
  on(memberRoutes.reissue, ({ caller, params, request }) =>
    members.reissueCode(ctx, caller, params.id, originOf(request)),
  );
  on(memberRoutes.courses, ({ caller, params, query }) =>
    members.listMemberCourses(ctx, caller, params.id, query),
  );
  on(memberRoutes.previewRoster, ({ caller, query, body }) => previewRoster(ctx, caller, body, query));
  on(memberRoutes.importRoster, ({ caller, query, body, request }) =>
    importRoster(ctx, caller, body, query, originOf(request)),
  );
};
