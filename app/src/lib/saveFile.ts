import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { commonText } from '../constants/common';
import { newId } from './ids';
import { serverUrl } from './server';
import { registerUserService } from './userData';

/** Text that the app has, or a signed link. With `sizeBytes`, a download of any other length fails. */
export type Saveable = { name: string; mime: string } & (
  { text: string } | { url: string; sizeBytes?: number }
);

const downloads = (): Directory => new Directory(Paths.cache, 'downloads');

function clearDownloads(): void {
  if (downloads().exists) downloads().delete();
}

registerUserService({ start: clearDownloads, wipe: clearDownloads });

/** File systems allow 255 bytes, and a character takes up to four. The cut spares the ending. */
function storableName(name: string): string {
  const letters = [...name.replace(/[/\\:*?"<>|]/g, '_')];
  const tooLong = new TextEncoder().encode(name).length > 255;
  return (tooLong ? [...letters.slice(0, 50), ...letters.slice(-10)] : letters).join('');
}

/** Saves a file and offers the apps that can open it. Rejects, with a message fit to show, unless it came whole. */
export async function saveFile(source: Saveable): Promise<void> {
  const folder = new Directory(downloads(), newId());
  folder.create({ intermediates: true });
  const file = new File(`${folder.uri.replace(/\/?$/, '/')}${encodeURIComponent(storableName(source.name))}`);
  try {
    if ('text' in source) file.write(source.text);
    else {
      await File.downloadFileAsync(serverUrl(source.url), file);
      if (source.sizeBytes !== undefined && file.size !== source.sizeBytes) throw new Error('Cut off');
    }
  } catch (cause) {
    folder.delete();
    throw new Error(commonText.downloadFailed, { cause });
  }
  await shareAsync(file.uri, { mimeType: source.mime, dialogTitle: source.name });
}
