import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { boardRoutes } from '@vlm/contract/board';
import { chatRoutes } from '@vlm/contract/chat';
import { noteRoutes } from '@vlm/contract/notes';
import { changeSettings, say, startThread, writeNote } from '../server/test/support/discussion';
import { addReadyVideo } from '../server/test/support/videos';
import { button, field, seen, tab } from './support/discussion';
import { test as base, expect, review, startBuiltServer } from './support/test';

interface Link {
  at(path: string): string;
  cut(): void;
  mend(): void;
}

/** A way to the server that can be cut. The browser's own offline mode spares open sockets and the service worker. */
const test = base.extend<{ link: Link }>({
  link: async ({ admin }, use) => {
    const open = new Set<Socket>();
    let up = true;
    const relay = createServer((near) => {
      if (!up) return near.destroy();
      const far = connect(Number(new URL(admin.url).port), '127.0.0.1');
      near.pipe(far).pipe(near);
      for (const end of [near, far]) {
        open.add(end);
        end.on('error', () => {}).on('close', () => [near, far].forEach((either) => either.destroy()));
      }
    }).listen(0, '127.0.0.1');
    await once(relay, 'listening');
    const cut = () => {
      up = false;
      for (const end of open) end.destroy();
    };
    const { port } = relay.address() as AddressInfo;
    await use({ at: (path) => `http://127.0.0.1:${port}/app/${path}`, cut, mend: () => void (up = true) });
    cut();
    relay.close();
  },
});

const banner = (page: Page) => page.getByText('You are offline').filter({ visible: true });

const shellIsKept = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

const isCached = (page: Page, ...texts: string[]) =>
  page.waitForFunction(
    (texts) => texts.every((text) => Object.values(localStorage).join().includes(text)),
    texts,
  );

async function send(page: Page, text: string) {
  await field(page, 'Message').fill(text);
  await field(page, 'Message').press('Enter');
  await expect(seen(page, text).first()).toBeVisible();
}

test('acceptance 12: a reply written offline is pending, then posts on reconnect', async ({ room, open }) => {
  const { id } = await startThread(room.classmate, room.course.id);
  const replies = async () => (await room.classmate.call(boardRoutes.replies, { params: { id } })).items;
  const page = await open(room.student, `threads/${id}`);
  await expect(seen(page, 'No replies yet')).toBeVisible();

  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
  await field(page, 'Reply').fill('Thursday works for me.');
  await button(page, 'Post reply').click();
  await expect(seen(page, 'Pending')).toBeVisible();
  await expect(seen(page, 'Thursday works for me.')).toBeVisible();
  await review(page, 'thread-pending');
  expect(await replies()).toEqual([]);

  await page.context().setOffline(false);
  await expect(seen(page, 'Pending')).toHaveCount(0);
  await expect(banner(page)).toHaveCount(0);
  await expect(seen(page, 'Thursday works for me.')).toBeVisible();
  expect(await replies()).toMatchObject([{ body: 'Thursday works for me.' }]);
});

test('a chat catches up on messages and deletions, in order', async ({ room, open, link }) => {
  const { course, classmate, instructor } = room;
  const doomed = await say(classmate, course.id, 'Line 0');
  await say(classmate, course.id, 'Line 1');
  const page = await open(room.student, link.at(`courses/${course.id}/chat`));
  await expect(seen(page, 'Line 0')).toBeVisible();

  link.cut();
  await expect(banner(page)).toBeVisible();
  await send(page, 'Line 4');
  await say(classmate, course.id, 'Line 2');
  await instructor.call(chatRoutes.remove, { params: { id: doomed.id } });
  await say(classmate, course.id, 'Line 3');
  link.mend();
  await expect(seen(page, 'Pending')).toHaveCount(0);
  await say(classmate, course.id, 'Line 5');

  const topToBottom = () =>
    page
      .getByText(/^Line \d|was deleted/)
      .evaluateAll((lines) =>
        lines
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((line) => line.textContent),
      );
  await expect
    .poll(topToBottom)
    .toEqual(['This message was deleted.', 'Line 1', 'Line 2', 'Line 3', 'Line 4', 'Line 5']);
});

