import { uploadRoutes } from '@vlm/contract/uploads';
import type { Routes } from '../../http/router';
import * as uploads from './service';

export const routes: Routes = ({ on, ctx }) => {
  on(uploadRoutes.open, ({ caller, body }) => uploads.openUpload(ctx, caller, body));
  on(uploadRoutes.get, ({ caller, params }) => uploads.getUpload(ctx, caller, params.id));
  on(uploadRoutes.chunk, ({ caller, params, query, body }) =>
    uploads.storeChunk(ctx, caller, params.id, query.offset, body),
  );
  on(uploadRoutes.complete, ({ caller, params }) => uploads.completeUpload(ctx, caller, params.id));
  on(uploadRoutes.cancel, ({ caller, params }) => uploads.cancelUpload(ctx, caller, params.id));
};
