import { readFileSync } from 'node:fs';
import { courseRoutes } from '@vlm/contract/courses';
import { limits } from '@vlm/contract/limits';
import { writeSubtitles } from '@vlm/contract/subtitle-files';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { videoRoutes } from '@vlm/contract/videos';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { findTrack, readCues, saveMachineTrack } from '../src/features/subtitles/service';
import { type TestServer, testServer } from './support/server';
import { addReadyVideo } from './support/videos';

let server: TestServer;
let course, instructor, student, video;
beforeAll(async () => void (server = await testServer()));
beforeEach(async () => {
  ({ course, instructor, student } = await server.admin.addClass());
  video = await addReadyVideo(instructor, course.id);
});
afterAll(() => server.close());

const cuesOf = (texts) =>
  texts.map((text, index) => ({ index, startMs: index * 1000, endMs: index * 1000 + 900, text }));
const send = (lang, body, { id } = video) =>
  instructor.send(subtitleRoutes.put, { params: { id, lang }, body });
const put = (lang, texts, to?) => send(lang, Buffer.from(writeSubtitles(cuesOf(texts), 'vtt')), to);
const remove = (lang) => instructor.call(subtitleRoutes.remove, { params: { id: video.id, lang } });
const detail = () => student.call(videoRoutes.get, { params: video });
const tracks = async () => (await detail()).tracks.map(({ lang, origin }) => `${lang} ${origin}`);
const search = (q, lang?) => student.call(subtitleRoutes.search, { params: course, query: { q, lang } });
const found = async (q, lang?) => (await search(q, lang)).items.map((hit) => hit.text);

async function translate(lang, texts, sourceRevision?) {
  sourceRevision ??= (await findTrack(server.ctx, video.id, 'en'))!.revision;
  return saveMachineTrack(server.ctx, {
    videoId: video.id,
    lang,
    engine: 'prefix',
    sourceRevision,
    cues: cuesOf(texts),
  });
}

describe('tracks', () => {
  test('the first sets the language, and each can be read and downloaded', async () => {
    expect(await student.call(subtitleRoutes.cues, { params: video })).toEqual({ items: [] });
    expect((await put('AR', ['مرحبا', 'a < b'])).body).toEqual({
      cueCount: 2,
      firstCues: cuesOf(['مرحبا', 'a < b']),
    });
    await put('en', ['Hello']);
    expect(await detail()).toMatchObject({
      sourceLang: 'ar',
      hasSubtitles: true,
      tracks: [{ direction: 'rtl' }, { name: 'English' }],
    });
    expect((await student.call(subtitleRoutes.cues, { params: video })).items).toEqual(
      cuesOf(['مرحبا', 'a < b']),
    );
    const download = (format) =>
      student.send(subtitleRoutes.download, { params: { id: video.id, lang: 'en' }, query: { format } });
    expect((await download('vtt')).text).toBe('WEBVTT\n\n1\n00:00:00.000 --> 00:00:00.900\nHello\n');
    expect((await download('srt')).text).toBe('1\n00:00:00,000 --> 00:00:00,900\nHello\n');
    expect((await student.send(subtitleRoutes.cues, { params: video, query: { lang: 'de' } })).status).toBe(
      404,
    );
  });

  test('on a ready video a bad file is refused, and the old track stays', async () => {
    await put('en', ['Kept']);
    const broken = await send(
      'en',
      readFileSync(new URL('fixtures/subtitles/refuse-broken-arrow.vtt', import.meta.url)),
    );
    expect([broken.status, broken.body.message]).toEqual([422, expect.stringContaining('line 6')]);
    expect((await send('en', Buffer.alloc(0))).status).toBe(422);
    expect((await send('en', Buffer.alloc(limits.subtitleBytes + 1))).status).toBe(413);
    expect((await put('English', ['New'])).status).toBe(400);
    expect((await detail()).state).toBe('ready');
    expect(await found('kept')).toEqual(['Kept']);
  });

  test('a large file is read apart from the server, with the same result and the same refusals', async () => {
    const texts = Array.from({ length: 20_000 }, (_, index) => `Line ${index} of the café's notes`);
    expect((await put('en', texts)).body.cueCount).toBe(20_000);
    expect(await readCues(server.ctx, video.id, 'en')).toEqual(cuesOf(texts));
    const broken = await send('en', Buffer.from(`${writeSubtitles(cuesOf(texts), 'srt')}\n20001\n00:0`));
    expect([broken.status, broken.body.message]).toEqual([422, expect.stringContaining('line 80002')]);
  });

  test("a person's track outranks a machine's, and a new source drops what was translated from the old", async () => {
    await put('en', ['One']);
    const { revision } = (await findTrack(server.ctx, video.id, 'en'))!;
    await translate('es', ['Uno']);
    await translate('de', ['Eins']);
    await put('de', ['Eins!']);
    expect(await translate('de', ['Eins'])).toBe(false);
    expect(await tracks()).toEqual(['de person', 'en person', 'es machine']);
    await put('en', ['Two']);
    expect(await translate('fr', ['Un'], revision)).toBe(false);
    expect(await tracks()).toEqual(['de person', 'en person']);
    expect([await found('one'), await found('two')]).toEqual([[], ['Two']]);
  });

  test('when the source is removed, another track by a person takes its place', async () => {
    await put('en', ['One']);
    await put('de', ['Eins']);
    await translate('es', ['Uno']);
    await remove('en');
    expect(await tracks()).toEqual(['de person']);
    expect(await found('eins')).toEqual(['Eins']);
    await remove('de');
    expect(await detail()).toMatchObject({ hasSubtitles: false, state: 'ready' });
  });

  test('with translation off, machine tracks are hidden everywhere', async () => {
    await put('en', ['One']);
    await translate('es', ['Uno']);
    await instructor.call(courseRoutes.update, {
      params: course,
      body: { settings: { translationEnabled: false } },
    });
    expect(await tracks()).toEqual(['en person']);
    expect(await found('uno', 'es')).toEqual([]);
    expect((await student.send(subtitleRoutes.cues, { params: video, query: { lang: 'es' } })).status).toBe(
      403,
    );
  });
});

