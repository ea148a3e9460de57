import type { ChatMessage, ChatPage } from '@vlm/contract/chat';

/** The end of a course's chat, with no hole in it. */
export interface ChatLog {
  /** Oldest first. */
  messages: ChatMessage[];
  /** Every change up to this one is in the log. */
  revision: number;
  /** Changes that were heard after a gap. */
  ahead: number[];
  /** The cursor of the page before `messages`. */
  earlier?: string;
  /** Deletions outrank any copy of their message, also one that arrives after them. */
  deleted: Record<string, true>;
}

export const logOf = ({ items, revision, nextCursor }: ChatPage): ChatLog => ({
  messages: items,
  revision,
  ahead: [],
  earlier: nextCursor,
  deleted: {},
});

function merged(log: ChatLog, added: ChatMessage[], deletedIds: string[]): ChatLog {
  const deleted = { ...log.deleted };
  for (const id of deletedIds) deleted[id] = true;
  const byId = new Map(log.messages.map((message) => [message.id, message]));
  for (const message of added) if (!byId.get(message.id)?.deleted) byId.set(message.id, message);
  const messages = [...byId.values()]
    .map((message) =>
      deleted[message.id] && !message.deleted ? { ...message, text: '', deleted: true } : message,
    )
    .sort((a, b) => a.position - b.position);
  return { ...log, messages, deleted };
}

function advanced(log: ChatLog): ChatLog {
  let { revision } = log;
  while (log.ahead.includes(revision + 1)) revision++;
  return { ...log, revision, ahead: log.ahead.filter((heard) => heard > revision) };
}

/** Adds sent or deleted messages. Those from before the log's start wait until their page is loaded. */
export function withChanges(log: ChatLog, changes: ChatMessage[], revision = log.revision): ChatLog {
  const start = log.earlier ? (log.messages[0]?.position ?? 0) : 0;
  const inRange = changes.filter((message) => message.position >= start);
  const deletedIds = changes.filter((message) => message.deleted).map((message) => message.id);
  return advanced({ ...merged(log, inRange, deletedIds), revision: Math.max(log.revision, revision) });
}

export const withDeletion = (log: ChatLog, id: string): ChatLog => merged(log, [], [id]);

export const withEarlier = (log: ChatLog, page: ChatPage): ChatLog => ({
  ...merged(log, page.items, []),
  earlier: page.nextCursor,
});

/** Counts one live change. It waits in `ahead` while another before it is missing. */
export const counted = (log: ChatLog, revision: number): ChatLog =>
  advanced({ ...log, ahead: [...log.ahead, revision] });
