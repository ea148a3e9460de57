import type { Kysely } from 'kysely';
import type { AssessmentTables } from './assessment';
import type { CoreTables } from './core';
import type { DiscussionTables } from './discussion';
import type { SubtitleTables } from './subtitles';
import type { TranslationTables } from './translations';
import type { VideoTables } from './videos';

export interface Tables
  extends CoreTables, VideoTables, SubtitleTables, TranslationTables, DiscussionTables, AssessmentTables {}

export type Db = Kysely<Tables>;
