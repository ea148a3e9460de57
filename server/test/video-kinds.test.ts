import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { probe } from '../src/adapters/ffmpeg/probe';
import { footageOf } from '../src/adapters/ffmpeg/stills';
import { coloursOf, fetchStream, heardIn, ladderIsDone, streamOf } from './support/playback';
import { type TestServer, testServer } from './support/server';
import { cachedFile, clip, ffmpeg, waitForVideo } from './support/videos';

let server: TestServer;
let room;
beforeAll(async () => {
  server = await testServer();
  room = await server.admin.addClass();
});
afterAll(() => server.close());

const lavfi = (graph: string) => ['-f', 'lavfi', '-i', graph];
/** Dark, and from the third second on, light. */
const picture = (rate = '25', seconds = 6, size = '160x90') =>
  lavfi(`color=0x303030:${size}:r=${rate}:d=${seconds},drawbox=c=0xd0d0d0:t=fill:enable='gte(t,3)'`);
/** Silent, and from the third second on, a tone. */
const sound = (seconds = 6) => lavfi(`aevalsrc='gte(t,3)*sin(2765*t)/4':s=48000:d=${seconds}`);
const both = [...picture(), ...sound()];
const h264 = ['-c:v', 'libx264', '-preset', 'veryfast', '-pix_fmt', 'yuv420p', '-g', '50'];
const made = async (extension: string, ...args: string[]) => readFile(await cachedFile(extension, args));

async function processed(bytes: Buffer) {
  return waitForVideo(
    room.instructor,
    await room.instructor.upload(room.course.id, 'video', 'lecture', bytes),
  );
}

/** The first rendition and the ladder. */
async function played(bytes: Buffer) {
  const video = await processed(bytes);
  expect(video.error).toBeNull();
  const first = await fetchStream(server, video.playbackUrl!);
  await ladderIsDone(server, video.id);
  const last = await fetchStream(server, video.playbackUrl!);
  const distinct = (tracks) => [
    ...new Map(tracks.filter(Boolean).map((track) => [track.url.href, track])).values(),
  ];
  return {
    video,
    pictures: distinct([...first.pictures, ...last.pictures]),
    sounds: distinct([first.sound, last.sound]),
  };
}

const pauses = ['-vf', "select='eq(n,0)+between(n,75,80)'", '-fps_mode', 'vfr'];
const kinds: Record<string, [seconds: number, bytes: () => Promise<Buffer>]> = {
  '23.976 frames a second': [6, () => made('mp4', ...picture('24000/1001'), ...sound(), ...h264)],
  '7 frames a second': [6, () => made('avi', ...picture('7'), ...sound(), '-c:v', 'mjpeg', '-c:a', 'pcm_u8')],
  '144 frames a second': [6, () => made('mkv', ...picture('144'), ...sound(), ...h264, '-c:a', 'flac')],
  'one frame a second': [6, () => made('mp4', ...picture('1'), ...sound(), ...h264)],
  'a recorder that skips repeated frames': [6, () => made('mov', ...both, ...pauses, ...h264)],
  'sound that outlasts the picture': [20, () => made('mp4', ...picture(), ...sound(20), ...h264)],
  'a picture that outlasts the sound': [20, () => made('mp4', ...picture('25', 20), ...sound(), ...h264)],
  'a picture that starts late': [
    6,
    () => made('mkv', ...both, '-vf', 'trim=start=2', '-fps_mode', 'vfr', ...h264),
  ],
  'a broadcast whose picture starts late': [
    6,
    () => made('ts', ...both, '-vf', 'trim=start=2', '-fps_mode', 'vfr', ...h264),
  ],
  'a hole in the sound': [
    6,
    () => made('mkv', ...both, '-af', "aselect='not(between(t,1,2))'", '-c:a', 'aac', ...h264),
  ],
  'keyframes far apart': [
    20,
    () => made('mp4', ...picture('25', 20), ...sound(20), ...h264, '-g', '999', '-sc_threshold', '0'),
  ],
  'open groups of pictures': [
    6,
    () => made('mp4', ...both, ...h264, '-x264-params', 'open-gop=1:b-adapt=0:keyint=27'),
  ],
  'full range': [6, () => made('mp4', ...both, ...h264, '-pix_fmt', 'yuvj420p')],
  'rich sound': [6, () => made('mp4', ...both, ...h264, '-ac', '2', '-ar', '96000', '-b:a', '320k')],
  RGB: [6, () => made('mov', ...both, '-c:v', 'qtrle', '-c:a', 'alac')],
  ProRes: [6, () => made('mov', ...both, '-c:v', 'prores', '-c:a', 'pcm_s24le')],
  'Flash video': [6, () => made('flv', ...both, '-c:v', 'flv1', '-c:a', 'libmp3lame', '-ar', '22050')],
  MXF: [6, () => made('mxf', ...both, '-c:v', 'mpeg2video')],
  'H.264 in AVI': [6, () => made('avi', ...both, ...h264, '-c:a', 'ac3')],
  'fragmented MP4': [6, () => made('mp4', ...both, ...h264, '-movflags', 'frag_keyframe+delay_moov')],
  'two recordings joined, of two sizes': [
    12,
    async () =>
      Buffer.concat([
        await made('ts', ...both, ...h264, '-c:a', 'aac'),
        await made('ts', ...picture('25', 6, '128x96'), ...sound(), ...h264, '-c:a', 'aac'),
      ]),
  ],
};

