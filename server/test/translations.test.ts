import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeSubtitles } from '@vlm/contract/subtitle-files';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { translationRoutes } from '@vlm/contract/translations';
import { pino } from 'pino';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { loadRouting } from '../src/adapters/translator/routing';
import { type TestHub, testHub } from './support/hub';
import { type TestServer, testServer } from './support/server';
import { addReadyVideo } from './support/videos';

const cuesOf = (texts: string[]) =>
  texts.map((text, index) => ({ index, startMs: index * 3000, endMs: index * 3000 + 2500, text }));
const vtt = (texts: string[]) => writeSubtitles(cuesOf(texts), 'vtt');

let server: TestServer;
afterEach(() => server?.close());

/** A class with a lecture, and the calls that its student makes. */
async function lecture(texts: string[], lang = 'en') {
  const room = await server.admin.addClass('Plant Biology', lang);
  const { id } = await addReadyVideo(room.instructor, room.course.id, {
    lang,
    subtitles: texts.length ? vtt(texts) : undefined,
  });
  const job = (lang, after?) =>
    room.student.call(translationRoutes.job, { params: { id, lang }, query: { after } });
  const cues = (lang) => room.student.send(subtitleRoutes.cues, { params: { id }, query: { lang } });
  return {
    ...room,
    job,
    cues,
    id,
    ask: (targetLang, fromMs?, person = room.student) =>
      person.send(translationRoutes.request, { params: { id }, body: { targetLang, fromMs } }),
    put: (lang, texts) =>
      room.instructor.call(subtitleRoutes.put, { params: { id, lang }, body: Buffer.from(vtt(texts)) }),
    async translated(lang) {
      await expect.poll(async () => (await job(lang)).state).toBe('done');
      return (await cues(lang)).body.items;
    },
  };
}

