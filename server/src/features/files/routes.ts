import { fileRoutes } from '@vlm/contract/files';
import contentDisposition from 'content-disposition';
import type { Routes } from '../../http/router';
import { sendObject } from '../../http/send-object';
import * as files from './service';

export const routes: Routes = ({ on, ctx, app }) => {
  on(fileRoutes.list, ({ caller, params, query }) => files.listFiles(ctx, caller, params.id, query));
  on(fileRoutes.get, ({ caller, params }) => files.getFile(ctx, caller, params.id));
  on(fileRoutes.remove, ({ caller, params }) => files.deleteFile(ctx, caller, params.id));

  app.route<{ Params: { token: string } }>({
    method: ['GET', 'HEAD'],
    url: '/downloads/:token',
    config: { open: true },
    compress: false,
    schema: { summary: "A file's bytes, by its signed link" },
    async handler(request, reply) {
      const { name, mime, sizeBytes, storageKey } = await files.fileBehind(ctx, request.params.token);
      // Always a download, and sandboxed even so: an uploaded page or script must never run on this origin.
      const headers = {
        'content-type': /script|css/.test(mime) ? 'application/octet-stream' : mime,
        'content-disposition': contentDisposition(name.replace(/[/\\]/g, '_'), {
          fallback: name.replace(/[^\w .-]/g, '_'),
        }),
        'content-security-policy': "sandbox; default-src 'none'",
        'cache-control': 'private, no-cache',
      };
      return sendObject(ctx.storage, request, reply, { key: storageKey, sizeBytes, headers });
    },
  });
};
