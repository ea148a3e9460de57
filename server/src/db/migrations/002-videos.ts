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
    .addColumn('stage', 'text', (column) => column.notNull().defaultTo('done'))
    .addColumn('processingProgress', 'double precision', (column) => column.notNull().defaultTo(0))
    .addColumn('durationSec', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('error', 'text')
    .addColumn('errorSource', 'text')
    .addColumn('posterKey', 'text')
    .addColumn('sourceLang', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('videosInOrder').on('videos').columns(['courseId', 'position', 'id']).execute();
  await schema.createIndex('videosByStage').on('videos').columns(['stage', 'createdAt']).execute();

  await schema
    .createTable('renditions')
    .addColumn('id', 'text', primary)
    .addColumn('videoId', 'text', ownedBy('videos'))
    .addColumn('kind', 'text', required)
    .addColumn('storageKey', 'text', required)
    .addColumn('sizeBytes', 'bigint', required)
    .addColumn('codec', 'text', required)
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required)
    .addColumn('fps', 'double precision', required)
    .addColumn('bitsPerSec', 'integer', required)
    .addColumn('peakBitsPerSec', 'integer', required)
    .addColumn('interim', 'integer', required)
    .addColumn('playlist', 'text', required)
    .addColumn('retiredAt', 'bigint')
    .execute();
  await schema.createIndex('renditionsOfVideo').on('renditions').column('videoId').execute();
  await schema.createIndex('renditionsRetired').on('renditions').column('retiredAt').execute();

  await schema
    .createTable('watchProgress')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('videoId', 'text', ownedBy('videos'))
    .addColumn('positionSec', 'integer', required)
    .addColumn('completed', 'integer', required)
    .addColumn('updatedAt', 'bigint', required)
    .addPrimaryKeyConstraint('watchProgressKey', ['userId', 'videoId'])
    .execute();
  await schema.createIndex('watchProgressOfVideo').on('watchProgress').column('videoId').execute();
}
