export type DiscussionTables = Record<never, never>;
