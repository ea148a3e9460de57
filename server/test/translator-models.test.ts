import { describe, expect, test } from 'vitest';
import { Batch } from '../src/adapters/translator/engine/batch';
import { Model } from '../src/adapters/translator/engine/model';
import expected from './fixtures/models/expected.json';
import { tinyModels } from './support/tiny-models';

const { prepared } = await tinyModels();

/** Through a batch smaller than the work, so that rows of different lengths start, end and move at different times. */
async function decode(model: Model, cases) {
  const rows = cases.map(({ text, route, tokens }) => ({
    ...model.vocabulary.encode(text, route),
    output: [],
    tokens,
  }));
  const waiting = rows.toReversed();
  const batch = new Batch(model, 5);
  while (waiting.length > 0 || batch.rows.length > 0) {
    if (waiting.length > 0 && batch.rows.length <= 3) await batch.add(waiting.splice(0, 2));
    await batch.step();
    batch.remove((row) => row.forced.length + row.output.length === row.tokens.length);
  }
  return rows;
}

describe.each(Object.entries(expected))('%s', (name, cases) => {
  test('agrees with the reference implementation, token for token, in fp32', async () => {
    const model = await Model.load(await prepared(name, 'fp32'));
    const rows = await decode(model, cases);
    expect(rows.map((row) => row.source)).toEqual(cases.map((each) => each.source));
    expect(rows.map((row) => [...row.forced, ...row.output])).toEqual(cases.map((each) => each.tokens));
    await model.release();
  });

  test('translates what it knows the same in 8 bits', async () => {
    const model = await Model.load(await prepared(name));
    const known = cases.filter((each) => each.translation);
    const texts = (await decode(model, known)).map((row) => model.vocabulary.decode(row.output));
    expect(texts).toEqual(known.map((each) => each.translation.replace(/^__\w+__ /, '')));
    await model.release();
  });
});

test('a model gets plain punctuation for what it lacks, and names the letters and symbols that it lacks', async () => {
  const model = await Model.load(await prepared('marian-en-mul'));
  expect(model.vocabulary.legible('Good morning.')).toEqual({ text: 'Good morning.' });
  expect(model.vocabulary.legible('“Roots” — it’s • £3 植物')).toEqual({
    text: `"Roots" - it's   £3 植物`,
    unknown: '£植物',
  });
  await model.release();
});

test('a prefix is cut into tokens as the start of the text would be', async () => {
  const model = await Model.load(await prepared('t5'));
  for (const prefix of ['', 'translate English to German: ', 'translate English to German:']) {
    expect(model.vocabulary.encode('the soil', { prefix })).toEqual(
      model.vocabulary.encode(`${prefix}the soil`, {}),
    );
  }
  await model.release();
});