test.concurrent.for(Object.entries(kinds))(
  '%s: whole, in step and true to its greys',
  async ([, [seconds, bytes]]) => {
    const { video, pictures, sounds } = await played(await bytes());
    expect(video.durationSec).toBe(seconds);
    for (const track of [...pictures, ...sounds]) expect(Math.abs(track.seconds - seconds)).toBeLessThan(0.3);
    for (const track of pictures) {
      expect(Math.max(...track.segments.map((segment) => segment.seconds))).toBeLessThan(13);
      const colourAt = await coloursOf(track.bytes);
      const greys = [0.5, 2.75, 3.25, 5.5].map((time) => colourAt(time, 0.5, 0.5)[1]);
      const near = (grey: number) => expect.toSatisfy((found) => Math.abs(found - grey) < 6, `about ${grey}`);
      expect(greys).toEqual([0x30, 0x30, 0xd0, 0xd0].map(near));
    }
    for (const track of sounds) expect([2.85, 3.12].map(await heardIn(track.bytes))).toEqual([false, true]);
  },
);

test('a still picture is shown for as long as its sound lasts', async () => {
  const { pictures } = await played(await made('mp4', ...picture('25', 0.04), ...sound(30), ...h264));
  for (const track of pictures) expect(track.seconds).toBeCloseTo(30, 0);
});

test.for(['m4a', 'wav', 'flac', 'opus', 'aac'])('sound alone plays from %s', async (extension) => {
  const { video, pictures, sounds } = await played(await made(extension, ...sound()));
  expect([video, pictures]).toMatchObject([{ durationSec: 6, posterUrl: null, qualities: [] }, []]);
  expect([2.85, 3.12].map(await heardIn(sounds[0].bytes))).toEqual([false, true]);
});

test('PQ is tone-mapped: white paper stays light, and a lamp is lighter still', async () => {
  // In ten bits, 573 is 203 nits, the white of a page, and 723 is 1,000 nits.
  const levels = "format=yuv420p10le,geq=lum='if(lt(X,W/3),64,if(lt(X,2*W/3),573,723))':cb=512:cr=512";
  const tags = 'setparams=color_primaries=bt2020:color_trc=smpte2084:colorspace=bt2020nc';
  const { pictures } = await played(
    await made(
      'mkv',
      ...lavfi(`color=s=160x90:d=1,${levels},${tags}`),
      '-c:v',
      'ffv1',
      '-color_trc',
      'smpte2084',
    ),
  );
  for (const { bytes } of pictures) {
    expect(await streamOf(bytes)).toMatchObject({ pix_fmt: 'yuv420p', color_transfer: 'bt709' });
    const colourAt = await coloursOf(bytes);
    const [black, paper, lamp] = [0.1, 0.5, 0.9].map((x) => colourAt(0.5, x, 0.5)[1]);
    expect([black < 5, paper > 220, lamp > paper + 10]).toEqual([true, true, true]);
  }
});