describe('search', () => {
  test('holds for every script', async () => {
    for (const { cue, query, hit, why } of JSON.parse(
      readFileSync(new URL('fixtures/search-cases.json', import.meta.url), 'utf8'),
    )) {
      await put('en', [cue]);
      expect.soft(await found(query), why).toEqual(hit ? [cue] : []);
    }
  });

  test.for(['', 'a', ' é. ', 'e\u0301', '🌱'])('%j is too short', async (q) => {
    const { status, body } = await student.send(subtitleRoutes.search, { params: course, query: { q } });
    expect([status, body.message]).toEqual([400, 'Type at least 2 characters to search.']);
  });

  test('gives 50 hits at most, by video order and then time, and says when there are more', async () => {
    const later = await addReadyVideo(instructor, course.id, { title: 'Later' });
    await addReadyVideo(instructor, course.id, { title: 'No subtitles' });
    await put('en', Array(30).fill('cell, cell'));
    await put('en', [...Array(20).fill('a cell'), 'cello'], later);
    await instructor.call(videoRoutes.update, { params: later, body: { position: 0 } });
    const { items, truncated } = await search('cell');
    const times = (count, { id }) => Array.from({ length: count }, (_, index) => [id, index * 1000]);
    expect(items.map((hit) => [hit.videoId, hit.startMs])).toEqual([
      ...times(21, later),
      ...times(29, video),
    ]);
    expect(truncated).toBe(true);
    await put('en', Array(20).fill('a cell'), later);
    expect((await search('cell')).truncated).toBe(false);
  });

  test('finds a phrase across two cues once, at the first', async () => {
    await put('en', ['Über die Straße,', 'dann links.']);
    expect((await search('strasse dann')).items).toEqual([
      {
        videoId: video.id,
        videoTitle: video.title,
        startMs: 0,
        text: 'Über die Straße,',
        lang: 'en',
        origin: 'person',
        matches: [[9, 15]],
      },
    ]);
  });

  test('covers the translation that the student reads, with one hit a cue', async () => {
    await put('en', ['DNA copies itself', 'Light', 'Then RNA and DNA']);
    await translate('es', ['El ADN se copia', 'Luz', 'Luego RNA y DNA']);
    expect([await found('luz'), await found('luz', 'es')]).toEqual([[], ['Luz']]);
    expect(await found('dna', 'es')).toEqual(['DNA copies itself', 'Luego RNA y DNA']);
  });
});
