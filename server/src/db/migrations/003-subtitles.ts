import type { Kysely } from 'kysely';
import { ownedBy, primary, required } from '../columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('tracks')
    .addColumn('revision', 'text', primary)
    .addColumn('videoId', 'text', ownedBy('videos'))
    .addColumn('lang', 'text', required)
    .addColumn('origin', 'text', required)
    .addColumn('engine', 'text')
    .addColumn('cueCount', 'integer', required)
    // The large columns come last, so that SQLite reads the others without them.
    .addColumn('folded', 'text', required)
    .addColumn('cues', 'text', required)
    .addUniqueConstraint('tracksOneALanguage', ['videoId', 'lang'])
    .execute();
}
