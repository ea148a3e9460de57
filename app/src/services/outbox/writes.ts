import type { ReplyDraft, ThreadDraft } from '@vlm/contract/board';
import type { ChatDraft } from '@vlm/contract/chat';
import type { NoteFields } from '@vlm/contract/notes';

/** Something that the user did. The server knows each by its `id`, so sending it twice does no harm. */
export type Write = { id: string; courseId: string } & (
  | ({ kind: 'message' } & ChatDraft)
  | ({ kind: 'thread' } & ThreadDraft)
  | ({ kind: 'reply'; threadId: string } & ReplyDraft)
  | ({ kind: 'note'; noteId: string; baseVersion?: string; videoTitle: string | null } & NoteFields)
  | { kind: 'noteRemoval'; noteId: string }
);

interface Waiting {
  /** Epoch milliseconds, later for each write than for the one before. */
  queuedAt: number;
  /** Why the server would not take it. Such a write is a draft, and is not sent again unless the user asks. */
  refusal?: string;
}

export type Queued<Kind extends Write['kind'] = Write['kind']> = Extract<Write, { kind: Kind }> & Waiting;

/** What the user typed. */
export function textOf(write: Write): string {
  if (write.kind === 'noteRemoval') return '';
  if (write.kind === 'message') return write.text;
  return write.kind === 'reply' ? write.body : `${write.title}\n\n${write.body}`;
}
