import { fileRoutes } from '@vlm/contract/files';
import type { Routes } from '../../http/router';
import * as files from './service';

export const routes: Routes = ({ on, ctx }) => {
  on(fileRoutes.list, ({ caller, params, query }) => files.listFiles(ctx, caller, params.id, query));
  on(fileRoutes.get, ({ caller, params }) => files.getFile(ctx, caller, params.id));
  on(fileRoutes.remove, ({ caller, params }) => files.deleteFile(ctx, caller, params.id));
};
