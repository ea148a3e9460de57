import type { Kysely } from 'kysely';
import { ownedBy, primary, required } from '../columns';

async function createChat({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('messages')
    .addColumn('id', 'text', primary)
    .addColumn('courseId', 'text', ownedBy('courses'))
    .addColumn('authorId', 'text', ownedBy('users'))
    .addColumn('text', 'text', required)
    .addColumn('sentAt', 'bigint', required)
    .addColumn('deleted', 'integer', required)
    .addColumn('position', 'bigint', required)
    .addColumn('revision', 'bigint', required)
    .addUniqueConstraint('messagesInOrder', ['courseId', 'position'])
    .addUniqueConstraint('messagesByRevision', ['courseId', 'revision'])
    .execute();
}

async function createBoard({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('threads')
    .addColumn('id', 'text', primary)
    .addColumn('courseId', 'text', ownedBy('courses'))
    .addColumn('authorId', 'text', ownedBy('users'))
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('pinned', 'integer', required)
    .addColumn('announcedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('removed', 'integer', required)
    .execute();
  await schema
    .createIndex('threadsInOrder')
    .on('threads')
    .columns(['courseId', 'removed', 'pinned', 'createdAt', 'id'])
    .execute();
  await schema
    .createIndex('threadsAnnounced')
    .on('threads')
    .columns(['courseId', 'removed', 'announcedAt', 'id'])
    .execute();
  await schema
    .createTable('replies')
    .addColumn('id', 'text', primary)
    .addColumn('threadId', 'text', ownedBy('threads'))
    .addColumn('authorId', 'text', ownedBy('users'))
    .addColumn('body', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('removed', 'integer', required)
    .execute();
  await schema
    .createIndex('repliesInOrder')
    .on('replies')
    .columns(['threadId', 'removed', 'createdAt', 'id'])
    .execute();
}

async function createNotes({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('notes')
    .addColumn('id', 'text', primary)
    .addColumn('courseId', 'text', ownedBy('courses'))
    .addColumn('ownerId', 'text', ownedBy('users'))
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('videoId', 'text', (column) => column.references('videos.id').onDelete('set null'))
    .addColumn('atSec', 'integer')
    .addColumn('visibility', 'text', required)
    .addColumn('version', 'text', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('notesByOwner')
    .on('notes')
    .columns(['ownerId', 'courseId', 'updatedAt', 'id'])
    .execute();
  await schema
    .createIndex('notesShared')
    .on('notes')
    .columns(['courseId', 'visibility', 'updatedAt', 'id'])
    .execute();
  await schema.createIndex('notesByVideo').on('notes').column('videoId').execute();
  await schema
    .createTable('noteEdits')
    .addColumn('courseId', 'text', ownedBy('courses'))
    .addColumn('ownerId', 'text', ownedBy('users'))
    .addColumn('version', 'text', required)
    .addColumn('noteId', 'text', required)
    .addPrimaryKeyConstraint('noteEditsKey', ['courseId', 'ownerId', 'version'])
    .execute();
  await schema.createIndex('noteEditsByOwner').on('noteEdits').column('ownerId').execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createChat(db);
  await createBoard(db);
  await createNotes(db);
}