describe('jobs', () => {
  /** An engine that gives one cue each time it is let, and records its tasks. */
  async function steppedServer() {
    const tasks = [];
    const steps: (Error | undefined)[] = [];
    async function* translate(task) {
      tasks.push(task);
      for (const cue of task.cues.filter(({ index }) => !task.finished.has(index))) {
        while (steps.length === 0 && !task.signal.aborted)
          await new Promise((resolve) => setTimeout(resolve, 5));
        task.signal.throwIfAborted();
        const failure = steps.shift();
        if (failure) throw failure;
        yield [{ ...cue, text: cue.text.toUpperCase() }];
      }
    }
    const logged = [];
    const log = pino({ level: 'error' }, { write: (line) => logged.push(JSON.parse(line)) });
    const translator = {
      engine: 'neural' as const,
      routing: loadRouting(),
      translate,
      close: async () => {},
    };
    server = await testServer({ parts: { translator, log } });
    return { tasks, logged, step: (count: number, ...then: Error[]) => steps.push(...Array(count), ...then) };
  }

  test('the prefix engine keeps the timings, and a second student is served from the cache', async () => {
    server = await testServer();
    const { ask, translated, classmate, job } = await lecture(['One', 'Two']);
    expect((await ask('es')).body).toMatchObject({ state: 'queued', progress: 0, error: null });
    expect(await translated('es')).toEqual(cuesOf(['[es] One', '[es] Two']));
    expect((await ask('ES', 0, classmate)).body).toMatchObject({
      state: 'done',
      progress: 1,
      targetLang: 'es',
    });
    expect((await job('es', 1)).cues).toHaveLength(2);
  });

  test('more than 100 languages are listed with their names, and what cannot be translated is refused', async () => {
    server = await testServer();
    const { ask, student, id } = await lecture(['One']);
    const { items } = await student.call(translationRoutes.languages);
    expect(items.length).toBeGreaterThan(100);
    expect(items.filter(({ code, name }) => name.includes(`(`) || name === code || code === 'en')).toEqual(
      [],
    );
    expect(items).toContainEqual({
      code: 'ar',
      name: 'Arabic',
      nativeName: 'العربية',
      direction: 'rtl',
      quality: 'good',
    });
    expect(await ask('tlh')).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('cannot translate English') },
    });
    expect((await student.send(translationRoutes.job, { params: { id, lang: 'tlh' } })).status).toBe(404);
    expect(await (await lecture([])).ask('es')).toMatchObject({
      status: 409,
      body: { code: 'no_subtitles' },
    });
  });

  test('students share a job, see its cues as they come, and it goes on after a restart', async () => {
    const { tasks, step } = await steppedServer();
    const { ask, job, cues, translated, classmate } = await lecture(['a', 'b', 'c', 'd']);
    await Promise.all([ask('es', 3000), ask('es', 9000, classmate)]);
    step(1);
    await expect
      .poll(() => job('es', 0))
      .toMatchObject({ state: 'running', progress: 0.25, cursor: 1, cues: [{ text: 'A' }] });
    expect(await tasks[0].playheads()).toEqual(expect.arrayContaining([3000, 9000]));
    step(1);
    await expect.poll(() => job('es', 1)).toMatchObject({ cursor: 2, cues: [{ text: 'B' }] });
    expect((await cues('es')).status).toBe(404);
    expect(tasks).toHaveLength(1);
    await server.restart();
    step(2);
    expect(await translated('es')).toEqual(cuesOf(['A', 'B', 'C', 'D']));
    expect(tasks[1].finished).toEqual(new Set([0, 1]));
  });

  test('a failure is logged, shows one message, caches nothing and can be retried', async () => {
    const { step, logged } = await steppedServer();
    const { ask, job, cues, translated } = await lecture(['a', 'b']);
    await ask('es');
    step(1, new Error('out of memory'));
    await expect
      .poll(() => job('es', 0))
      .toMatchObject({ state: 'failed', error: 'Translation unavailable, try again', cues: [] });
    expect(logged).toMatchObject([{ err: { message: 'out of memory' }, targetLang: 'es' }]);
    expect((await cues('es')).status).toBe(404);
    expect((await cues('en')).body.items).toEqual(cuesOf(['a', 'b']));
    expect((await ask('es')).body).toMatchObject({ state: 'queued', error: null });
    step(1);
    expect(await translated('es')).toEqual(cuesOf(['A', 'B']));
  });

  test('a source that is replaced midway is translated afresh, with no cue of the old one', async () => {
    const { step } = await steppedServer();
    const { ask, job, put, translated } = await lecture(['a', 'b']);
    await ask('es');
    step(1);
    await expect.poll(async () => (await job('es')).cursor).toBe(1);
    await put('en', ['x', 'y', 'z']);
    expect((await job('es', 0)).cues).toEqual([]);
    step(4);
    expect(await translated('es')).toEqual(cuesOf(['X', 'Y', 'Z']));
  });

  test("an instructor's track that arrives midway wins", async () => {
    const { step, tasks } = await steppedServer();
    const { ask, put, translated } = await lecture(['a']);
    await ask('es');
    await expect.poll(() => tasks).toHaveLength(1);
    await put('es', ['Hola']);
    step(1);
    await expect.poll(() => server.ctx.db.selectFrom('translationJobs').select('id').execute()).toEqual([]);
    expect(await translated('es')).toEqual(cuesOf(['Hola']));
  });
});

