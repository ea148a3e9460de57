export type SubtitleTables = Record<never, never>;
