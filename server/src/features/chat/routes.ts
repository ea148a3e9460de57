import { chatRoutes } from '@vlm/contract/chat';
import type { Routes } from '../../http/router';
import * as chat from './service';

export const routes: Routes = ({ on, ctx }) => {
  on(chatRoutes.list, ({ caller, params, query }) => chat.listMessages(ctx, caller, params.id, query));
  on(chatRoutes.send, async ({ caller, params, body }) => {
    return (await chat.sendMessage(ctx, caller, params.id, body)).message;
  });
  on(chatRoutes.remove, ({ caller, params }) => chat.deleteMessage(ctx, caller, params.id));
};
