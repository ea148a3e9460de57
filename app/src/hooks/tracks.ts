import { limits } from '@vlm/contract/limits';
import { mediaTypes, writeSubtitles } from '@vlm/contract/subtitle-files';
import { type Cue, type SubtitleFormat, subtitleRoutes, type Track } from '@vlm/contract/subtitles';
import { type VideoDetail, videoRoutes } from '@vlm/contract/videos';
import { useEffect, useState } from 'react';
import { trackText as text } from '../constants/subtitles';
import { messageOf } from '../lib/errors';
import { confirm, showError } from '../lib/feedback';
import { call } from '../lib/http';
import { languageInName } from '../lib/pairing';
import { type PickedFile, pickFiles } from '../lib/pickFiles';
import { saveFile } from '../lib/saveFile';
import { readPicked } from '../services/transfer';
import { useRouteMutation } from './api';
import { useVideoRetry } from './videos';

export interface TrackEditing {
  /** A file that is picked and not yet sent. `lang` is empty until it is known. */
  draft: { file: PickedFile; lang: string } | undefined;
  saved: { lang: string; cueCount: number; firstCues: Cue[] } | undefined;
  error: string | undefined;
  sending: boolean;
  retrying: boolean;
  /** With `lang`, for that language's track. */
  pick(lang?: string): Promise<void>;
  setLang(lang: string): void;
  cancel(): void;
  upload(): Promise<void>;
  /** Sends a video that failed by its subtitle file on its way again. */
  retry(): void;
  download(track: Track, format: SubtitleFormat): Promise<void>;
  remove(track: Track): Promise<void>;
}

export const failedBySubtitles = (video: VideoDetail): boolean =>
  video.state === 'failed' && video.errorSource === 'subtitles';

/** What an instructor does with a video's subtitle tracks. */
export function useTrackEditing(video: VideoDetail): TrackEditing {
  const { id } = video;
  const [draft, setDraft] = useState<TrackEditing['draft']>();
  const [saved, setSaved] = useState<TrackEditing['saved']>();
  const [error, setError] = useState<string>();
  const refresh = [videoRoutes.get, videoRoutes.list];
  const put = useRouteMutation(subtitleRoutes.put, { refresh, quiet: true });
  const removal = useRouteMutation(subtitleRoutes.remove, { refresh, onSuccess: () => setSaved(undefined) });
  const retrial = useVideoRetry();
  const retry = (): void => retrial.mutate({ params: { id } });

  const picked = draft?.file;
  useEffect(() => () => picked?.release(), [picked]);

  async function showingFailure(work: () => Promise<void>): Promise<void> {
    setError(undefined);
    await work().catch((failure: unknown) => setError(messageOf(failure)));
  }

  const pick = (lang?: string): Promise<void> =>
    showingFailure(async () => {
      const [file] = await pickFiles({ types: ['.vtt', '.srt'] });
      if (!file) return;
      if (file.size > limits.subtitleBytes) {
        file.release();
        throw new Error(text.tooLarge(file.name));
      }
      // Where there are tracks already, a guess could replace the wrong one.
      const usual = video.tracks.length === 0 ? video.sourceLang : '';
      setSaved(undefined);
      setDraft({ file, lang: lang || languageInName(file.name) || usual });
    });

  const upload = (): Promise<void> =>
    showingFailure(async () => {
      if (!draft?.lang) throw new Error(text.languageMissing);
      const { file, lang } = draft;
      const body = await readPicked(file, 0, file.size);
      setSaved({ lang, ...(await put.mutateAsync({ params: { id, lang }, body })) });
      setDraft(undefined);
      if (failedBySubtitles(video)) retry();
    });

  async function download({ lang }: Track, format: SubtitleFormat): Promise<void> {
    const name = `${video.title}.${lang}.${format}`;
    // Fetched as text, a file would lose its byte-order mark, and Android would pass a part of it for the whole.
    await call(subtitleRoutes.cues, { params: { id }, query: { lang } })
      .then(({ items }) => saveFile({ name, mime: mediaTypes[format], text: writeSubtitles(items, format) }))
      .catch(showError);
  }

  async function remove({ lang, name }: Track): Promise<void> {
    const message = lang === video.sourceLang ? text.removeSourceHint : text.removeHint;
    if (await confirm({ title: text.removeTitle(name), message, action: text.remove, danger: true }))
      removal.mutate({ params: { id, lang } });
  }

  function revise(next: TrackEditing['draft']): void {
    setError(undefined);
    setDraft(next);
  }

  return {
    ...{ draft, saved, error, pick, upload, retry, download, remove },
    sending: put.isPending,
    retrying: retrial.isPending,
    setLang: (lang) => revise(draft && { ...draft, lang }),
    cancel: () => revise(undefined),
  };
}
