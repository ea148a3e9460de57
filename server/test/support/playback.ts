import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, vi } from 'vitest';
import type { TestServer } from './server';
import { ffmpeg } from './videos';

async function get(url: URL, headers = {}) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`${url.pathname.split('/').at(-1)} answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** One rendition, fetched range by range as a player does. */
export async function fetchTrack(url: URL) {
  const playlist = (await get(url)).toString();
  const [, name, initBytes] = /#EXT-X-MAP:URI="(.+?)",BYTERANGE="(\d+)@0"/.exec(playlist)!;
  const range = (offset: number, length: number) =>
    get(new URL(name, url), { range: `bytes=${offset}-${offset + length - 1}` });
  const init = await range(0, Number(initBytes));
  const segments: { start: number; seconds: number; bytes: Buffer }[] = [];
  let seconds = 0;
  for (const [, length, size, offset] of playlist.matchAll(
    /#EXTINF:([\d.]+),\n#EXT-X-BYTERANGE:(\d+)@(\d+)/g,
  )) {
    segments.push({
      start: seconds,
      seconds: Number(length),
      bytes: await range(Number(offset), Number(size)),
    });
    seconds += Number(length);
  }
  return {
    url,
    init,
    segments,
    seconds,
    bytes: Buffer.concat([init, ...segments.map(({ bytes }) => bytes)]),
  };
}

export async function fetchStream(server: { url: string }, playbackUrl: string) {
  const url = new URL(playbackUrl, server.url);
  const master = (await get(url)).toString();
  const variants = [...master.matchAll(/#EXT-X-STREAM-INF:(.*)\n(.+)/g)];
  const pictures = variants.filter(([, attributes]) => attributes.includes('RESOLUTION'));
  const sound = pictures.length > 0 ? /#EXT-X-MEDIA:.*URI="(.+?)"/.exec(master)?.[1] : variants[0][2];
  return {
    master,
    pictures: await Promise.all(pictures.map(([, , name]) => fetchTrack(new URL(name, url)))),
    sound: sound ? await fetchTrack(new URL(sound, url)) : undefined,
  };
}

async function pipeThrough(program: string, args: string[], bytes: Buffer) {
  const running = promisify(execFile)(program, ['-v', 'error', '-i', '-', ...args], {
    encoding: 'buffer',
    maxBuffer: 2 ** 28,
  });
  running.child.stdin!.on('error', () => {}).end(bytes);
  const { stdout, stderr } = await running;
  expect(stderr.toString()).toBe('');
  return stdout;
}

export async function streamOf(bytes: Buffer) {
  const ffprobe = ffmpeg.path.replace(/ffmpeg$/, 'ffprobe');
  return JSON.parse((await pipeThrough(ffprobe, ['-show_streams', '-of', 'json'], bytes)).toString())
    .streams[0];
}

const [GRID, FPS, RATE] = [20, 20, 8000];

/** Decodes a picture. The function gives the colour at a time, and at shares of the width and height. */
export async function coloursOf(bytes: Buffer) {
  const filters = `scale=${GRID}:${GRID}:flags=area+accurate_rnd+full_chroma_int,format=rgb24,fps=${FPS}`;
  const rgb = await pipeThrough(ffmpeg.path, ['-vf', filters, '-f', 'rawvideo', '-'], bytes);
  return (seconds: number, x: number, y: number) => {
    const at = 3 * ((Math.floor(seconds * FPS) * GRID + Math.floor(y * GRID)) * GRID + Math.floor(x * GRID));
    return [...rgb.subarray(at, at + 3)];
  };
}

/** Decodes sound. The function says whether anything is heard in the twentieth of a second from a time. */
export async function heardIn(bytes: Buffer) {
  const pcm = await pipeThrough(ffmpeg.path, ['-ac', '1', '-ar', `${RATE}`, '-f', 'u8', '-'], bytes);
  return (seconds: number) =>
    pcm.subarray(seconds * RATE, (seconds + 0.05) * RATE).some((sample) => Math.abs(sample - 128) > 3);
}

export const stageOf = async (server: TestServer, id: string) =>
  (await server.ctx.db.selectFrom('videos').select('stage').where('id', '=', id).executeTakeFirst())?.stage;

export const ladderIsDone = (server: TestServer, id: string) =>
  vi.waitFor(async () => expect(await stageOf(server, id)).toBe('done'), { timeout: 110_000 });
