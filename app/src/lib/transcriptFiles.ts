import { Directory, File, Paths } from 'expo-file-system';

/** How many characters are kept: several hundred lectures. AsyncStorage on Android has no room for them. */
export const TRANSCRIPT_ROOM = 30_000_000;

const folder = (): Directory => new Directory(Paths.document, 'transcripts');
const fileOf = (name: string): File => new File(folder(), name);

export const readTranscript = async (name: string): Promise<string | null> =>
  fileOf(name).exists ? fileOf(name).text() : null;

export function writeTranscript(name: string, text: string): void {
  folder().create({ idempotent: true });
  fileOf(name).write(text);
}

export function removeTranscript(name: string): void {
  if (fileOf(name).exists) fileOf(name).delete();
}
