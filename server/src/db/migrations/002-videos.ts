import type { Kysely } from 'kysely';
import { ownedBy, primary, required } from '../columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('videos')
    .addColumn('id', 'text', primary)
    .addColumn('courseId', 'text', ownedBy('courses'))
    .addColumn('title', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('sourceLang', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('videosInOrder').on('videos').columns(['courseId', 'position', 'id']).execute();
}
