import { boardRoutes } from '@vlm/contract/board';
import type { Routes } from '../../http/router';
import * as board from './service';

export const routes: Routes = ({ on, ctx }) => {
  on(boardRoutes.list, ({ caller, params, query }) => board.listThreads(ctx, caller, params.id, query));
  on(boardRoutes.announcements, ({ caller, params, query }) =>
    board.listAnnouncements(ctx, caller, params.id, query),
  );
  on(boardRoutes.create, ({ caller, params, body }) => board.createThread(ctx, caller, params.id, body));
  on(boardRoutes.get, ({ caller, params }) => board.getThread(ctx, caller, params.id));
  on(boardRoutes.mark, ({ caller, params, body }) => board.markThread(ctx, caller, params.id, body));
  on(boardRoutes.remove, ({ caller, params }) => board.removeThread(ctx, caller, params.id));
  on(boardRoutes.replies, ({ caller, params, query }) => board.listReplies(ctx, caller, params.id, query));
  on(boardRoutes.reply, ({ caller, params, body }) => board.createReply(ctx, caller, params.id, body));
  on(boardRoutes.removeReply, ({ caller, params }) => board.removeReply(ctx, caller, params.id));
};