describe('the neural engine, on tiny models', () => {
  const ENGLISH = [
    '[Music]',
    'MARIA: Good morning. Plants turn',
    'light into sugar.',
    '- Is that clear?\n- A leaf has 3 layers.',
    'The roots take water from the soil,',
    'and the leaves let it go.',
    'Read https://example.edu/a_b before the class.',
    '♪ ♪',
  ];
  const SPANISH = [
    '[Música]',
    'MARIA: Buenos días. Las plantas',
    'convierten la luz en azúcar.',
    '- ¿Está claro?\n- Una hoja tiene 3 capas.',
    'Las raíces toman agua del suelo,',
    'y las hojas la sueltan.',
    'Lee https://example.edu/a_b antes de la clase.',
    '♪ ♪',
  ];
  const long = Array(1500).fill('Plants turn light into sugar.');
  let hub: TestHub;
  let folder: string;
  let logged;

  beforeAll(async () => {
    hub = await testHub();
    folder = await mkdtemp(join(tmpdir(), 'vlm-models-'));
    const routes = [
      { source: 'en', target: 'es', model: 'tiny/marian-en-mul', token: '>>spa<<' },
      { source: 'en', target: 'de', model: 'tiny/t5', prefix: 'translate English to German: ' },
      { source: 'de', target: 'en', model: 'tiny/m2m', sourceToken: '__de__', token: '__en__' },
      { source: 'en', target: 'fr', model: 'tiny/absent' },
    ];
    await writeFile(join(folder, 'routes.json'), JSON.stringify(routes));
  });

  afterAll(async () => {
    hub.close();
    await rm(folder, { recursive: true });
  });

  async function neuralServer(more = {}) {
    logged = [];
    const log = pino({}, { write: (line) => logged.push(JSON.parse(line)) });
    const env = {
      TRANSLATOR: 'neural',
      TRANSLATION_THREADS: '1',
      MODELS_URL: hub.url,
      MODELS_DIR: folder,
      TRANSLATION_ROUTES: join(folder, 'routes.json'),
    };
    server = await testServer({ env: { ...env, ...more }, parts: { log } });
  }

  test('fetches the model with progress, and translates whole sentences over the same cues', async () => {
    await neuralServer({ MODELS_DIR: join(folder, 'fresh') });
    const { ask, job, translated } = await lecture(ENGLISH);
    let breakOff;
    hub.sendWeights = (response, bytes) => {
      response.write(bytes.subarray(0, bytes.length >> 1));
      breakOff = () => response.destroy();
      hub.sendWeights = undefined;
    };
    await ask('es');
    await expect.poll(async () => (await job('es')).modelProgress).toBeCloseTo(0.45, 4);
    breakOff();
    expect(await translated('es')).toEqual(cuesOf(SPANISH));
    expect(hub.offsets.at(-1)).toBeGreaterThan(0);
  });

  test('goes through English for a lecture in another language', async () => {
    await neuralServer();
    const { ask, translated } = await lecture(['Guten Morgen.', 'Ein Blatt hat 3 Schichten.'], 'de-AT');
    await ask('es');
    expect(await translated('es')).toEqual(cuesOf(['Buenos días.', 'Una hoja tiene 3 capas.']));
  });

  test('starts at the playhead, and loses nothing when the engine is killed', async () => {
    await neuralServer();
    const { ask, job, translated } = await lecture(long);
    await ask('es', 1000 * 3000);
    await expect.poll(async () => (await job('es')).cursor).toBeGreaterThan(0);
    process.kill(logged.find((line) => line.enginePid).enginePid, 'SIGKILL');
    expect((await job('es', 0)).cues[0].index).toBe(1000);
    expect(await translated('es')).toEqual(
      cuesOf(long.map(() => 'Las plantas convierten la luz en azúcar.')),
    );
    expect(logged.filter((line) => line.enginePid)).toHaveLength(2);
  });

  test('a model that cannot be had fails the job, and the log names it', async () => {
    await neuralServer();
    const { ask, job } = await lecture(ENGLISH);
    await ask('fr');
    await expect.poll(async () => (await job('fr')).state).toBe('failed');
    expect(logged.find((line) => line.err).err.message).toMatch(/tiny\/absent.*no config\.json/);
  });

  test('prefix output is gone once a real engine is set', async () => {
    await neuralServer({ TRANSLATOR: 'prefix' });
    const { ask, cues, translated } = await lecture(['Good morning.']);
    await ask('de');
    expect(await translated('de')).toEqual(cuesOf(['[de] Good morning.']));
    await server.restart({ TRANSLATOR: 'neural' });
    expect((await cues('de')).status).toBe(404);
    await ask('de');
    expect(await translated('de')).toEqual(cuesOf(['Guten Morgen.']));
  });
});
