import { attemptRoutes, quizRoutes } from '@vlm/contract/quizzes';
import type { Routes } from '../../http/router';
import * as marking from './marking';
import * as quizzes from './service';
import * as taking from './taking';

export const routes: Routes = ({ on, ctx }) => {
  on(quizRoutes.list, ({ caller, params, query }) => quizzes.listQuizzes(ctx, caller, params.id, query));
  on(quizRoutes.create, ({ caller, params, body }) => quizzes.createQuiz(ctx, caller, params.id, body));
  on(quizRoutes.get, ({ caller, params }) => quizzes.getQuiz(ctx, caller, params.id));
  on(quizRoutes.update, ({ caller, params, body }) => quizzes.updateQuiz(ctx, caller, params.id, body));
  on(quizRoutes.remove, ({ caller, params }) => quizzes.deleteQuiz(ctx, caller, params.id));
  on(quizRoutes.publish, ({ caller, params }) => quizzes.publishQuiz(ctx, caller, params.id));
  on(quizRoutes.close, ({ caller, params }) => quizzes.endQuiz(ctx, caller, params.id, 'closed'));
  on(quizRoutes.release, ({ caller, params }) => quizzes.endQuiz(ctx, caller, params.id, 'released'));

  on(attemptRoutes.start, ({ caller, params }) => taking.startAttempt(ctx, caller, params.id));
  on(attemptRoutes.get, ({ caller, params }) => taking.getAttempt(ctx, caller, params.id));
  on(attemptRoutes.save, ({ caller, params, body }) => taking.saveAnswer(ctx, caller, params, body));
  on(attemptRoutes.submit, ({ caller, params }) => taking.submitAttempt(ctx, caller, params.id));

  on(attemptRoutes.list, ({ caller, params, query }) => marking.listAttempts(ctx, caller, params.id, query));
  on(attemptRoutes.shortAnswers, ({ caller, params, query }) =>
    marking.listShortAnswers(ctx, caller, params.id, query),
  );
  on(attemptRoutes.mark, ({ caller, params, body }) => marking.markAnswer(ctx, caller, params, body.points));
};
