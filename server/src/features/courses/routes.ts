import { courseRoutes } from '@vlm/contract/courses';
import type { Routes } from '../../http/router';
import * as courses from './service';

export const routes: Routes = ({ on, ctx }) => {
  on(courseRoutes.list, ({ caller, query }) => courses.listCourses(ctx, caller, query));
  on(courseRoutes.create, ({ caller, body }) => courses.createCourse(ctx, caller, body));
  on(courseRoutes.get, ({ caller, params }) => courses.getCourse(ctx, caller, params.id));
  on(courseRoutes.update, ({ caller, params, body }) => courses.updateCourse(ctx, caller, params.id, body));
  on(courseRoutes.remove, ({ caller, params, query }) =>
    courses.deleteCourse(ctx, caller, params.id, query.confirm),
  );
  on(courseRoutes.restore, ({ caller, params }) => courses.restoreCourse(ctx, caller, params.id));
  on(courseRoutes.grant, ({ caller, params, body }) =>
    courses.grantEnrolment(ctx, caller, params.id, { userId: params.userId, role: body.role }),
  );
  on(courseRoutes.revoke, ({ caller, params }) =>
    courses.revokeEnrolment(ctx, caller, params.id, params.userId),
  );
};
