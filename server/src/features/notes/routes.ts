import { id } from '@vlm/contract/common';
import { noteRoutes } from '@vlm/contract/notes';
import type { Routes } from '../../http/router';
import * as notes from './service';

export const routes: Routes = ({ on, ctx }) => {
  on(noteRoutes.list, ({ caller, params, query }) => notes.listNotes(ctx, caller, params.id, query));
  on(noteRoutes.get, ({ caller, params }) => notes.getNote(ctx, caller, params.id));
  on(noteRoutes.save, ({ caller, params, body }) => notes.saveNote(ctx, caller, id.parse(params.id), body));
  on(noteRoutes.remove, ({ caller, params }) => notes.deleteNote(ctx, caller, params.id));
};
