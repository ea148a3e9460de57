import { Directory, File, Paths } from 'expo-file-system';
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { commonText } from '../constants/common';
import { showError } from './feedback';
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

/** On Android, `File.downloadFileAsync` occupies the thread that our requests need until it has finished. */
async function download(url: string, file: File, sizeBytes?: number): Promise<void> {
  // In a background session, iOS would wait for a lost network for days.
  const options = { sessionType: FileSystemSessionType.FOREGROUND };
  const result = await createDownloadResumable(serverUrl(url), file.uri, options).downloadAsync();
  if (result?.status !== 200 || file.size !== (sizeBytes ?? file.size)) throw new Error('Not the whole file');
}

/** Saves a file and offers the apps that can open it. Rejects, with a message fit to show, unless it came whole. */
export async function saveFile(source: Saveable): Promise<void> {
  const folder = new Directory(downloads(), newId());
  folder.create({ intermediates: true });
  const file = new File(`${folder.uri.replace(/\/?$/, '/')}${encodeURIComponent(storableName(source.name))}`);
  try {
    if ('text' in source) file.write(source.text);
    else await download(source.url, file, source.sizeBytes);
  } catch (cause) {
    folder.delete();
    throw new Error(commonText.downloadFailed, { cause });
  }
  // On iOS this never settles if the user chooses an app and then backs out.
  shareAsync(file.uri, { mimeType: source.mime, dialogTitle: source.name }).catch(showError);
}
