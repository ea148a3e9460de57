import type { NoteFields } from '@vlm/contract/notes';
import type { Flag } from '../columns';

// A deleted message, thread or reply keeps its row without its text, so that a late resend cannot bring it back.

export interface MessageRow {
  id: string;
  courseId: string;
  authorId: string;
  text: string;
  sentAt: number;
  deleted: Flag;
  position: number;
  revision: number;
}

interface PostRow {
  id: string;
  authorId: string;
  body: string;
  createdAt: number;
  removed: Flag;
}

export interface ThreadRow extends PostRow {
  courseId: string;
  title: string;
  pinned: Flag;
  /** Null unless it is an announcement. */
  announcedAt: number | null;
}

export interface ReplyRow extends PostRow {
  threadId: string;
}

export interface NoteRow extends NoteFields {
  id: string;
  courseId: string;
  ownerId: string;
  version: string;
  updatedAt: number;
}

/** An edit that was taken, and the note that it went into. It outlives that note. */
export interface NoteEditRow {
  courseId: string;
  ownerId: string;
  version: string;
  noteId: string;
}

export interface DiscussionTables {
  messages: MessageRow;
  threads: ThreadRow;
  replies: ReplyRow;
  notes: NoteRow;
  noteEdits: NoteEditRow;
}
