import type { ChatMessage } from '@vlm/contract/chat';
import fc from 'fast-check';
import { counted, logOf, withChanges, withDeletion, withEarlier } from '../src/lib/chatLog';
import { parseClock } from '../src/lib/clockTime';
import { formatClock } from '../src/lib/format';

const sentAt = (position: number) =>
  ({ id: `m${position}`, position, revision: position, text: 'words', deleted: false }) as ChatMessage;

test('whatever frames are lost, repeated or reordered, one catch-up gives the true chat', () => {
  const actions = fc.array(fc.option(fc.nat(), { freq: 2 }), { minLength: 1, maxLength: 30 });
  const property = fc.property(actions, fc.array(fc.nat()), (actions, arrivals) => {
    const chat: ChatMessage[] = [];
    const frames: ChatMessage[] = [];
    for (const action of actions) {
      const revision = frames.length + 1;
      const target = action === null ? undefined : chat[action % (chat.length + 1)];
      if (target && !target.deleted)
        frames.push({ ...Object.assign(target, { deleted: true, text: '', revision }) });
      else frames.push({ ...chat[chat.push(sentAt(revision)) - 1] });
    }

    let log = logOf({ items: [], revision: 0 });
    for (const frame of arrivals.map((index) => frames[index % frames.length]))
      log = counted(frame.deleted ? withDeletion(log, frame.id) : withChanges(log, [frame]), frame.revision);
    const since = log.revision;
    log = withChanges(
      log,
      chat.filter(({ revision }) => revision > since),
      frames.length,
    );

    const shown = ({ id, text, deleted }: ChatMessage) => ({ id, text, deleted });
    expect(log.messages.map(shown)).toEqual(chat.map(shown));
  });
  fc.assert(property, { seed: 8, numRuns: 300 });
});

test('frames heard during a catch-up count, so a busy chat does not keep asking', () => {
  const behind = [3, 4, 5].reduce(counted, logOf({ items: [sentAt(1)], revision: 1 }));
  expect(behind.revision).toBe(1);
  expect(withChanges(behind, [sentAt(2), sentAt(3)], 3).revision).toBe(5);
});

test('the deletion of an earlier message leaves no hole, and holds against a page that was under way', () => {
  const latest = logOf({ items: [sentAt(3)], revision: 3, nextCursor: 'more' });
  const log = withChanges(latest, [{ ...sentAt(1), text: '', deleted: true, revision: 4 }], 4);
  expect(log.messages).toEqual([sentAt(3)]);
  const { messages } = withEarlier(log, { items: [sentAt(1), sentAt(2)], revision: 3 });
  expect(messages.map(({ text }) => text)).toEqual(['', 'words', 'words']);
});

test('a time reads back as it is shown or typed, and an unclear one is refused', () => {
  fc.assert(
    fc.property(fc.nat(400_000), (seconds) => parseClock(formatClock(seconds)) === seconds),
    { seed: 8 },
  );
  expect(['1:05', ' 01 : 05 ', '65', '１：０５', '0:01:05'].map(parseClock)).toEqual([65, 65, 65, 65, 65]);
  for (const typed of ['', '1:5', '1.05', '1:65', '-1', '1:00:00:00', 'soon'])
    expect(parseClock(typed)).toBeUndefined();
});
