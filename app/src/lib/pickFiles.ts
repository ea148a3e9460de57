import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FileRecord, PickedFile, PickOptions } from './pickedFile';

export type { FileRecord, PickedFile };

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
    // Android cannot open a handle on the content:// address that it would give otherwise.
    copyToCacheDirectory: true,
  });
  return assets?.map((asset) => toPicked({ ...asset, modifiedAt: asset.lastModified })) ?? [];
}

/** A file that was picked before the app restarted, unless the system has cleared its copy since. */
export function reopenFile(record: FileRecord): PickedFile | undefined {
  if (!new File(record.uri).exists) return undefined;
  const file = toPicked(record);
  return file.size === record.size ? file : undefined;
}
