import type { Migration } from 'kysely';
import * as core from './001-core';
import * as videos from './002-videos';
import * as subtitles from './003-subtitles';
import * as translations from './004-translations';
import * as discussion from './005-discussion';
import * as assessment from './006-assessment';
import * as largeClasses from './007-large-classes';

/** Applied in the order of their names. A released migration never changes: add another. */
export const migrations: Record<string, Migration> = {
  '001-core': core,
  '002-videos': videos,
  '003-subtitles': subtitles,
  '004-translations': translations,
  '005-discussion': discussion,
  '006-assessment': assessment,
  '007-large-classes': largeClasses,
};
