import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { architectureOf } from '../src/adapters/translator/convert/architecture';
import { openCheckpoint } from '../src/adapters/translator/convert/checkpoint';
import { quantize } from '../src/adapters/translator/convert/quantize';
import { buildVocabulary, writableIds } from '../src/adapters/translator/convert/sentencepiece';
import { tinyModelFile } from './support/hub';
import { tinyModels } from './support/tiny-models';

const { root } = await tinyModels();

describe('conversion', () => {
  test('a Marian model may write every piece but padding and those that only its source side has', async () => {
    const read = (name: string) => readFile(tinyModelFile('marian-es-en', name));
    const [source, target] = [await read('source.spm'), await read('target.spm')];
    const { pieces } = buildVocabulary('marian', source, String(await read('vocab.json')));
    const writable = writableIds(pieces, source, target).map((id) => pieces[id]);
    const targetPieces = buildVocabulary('marian', target).pieces;
    expect(writable).toEqual(pieces.filter((piece) => targetPieces.includes(piece) && piece !== '<pad>'));
    expect(writable).toContain('</s>');
    expect(writable.length).toBeLessThan(pieces.length - 1);
  });

  test('rounded weights stay close, and no pair of them can overflow 16 bits', () => {
    const row = fc.array(fc.integer({ min: -1000, max: 1000 }), { minLength: 1, maxLength: 9 });
    fc.assert(
      fc.property(row, (numbers) => {
        const { values, scales } = quantize({
          shape: [1, numbers.length],
          values: Float32Array.from(numbers),
        });
        numbers.forEach((number, at) => {
          expect(Math.abs(values[at] * scales[0] - number)).toBeLessThanOrEqual(scales[0] * 0.5001);
          expect(255 * Math.abs(values[at] + (values[at ^ 1] ?? 0))).toBeLessThan(2 ** 15);
        });
      }),
      { seed: 1 },
    );
  });

  test('a pickle that asks for a call is refused, and nothing is called', async () => {
    const [path, marker] = [join(root, 'pytorch_model.bin'), join(root, 'marker')];
    const text = (value: string) => `U${String.fromCharCode(value.length)}${value}`;
    const state = `}${text('weight')}cos\nmkdir\n${text(marker)}\x85Rs.`;
    await writeFile(path, `N.N.N.${state}].`, 'latin1');
    await expect(openCheckpoint(path)).rejects.toThrow('weight is not a tensor');
    expect(existsSync(marker)).toBe(false);
    await writeFile(path, '<html>Sign in to the campus network</html>');
    await expect(openCheckpoint(path)).rejects.toThrow('not a PyTorch checkpoint');
  });

  test('a variant that the graphs would get wrong is refused by name', async () => {
    const config = JSON.parse(await readFile(tinyModelFile('t5', 'config.json'), 'utf8'));
    const gated = JSON.stringify({ ...config, feed_forward_proj: 'gated-gelu' });
    expect(() => architectureOf(gated)).toThrow(/not supported.*feed_forward_proj/s);
  });
});
