import { languageTag } from '@vlm/contract/common';
import { extractText } from '../../adapters/ffmpeg/convert';
import { BadMedia } from '../../adapters/ffmpeg/run';
import type { Context } from '../../context';
import type { VideoRow } from '../../db/tables/videos';
import { Refusal } from '../../errors';
import { importEmbedded } from '../subtitles/service';
import type { Workshop } from './renditions';

/** Containers name languages by ISO 639-2, such as `eng` and `ger`. Undefined where they name none. */
function tagOf(lang: string | undefined): string | undefined {
  const { data } = languageTag.safeParse(lang);
  return data && !['und', 'mul', 'mis', 'zxx'].includes(data) ? Intl.getCanonicalLocales(data)[0] : undefined;
}

/** Takes one text track for each language out of the file. One that cannot be read is no reason to fail the video. */
export async function importTexts(
  ctx: Context,
  { ffmpeg, source }: Workshop,
  video: VideoRow,
): Promise<void> {
  const imported = new Set<string>();
  for (const text of source.texts) {
    const lang = tagOf(text.lang) ?? video.sourceLang;
    if (imported.has(lang)) continue;
    try {
      await importEmbedded(ctx, video.id, lang, await extractText(ffmpeg, source, text.index));
      imported.add(lang);
    } catch (err) {
      if (!(err instanceof BadMedia || err instanceof Refusal)) throw err;
      ctx.log.warn({ err, videoId: video.id, lang }, 'left out a subtitle track inside a video');
    }
  }
}
