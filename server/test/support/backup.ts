import { createHash, randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { fileRoutes } from '@vlm/contract/files';
import { uploadRoutes } from '@vlm/contract/uploads';
import { expect, onTestFinished } from 'vitest';
import { isChunk } from '../../src/adapters/storage/storage';
import { backUp } from '../../src/commands/backup';
import { restore } from '../../src/commands/restore';
import { readConfig } from '../../src/config';
import type { Context } from '../../src/context';
import { tableNames } from '../../src/db/bulk';
import { allJobs } from '../../src/features';
import { startServer } from '../../src/server';
import type { Client } from './client';
import { play, useEverything } from './core-job';
import type { TestServer } from './server';
import { emptySettings } from './settings';

export async function tempFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'vlm-backup-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function emptyConfig(more = {}) {
  const settings = await emptySettings();
  onTestFinished(settings.remove);
  return readConfig({ ...settings.env, ...more });
}

export async function serverOn(config) {
  const server = await startServer(config);
  onTestFinished(server.close);
  return server;
}

export async function download(reader: Client, id: string) {
  const { downloadUrl } = await reader.call(fileRoutes.get, { params: { id } });
  return Buffer.from(await (await fetch(reader.url + downloadUrl)).arrayBuffer());
}

/** Every row and every finished object, once no job has anything left to do. */
async function contentsOf(ctx: Context) {
  await expect.poll(async () => (await Promise.all(allJobs.map((job) => job.due(ctx)))).flat()).toEqual([]);
  const contents = {};
  for (const table of await tableNames(ctx.db))
    contents[table] = (await ctx.db.selectFrom(table).selectAll().execute())
      .map((row) => JSON.stringify(row))
      .sort();
  for (const { key } of await Readable.from(ctx.storage.list('')).toArray())
    if (!isChunk(key))
      contents[key] = createHash('sha1')
        .update(await buffer(await ctx.storage.read(key)))
        .digest('hex');
  return contents;
}

/** Fills a running server, backs it up, and checks that a restore with the `target` settings gives everything back. */
export async function expectRoundTrip(source: TestServer, target = {}) {
  const { course, instructor, student, video } = await useEverything(source.admin);
  const bytes = randomBytes(5000);
  const body = { courseId: course.id, kind: 'file', name: 'half.bin', sizeBytes: bytes.length } as const;
  const upload = await instructor.call(uploadRoutes.open, { body });
  await instructor.call(uploadRoutes.chunk, {
    params: upload,
    query: { offset: 0 },
    body: bytes.subarray(0, 2000),
  });
  const before = await contentsOf(source.ctx);

  const folder = await tempFolder();
  await backUp(source.ctx.config, folder);
  const config = await emptyConfig(target);
  await restore(config, folder);
  const { ctx, url } = await serverOn(config);

  expect(await contentsOf(ctx)).toEqual(before);
  expect(await play(student.at(url), video.id)).toBe(await play(student, video.id));
  const resumed = instructor.at(url);
  await resumed.call(uploadRoutes.chunk, {
    params: upload,
    query: { offset: 2000 },
    body: bytes.subarray(2000),
  });
  await resumed.call(uploadRoutes.complete, { params: upload });
  expect(await download(resumed, upload.id)).toEqual(bytes);
}
