import { LRUCache } from 'lru-cache';
import { type Context, perServer } from '../../context';
import type { QuizRow } from '../../db/tables/assessment';
import { stillThere } from '../../errors';
import { questionsOf, type StoredQuestion } from './queries';

type Version = Pick<QuizRow, 'id' | 'questionsVersion'>;

const cacheOf = perServer(() => new LRUCache<string, StoredQuestion[]>({ max: 100 }));

/** The questions of a quiz that has an attempt, and so cannot change them. A whole class reads them on every save. */
export async function frozenQuestions(ctx: Context, quiz: Version): Promise<StoredQuestion[]> {
  const key = `${quiz.id}/${quiz.questionsVersion}`;
  const questions = cacheOf(ctx).get(key) ?? (await questionsOf(ctx.db, quiz.id));
  cacheOf(ctx).set(key, questions);
  return questions;
}

export const requireQuestion = async (ctx: Context, quiz: Version, id: string): Promise<StoredQuestion> =>
  stillThere((await frozenQuestions(ctx, quiz)).find((question) => question.id === id));
