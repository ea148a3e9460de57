import type { Kysely } from 'kysely';
import { ownedBy, primary, required } from '../columns';

async function createQuizzes({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('quizzes')
    .addColumn('id', 'text', primary)
    .addColumn('courseId', 'text', ownedBy('courses'))
    .addColumn('title', 'text', required)
    .addColumn('timeLimitMin', 'integer', required)
    .addColumn('maxAttempts', 'integer', required)
    .addColumn('opensAt', 'bigint', required)
    .addColumn('closesAt', 'bigint', required)
    .addColumn('state', 'text', required)
    .addColumn('questionsVersion', 'integer', required)
    .addColumn('questionCount', 'integer', required)
    .addColumn('maxMilli', 'integer', required)
    .execute();
  await schema.createIndex('quizzesByCourse').on('quizzes').columns(['courseId', 'closesAt', 'id']).execute();
  await schema
    .createTable('questions')
    .addColumn('id', 'text', primary)
    .addColumn('quizId', 'text', ownedBy('quizzes'))
    .addColumn('position', 'integer', required)
    .addColumn('type', 'text', required)
    .addColumn('prompt', 'text', required)
    .addColumn('options', 'text', required)
    .addColumn('correct', 'text', required)
    .addColumn('milli', 'integer', required)
    .addUniqueConstraint('questionsInOrder', ['quizId', 'position'])
    .execute();
}

async function createAttempts({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('attempts')
    .addColumn('id', 'text', primary)
    .addColumn('quizId', 'text', ownedBy('quizzes'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('number', 'integer', required)
    .addColumn('startedAt', 'bigint', required)
    .addColumn('deadline', 'bigint', required)
    .addColumn('submittedAt', 'bigint')
    .addColumn('state', 'text', required)
    .addColumn('scoreMilli', 'integer')
    .addUniqueConstraint('attemptsNumbered', ['quizId', 'userId', 'number'])
    .execute();
  await schema.createIndex('attemptsByUser').on('attempts').columns(['userId', 'quizId']).execute();
  await schema.createIndex('attemptsByDeadline').on('attempts').columns(['state', 'deadline']).execute();
  await schema
    .createTable('answers')
    .addColumn('attemptId', 'text', ownedBy('attempts'))
    .addColumn('questionId', 'text', ownedBy('questions'))
    .addColumn('value', 'text', required)
    .addColumn('revision', 'bigint', required)
    .addColumn('markMilli', 'integer')
    .addPrimaryKeyConstraint('answersKey', ['attemptId', 'questionId'])
    .execute();
  await schema.createIndex('answersByQuestion').on('answers').column('questionId').execute();
}

async function createGrades({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('gradeItems')
    .addColumn('id', 'text', primary)
    .addColumn('courseId', 'text', ownedBy('courses'))
    .addColumn('quizId', 'text', (column) => column.unique().references('quizzes.id').onDelete('cascade'))
    .addColumn('title', 'text', required)
    .addColumn('maxMilli', 'integer', required)
    .addColumn('posted', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('gradeItemsByCourse')
    .on('gradeItems')
    .columns(['courseId', 'createdAt', 'id'])
    .execute();
  await schema
    .createTable('grades')
    .addColumn('gradeItemId', 'text', ownedBy('gradeItems'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('milli', 'integer', required)
    .addPrimaryKeyConstraint('gradesKey', ['gradeItemId', 'userId'])
    .execute();
  await schema.createIndex('gradesByUser').on('grades').column('userId').execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createQuizzes(db);
  await createAttempts(db);
  await createGrades(db);
}
