import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { commonText } from '../constants/common';
import { newId } from './ids';
import type { FileRecord, PickedFile, PickOptions } from './pickedFile';
import { registerUserService } from './userData';

export type { FileRecord, PickedFile };

/** Where iOS's picker puts its copies, and we put Android's. */
const copies = (): Directory => new Directory(Paths.cache, 'DocumentPicker');

registerUserService({ wipe: () => void (copies().exists && copies().delete()) });

/**
 * Android cannot open a handle on a content:// address. Its picker would make the copy on the main thread, which a
 * lecture freezes for long enough to have the app closed.
 */
async function readableCopy({ uri, name }: DocumentPickerAsset): Promise<string> {
  if (Platform.OS !== 'android') return uri;
  copies().create({ idempotent: true });
  const copy = new File(copies(), newId());
  await copyAsync({ from: uri, to: copy.uri }).catch((cause: unknown) => {
    if (copy.exists) copy.delete();
    throw new Error(commonText.copyFailed(name), { cause });
  });
  return copy.uri;
}

function toPicked({ uri, name, modifiedAt }: Omit<FileRecord, 'size'>): PickedFile {
  const file = new File(uri);
  const { size } = file;
  return {
    name,
    size,
    modifiedAt,
    uri,
    // File.slice() would load the whole file.
    async read(offset, length) {
      const handle = file.open();
      try {
        handle.offset = offset;
        return handle.readBytes(Math.min(length, size - offset));
      } finally {
        handle.close();
      }
    },
    release() {
      if (file.exists) file.delete();
    },
  };
}

/** Opens the document picker. Resolves to no files if the user cancels. */
export async function pickFiles({ types, multiple }: PickOptions = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    // A phone filters by MIME type alone, and knows none for endings such as .srt.
    type: !types || types.some((type) => type.startsWith('.')) ? '*/*' : types,
    multiple,
    copyToCacheDirectory: Platform.OS !== 'android',
  });
  const picked: PickedFile[] = [];
  try {
    for (const asset of assets ?? [])
      picked.push(toPicked({ ...asset, uri: await readableCopy(asset), modifiedAt: asset.lastModified }));
  } catch (error) {
    for (const file of picked) file.release();
    throw error;
  }
  return picked;
}

/** A file that was picked before the app restarted, unless the system has cleared its copy since. */
export function reopenFile(record: FileRecord): PickedFile | undefined {
  if (!new File(record.uri).exists) return undefined;
  const file = toPicked(record);
  return file.size === record.size ? file : undefined;
}
