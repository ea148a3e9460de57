import { attemptRoutes } from '@vlm/contract/quizzes';
import { saveSession } from '../src/lib/session';
import { AnswerSaver } from '../src/services/answerSaver';
import { anAttempt } from './support/quizzes';
import { aSession, refusal, server } from './support/render';

const sent = () => server.calls(attemptRoutes.save).map(({ body }) => body.value.join());
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const echo = ({ body }) => body;
const lose = () => Promise.reject(new Error('lost'));

let saver: AnswerSaver;
beforeEach(async () => {
  await saveSession(aSession());
  jest.useFakeTimers();
  server.on(attemptRoutes.save, echo);
  saver = new AnswerSaver(anAttempt('course'));
});
afterEach(() => jest.useRealTimers());

test('steady typing is saved as it goes, not only when it stops', async () => {
  for (const typed of ['a', 'ab', 'abc', 'abcd', 'abcde']) {
    saver.change('q', [typed], 1000);
    await pass(400);
  }
  expect(sent()).toEqual(['abc']);
  expect(saver.store.get().unsaved).toEqual(['q']);
  expect(await saver.flush()).toBe(true);
  expect(sent()).toEqual(['abc', 'abcde']);
});

test('a slow reply to an older change neither overwrites a newer one nor marks it saved', async () => {
  const replies = [];
  server.on(attemptRoutes.save, ({ body }) => new Promise((resolve) => replies.push(() => resolve(body))));
  saver.change('q', ['first']);
  await pass();
  saver.change('q', ['second']);
  saver.change('q', ['third']);
  replies[0]();
  await pass();
  expect(saver.store.get()).toMatchObject({ values: { q: ['third'] }, unsaved: ['q'] });
  replies[1]();
  await pass();
  expect(saver.store.get().unsaved).toEqual([]);
  expect(sent()).toEqual(['first', 'third']);
});

test('revisions rise, also past a stored one and when the clock goes back', async () => {
  const stored = Date.now() + 60_000;
  saver.merge(anAttempt('course', { answers: { q: ['old'] }, revisions: { q: stored } }));
  for (const value of ['one', 'two']) {
    saver.change('q', [value]);
    await pass();
    jest.setSystemTime(0);
  }
  expect(server.calls(attemptRoutes.save).map(({ body }) => body.revision)).toEqual([stored + 1, stored + 2]);
});

test('a failed save is sent again, and holds up no other question', async () => {
  server.on(attemptRoutes.save, (request) => (request.params.questionId === 'q' ? lose() : echo(request)));
  saver.change('q', ['kept']);
  saver.change('other', ['fine']);
  expect(await saver.flush()).toBe(false);
  expect(saver.store.get()).toMatchObject({ unsaved: ['q'], failure: {} });
  server.on(attemptRoutes.save, echo);
  await pass(2000);
  expect(saver.store.get()).toEqual({ values: { q: ['kept'], other: ['fine'] }, unsaved: [], over: false });
});

test('a refetch keeps unsaved changes, and confirms one whose reply was lost', async () => {
  server.on(attemptRoutes.save, lose);
  saver.change('q', ['mine']);
  await pass();
  saver.merge(anAttempt('course', { answers: { q: ['older'] }, revisions: { q: 1 } }));
  expect(saver.store.get()).toMatchObject({ values: { q: ['mine'] }, unsaved: ['q'] });
  const { revision } = server.calls(attemptRoutes.save)[0].body;
  saver.merge(anAttempt('course', { answers: { q: ['mine'] }, revisions: { q: revision } }));
  expect(saver.store.get()).toMatchObject({ unsaved: [], failure: undefined });
});

test("another device's later answer is shown in place of this one's", async () => {
  server.on(attemptRoutes.save, ({ body }) => ({ value: ['theirs'], revision: body.revision + 1 }));
  saver.change('q', ['mine']);
  await pass();
  expect(saver.store.get()).toMatchObject({ values: { q: ['theirs'] }, unsaved: [] });
});

test('what was typed just before the screen closed is still sent', async () => {
  const stop = saver.run();
  await pass();
  saver.change('q', ['last words'], 1000);
  stop();
  await pass();
  expect(sent()).toEqual(['last words']);
});

test('it stops trying once the attempt is over, or it is stopped', async () => {
  server.on(attemptRoutes.save, lose);
  const stop = saver.run();
  saver.change('q', ['late']);
  await pass();
  stop();
  await pass(10_000);
  expect(sent()).toHaveLength(1);

  server.on(attemptRoutes.save, refusal(409, 'This attempt has ended.', { code: 'attempt_over' }));
  saver.run();
  await pass(10_000);
  expect(sent()).toHaveLength(2);
  expect(saver.store.get()).toMatchObject({ over: true, unsaved: ['q'] });
});
