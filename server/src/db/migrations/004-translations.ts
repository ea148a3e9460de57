import type { Kysely } from 'kysely';
import { ownedBy, primary, required } from '../columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('translationJobs')
    .addColumn('id', 'text', primary)
    .addColumn('videoId', 'text', ownedBy('videos'))
    .addColumn('targetLang', 'text', required)
    .addColumn('sourceRevision', 'text', required)
    .addColumn('engine', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('requestedBy', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('cueCount', 'integer', required)
    .addColumn('finishedCount', 'integer', required)
    .addColumn('modelProgress', 'double precision')
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('oneJobPerLanguage', ['videoId', 'targetLang'])
    .execute();
  await schema.createIndex('translationJobsByUser').on('translationJobs').column('requestedBy').execute();

  await schema
    .createTable('translatedCues')
    .addColumn('jobId', 'text', ownedBy('translationJobs'))
    .addColumn('sequence', 'integer', required)
    .addColumn('index', 'integer', required)
    .addColumn('startMs', 'bigint', required)
    .addColumn('endMs', 'bigint', required)
    .addColumn('text', 'text', required)
    .addPrimaryKeyConstraint('translatedCuesKey', ['jobId', 'sequence'])
    .execute();

  await schema
    .createTable('translationPlayheads')
    .addColumn('jobId', 'text', ownedBy('translationJobs'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('atMs', 'bigint', required)
    .addColumn('askedAt', 'bigint', required)
    .addPrimaryKeyConstraint('translationPlayheadsKey', ['jobId', 'userId'])
    .execute();
  await schema
    .createIndex('translationPlayheadsByUser')
    .on('translationPlayheads')
    .column('userId')
    .execute();
}
