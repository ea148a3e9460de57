import type { Kysely } from 'kysely';
import { ownedBy, primary, required } from '../columns';

async function createPeople({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('institutions')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('institutionId', 'text', ownedBy('institutions'))
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('displayName', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('passwordHash', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('deletedAt', 'bigint')
    .execute();
  await schema.createIndex('usersByName').on('users').columns(['institutionId', 'sortName', 'id']).execute();
  await schema
    .createIndex('usersByRole')
    .on('users')
    .columns(['institutionId', 'role', 'sortName', 'id'])
    .execute();
  await schema
    .createTable('codes')
    .addColumn('userId', 'text', (column) => ownedBy('users')(column).primaryKey())
    .addColumn('hash', 'text', (column) => column.notNull().unique())
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('mailedHash', 'text', (column) => column.unique())
    .addColumn('mailDueAt', 'bigint')
    .addColumn('mailOrigin', 'text')
    .addColumn('mailError', 'text')
    .execute();
  await schema.createIndex('codesByMailDue').on('codes').column('mailDueAt').execute();
  await schema
    .createTable('signIns')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('generation', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createIndex('signInsByUser').on('signIns').column('userId').execute();
  await schema
    .createTable('signInTries')
    .addColumn('key', 'text', primary)
    .addColumn('tries', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}

async function createCourses({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('courses')
    .addColumn('id', 'text', primary)
    .addColumn('institutionId', 'text', ownedBy('institutions'))
    .addColumn('name', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('allowStudentBoardPosts', 'integer', required)
    .addColumn('chatEnabled', 'integer', required)
    .addColumn('boardEnabled', 'integer', required)
    .addColumn('notesSharingEnabled', 'integer', required)
    .addColumn('quizzesEnabled', 'integer', required)
    .addColumn('filesEnabled', 'integer', required)
    .addColumn('translationEnabled', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('deletedAt', 'bigint')
    .execute();
  await schema
    .createIndex('coursesByName')
    .on('courses')
    .columns(['institutionId', 'sortName', 'id'])
    .execute();
  await schema
    .createTable('enrolments')
    .addColumn('courseId', 'text', ownedBy('courses'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('role', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('grantedBy', 'text', required)
    .addColumn('grantedAt', 'bigint', required)
    .addPrimaryKeyConstraint('enrolmentsKey', ['courseId', 'userId'])
    .execute();
  await schema.createIndex('enrolmentsByUser').on('enrolments').columns(['userId', 'state']).execute();
}

async function createNotifications({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('notices')
    .addColumn('id', 'text', primary)
    .addColumn('courseId', 'text', ownedBy('courses'))
    .addColumn('eventKey', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('targetType', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('title', 'text', required)
    .addUniqueConstraint('noticesOnce', ['courseId', 'eventKey'])
    .execute();
  await schema
    .createTable('notifications')
    .addColumn('noticeId', 'text', ownedBy('notices'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('courseId', 'text', required)
    .addColumn('read', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('notificationsKey', ['noticeId', 'userId'])
    .execute();
  await schema
    .createIndex('notificationsByUser')
    .on('notifications')
    .columns(['userId', 'createdAt', 'noticeId', 'read', 'courseId'])
    .execute();
}

async function createFiles({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('uploads')
    .addColumn('id', 'text', primary)
    .addColumn('courseId', 'text', ownedBy('courses'))
    .addColumn('uploaderId', 'text', ownedBy('users'))
    .addColumn('kind', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('storageKey', 'text', required)
    .addColumn('sizeBytes', 'bigint', required)
    .addColumn('storedBytes', 'bigint', required)
    .addColumn('completed', 'integer', required)
    .addColumn('touchedAt', 'bigint', required)
    .execute();
  await schema
    .createTable('files')
    .addColumn('id', 'text', primary)
    .addColumn('courseId', 'text', ownedBy('courses'))
    .addColumn('name', 'text', required)
    .addColumn('sizeBytes', 'bigint', required)
    .addColumn('mime', 'text', required)
    .addColumn('storageKey', 'text', required)
    .addColumn('uploaderId', 'text', ownedBy('users'))
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('filesByCourse').on('files').columns(['courseId', 'createdAt', 'id']).execute();
  await schema.createTable('trash').addColumn('storageKey', 'text', primary).execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('meta')
    .addColumn('key', 'text', primary)
    .addColumn('value', 'text', required)
    .execute();
  await createPeople(db);
  await createCourses(db);
  await createNotifications(db);
  await createFiles(db);
}
