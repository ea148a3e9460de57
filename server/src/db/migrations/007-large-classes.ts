import { type Kysely, sql } from 'kysely';
import { ownedBy, required } from '../columns';
import { isPostgres } from '../dialect';

type Db = Kysely<unknown>;

async function run(db: Db, ...statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

/** A class is listed from an index only if the rows that tie people to it hold their names. */
async function copyNames(db: Db): Promise<void> {
  for (const table of ['enrolments', 'attempts'])
    await run(
      db,
      `alter table ${table} add column "sortName" text not null default ''`,
      `update ${table} set "sortName" = (select "sortName" from users where id = "userId")`,
    );
  await run(
    db,
    'create index "enrolmentsByName" on enrolments ("courseId", state, "sortName", "userId")',
    'create index "enrolmentsByRole" on enrolments ("courseId", state, role)',
    'create index "attemptsByName" on attempts ("quizId", "sortName", "userId", number)',
    'create index "attemptsByState" on attempts ("quizId", state)',
  );
}

async function createShortAnswers(db: Db): Promise<void> {
  await db.schema
    .createTable('shortAnswers')
    .addColumn('attemptId', 'text', ownedBy('attempts'))
    .addColumn('questionId', 'text', required)
    .addColumn('quizId', 'text', required)
    .addColumn('marked', 'integer', required)
    .addColumn('position', 'integer', required)
    .addColumn('sortName', 'text', required)
    .addPrimaryKeyConstraint('shortAnswersKey', ['attemptId', 'questionId'])
    .execute();
  await run(
    db,
    'create index "shortAnswersInOrder" on "shortAnswers" ("quizId", marked, position, "sortName", "attemptId")',
    `insert into "shortAnswers"
      select "attemptId", "questionId", attempts."quizId", case when "markMilli" is null then 0 else 1 end, position, "sortName"
      from answers join attempts on attempts.id = "attemptId" join questions on questions.id = "questionId"
      where type = 'short' and state != 'inProgress' and value != '[]'`,
  );
}

async function createQuizScorers(db: Db): Promise<void> {
  await db.schema
    .createTable('quizScorers')
    .addColumn('quizId', 'text', ownedBy('quizzes'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addPrimaryKeyConstraint('quizScorersKey', ['quizId', 'userId'])
    .execute();
  await run(
    db,
    'create index "quizScorersByUser" on "quizScorers" ("userId")',
    `insert into "quizScorers" select distinct "quizId", "userId" from attempts where state = 'graded'`,
  );
}

/** Search gives the same results without it, so a database that cannot have the extension goes without. */
const trigramsOnPostgres = `do $$ begin
  create extension if not exists pg_trgm;
  create index "usersByTrigram" on users using gin ("sortName" gin_trgm_ops, email gin_trgm_ops)
    with (gin_pending_list_limit = 256);
exception when insufficient_privilege or undefined_file or feature_not_supported or undefined_object then
  raise warning 'pg_trgm is not available, so searching for members reads every user';
end $$`;

const trigramsOnSqlite = [
  `create virtual table "userTrigrams" using fts5
    (id unindexed, "sortName", email, tokenize = 'trigram case_sensitive 1', columnsize = 0)`,
  'insert into "userTrigrams" select id, "sortName", email from users',
  `create trigger "userAdded" after insert on users begin
    insert into "userTrigrams" values (new.id, new."sortName", new.email); end`,
  // The old address finds the row, as its id is in no index.
  `create trigger "userRenamed" after update of "sortName", email on users begin
    update "userTrigrams" set "sortName" = new."sortName", email = new.email
    where "userTrigrams" match '"' || old.email || '"' and id = old.id; end`,
  // A word too short for a trigram is looked for in this index alone.
  'drop index "usersByName"',
  'create index "usersByName" on users ("institutionId", "sortName", id, email)',
];

export async function up(db: Db): Promise<void> {
  await copyNames(db);
  await createShortAnswers(db);
  await createQuizScorers(db);
  await run(db, ...(isPostgres(db) ? [trigramsOnPostgres] : trigramsOnSqlite));
}
