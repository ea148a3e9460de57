import { gradeRoutes } from '@vlm/contract/grades';
import type { Routes } from '../../http/router';
import * as grades from './service';

export const routes: Routes = ({ on, ctx }) => {
  on(gradeRoutes.mine, ({ caller, params, query }) => grades.myGrades(ctx, caller, params.id, query));
  on(gradeRoutes.items, ({ caller, params, query }) => grades.listItems(ctx, caller, params.id, query));
  on(gradeRoutes.item, ({ caller, params }) => grades.getItem(ctx, caller, params.id));
  on(gradeRoutes.roster, ({ caller, params, query }) => grades.listRoster(ctx, caller, params.id, query));
  on(gradeRoutes.addItem, ({ caller, params, body }) => grades.addItem(ctx, caller, params.id, body));
  on(gradeRoutes.updateItem, ({ caller, params, body }) => grades.updateItem(ctx, caller, params.id, body));
  on(gradeRoutes.removeItem, ({ caller, params }) => grades.deleteItem(ctx, caller, params.id));
  on(gradeRoutes.enter, ({ caller, params, body }) => grades.enterGrade(ctx, caller, params, body.points));
};