test('each language inside a file becomes a track, and the default one is the source', async () => {
  const srt = join(server.ctx.scratchDir, 'cues.srt');
  await writeFile(srt, '1\n00:00:01,000 --> 00:00:02,000\nHallo\n');
  const path = join(server.ctx.scratchDir, 'languages.mkv');
  await ffmpeg.run([
    ...['-i', await clip(), '-i', srt, '-map', '0', '-map', '1', '-map', '1', '-c', 'copy', '-c:s:1', 'ass'],
    ...['-metadata:s:s:0', 'language=fre', '-metadata:s:s:1', 'language=ger'],
    ...['-disposition:s:0', '0', '-disposition:s:1', 'default', path],
  ]);
  const { sourceLang, tracks } = await processed(await readFile(path));
  expect([sourceLang, tracks.map(({ lang }) => lang).sort()]).toEqual(['de', ['de', 'fr']]);
});

const firstPart = (bytes: Buffer) => bytes.subarray(0, 0.7 * bytes.length);
const long = [...lavfi('testsrc2=64x36:r=5:d=200'), ...h264];
const broken: Record<string, [cause: RegExp, bytes: () => Promise<Buffer>]> = {
  'a long MP4 that is cut short': [
    /3:20/,
    () => made('mp4', ...long, '-movflags', 'faststart').then(firstPart),
  ],
  'an MKV that is cut short': [/cut short/, () => made('mkv', ...long).then(firstPart)],
  'an AVI that is cut short': [/cut short/, () => made('avi', ...long, '-c:v', 'mpeg4').then(firstPart)],
  'a picture of nothing but damage': [
    /damaged/,
    async () => {
      const bytes = await made('mp4', ...long, '-movflags', 'faststart');
      return bytes.fill(0, bytes.indexOf('mdat') + 4);
    },
  ],
  'a photograph': [/cannot be read/, () => made('png', ...picture(), '-frames:v', '1')],
  'more than a day': [/24 hours/, () => made('mkv', ...picture('1/50000', 150_000), ...h264)],
  'a playlist that names a file on the server': [
    /cannot be read/,
    async () =>
      Buffer.from(`#EXTM3U\n#EXT-X-TARGETDURATION:4\n#EXTINF:4,\n${await clip()}\n#EXT-X-ENDLIST\n`),
  ],
};

test.for(Object.entries(broken))('%s fails with its cause', async ([, [cause, bytes]]) => {
  const { state, error } = await processed(await bytes());
  expect([state, error]).toEqual(['failed', expect.stringMatching(cause)]);
});

const page = 'smptebars=640x360:r=25:d=4';
const scenery = 'color=gray:64x36:r=25:d=4,noise=alls=60,scale=640:360';
const person = (size: string) =>
  `[back];testsrc2=${size}:d=4,noise=alls=20:allf=t[front];[back][front]overlay`;
test.for([
  ['slides', 'a still page', page],
  ['slides', 'a page with the speaker in a corner', page + person('128x72')],
  ['slides', 'a photograph', scenery],
  ['camera', 'a speaker far from a fixed camera', scenery + person('60x120')],
  ['camera', 'a page with a film over half of it', page + person('320x360')],
])('%s: %s', async ([footage, , graph]) => {
  const source = await probe(ffmpeg, await cachedFile('mp4', [...lavfi(graph), ...h264]));
  expect(await footageOf(ffmpeg, source, 3)).toBe(footage);
});
