import { translationRoutes } from '@vlm/contract/translations';
import type { Routes } from '../../http/router';
import * as translations from './service';

export const routes: Routes = ({ app, on, ctx }) => {
  app.addHook('onReady', () => translations.dropStandInTracks(ctx));

  on(translationRoutes.languages, async ({ query }) => ({
    items: translations.listLanguages(ctx, query.source),
  }));
  on(translationRoutes.request, ({ caller, params, body }) =>
    translations.requestTranslation(ctx, caller, params.id, body.targetLang, body.fromMs),
  );
  on(translationRoutes.job, ({ caller, params, query }) =>
    translations.getTranslation(ctx, caller, params.id, params.lang, query.after),
  );
};