test('with no network the app starts, shows its lists and keeps its queue', async ({ room, open, link }) => {
  const { course, student } = room;
  const params = { id: course.id };
  await say(room.classmate, course.id, 'Hello from Chen');
  await startThread(room.classmate, course.id);
  const note = await writeNote(student, course.id);
  const first = await open(student, link.at(''));
  await first.getByText(course.name).click();
  for (const name of ['Chat', 'Board', 'Notes']) await tab(first, name).click();
  await isCached(first, 'Hello from Chen', 'Lab partners', 'Stomata');
  await shellIsKept(first);
  const kept = await first.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(kept.filter((path) => !path.startsWith('/app/'))).toEqual([]);

  link.cut();
  await tab(first, 'Chat').click();
  await send(first, 'Written before the restart');
  const page = await first.context().newPage();
  await first.close();
  await page.goto(link.at(''));
  await expect(banner(page)).toBeVisible();
  await page.getByText(course.name).click();
  await tab(page, 'Chat').click();
  await expect(seen(page, 'Hello from Chen')).toBeVisible();
  await expect(seen(page, 'Written before the restart')).toBeVisible();
  await expect(seen(page, 'Pending')).toBeVisible();
  await review(page, 'chat-offline');
  await tab(page, 'Board').click();
  await seen(page, 'Lab partners').click();
  await expect(page.getByRole('heading', { name: 'Lab partners' })).toBeVisible();
  await button(page, 'Back').click();

  await tab(page, 'Notes').click();
  await seen(page, 'Stomata').click();
  for (const body of ['First edit', 'Second edit']) {
    await button(page, 'Edit note').click();
    await field(page, 'Body').fill(body);
    await button(page, 'Save').click();
    await expect(field(page, 'Body')).toHaveCount(0);
  }
  await writeNote(student, course.id, { body: 'From the laptop' }, note.id);

  link.mend();
  await expect
    .poll(async () => (await student.call(noteRoutes.list, { params })).items)
    .toMatchObject([
      { title: 'Stomata (other version)', body: 'Second edit' },
      { title: 'Stomata', body: 'From the laptop' },
    ]);
  expect((await student.call(chatRoutes.list, { params })).items).toHaveLength(2);
});

test('a transcript that was opened can be read after a start with no network', async ({
  room,
  open,
  link,
}) => {
  const subtitles =
    'WEBVTT\n\n00:01.000 --> 00:02.000\nLeaves catch light.\n\n00:50.000 --> 00:52.000\nRoots draw water.\n';
  await addReadyVideo(room.instructor, room.course.id, { seconds: 90, title: 'Plants', subtitles });
  const page = await open(room.student, link.at(`courses/${room.course.id}/videos`));
  await seen(page, 'Plants').click();
  await isCached(page, 'Roots draw water.', 'playbackUrl');
  await shellIsKept(page);

  link.cut();
  await page.goto(link.at(`courses/${room.course.id}/videos`));
  await expect(banner(page)).toBeVisible();
  await seen(page, 'Plants').first().click();
  await expect(seen(page, 'Roots draw water.')).toBeVisible();
  await review(page, 'player-offline');
});

test('two tabs share one queue, and a refused write stays as a draft', async ({ room, open, link }) => {
  const { course, student } = room;
  const address = link.at(`courses/${course.id}/chat`);
  const left = await open(student, address);
  const right = await left.context().newPage();
  await right.goto(address);
  for (const page of [left, right]) await expect(seen(page, 'No messages yet')).toBeVisible();

  link.cut();
  for (const [index, page] of [left, right, left, right].entries()) await send(page, `Line ${index}`);
  for (const page of [left, right]) await expect(seen(page, 'Pending')).toHaveCount(4);
  link.mend();
  for (const page of [left, right]) await expect(seen(page, 'Pending')).toHaveCount(0);
  const { items } = await student.call(chatRoutes.list, { params: { id: course.id } });
  expect(items.map(({ text }) => text)).toEqual(['Line 0', 'Line 1', 'Line 2', 'Line 3']);

  link.cut();
  await send(right, 'Too late');
  await changeSettings(room.instructor, course.id, { chatEnabled: false });
  link.mend();
  await expect(tab(right, 'Chat')).toHaveCount(0);
  await button(right, 'Review').click();
  await expect(seen(right, 'Too late')).toBeVisible();
  await expect(seen(right, 'Chat is switched off in this course.')).toBeVisible();
  await review(right, 'unsent');
});

test('an upgrade reaches a browser that has kept the old app', async ({ open }) => {
  const web = await mkdtemp(join(tmpdir(), 'vlm-web-'));
  await cp('dist/web', web, { recursive: true });
  const server = await startBuiltServer({ WEB_DIR: web });
  const change = async (name: string, from: RegExp, to: string) => {
    await writeFile(join(web, name), (await readFile(join(web, name), 'utf8')).replace(from, to));
    for (const packed of ['br', 'gz']) await rm(join(web, `${name}.${packed}`), { force: true });
  };
  try {
    const page = await open(undefined, `${server.url}/app/`);
    await shellIsKept(page);
    await change('index.html', /<head>/, '<head><meta name="release" content="next">');
    await change('service-worker.js', /version: "\w+"/, 'version: "next"');
    await page.reload();
    await expect(page.locator('meta[name=release]')).toBeAttached();
    await expect.poll(() => page.evaluate(() => caches.keys())).toEqual(['vlm-shell-next']);
    await server.stop();
    await page.reload();
    await expect(page.locator('meta[name=release]')).toBeAttached();
  } finally {
    await server.close();
    await rm(web, { recursive: true });
  }
});
