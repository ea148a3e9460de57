import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, PickOptions } from './pickedFile';

export async function pickFiles({ types, multiple }: PickOptions = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
  return (assets ?? []).map(({ file, uri, name, lastModified }) => ({
    name,
    size: file!.size,
    modifiedAt: lastModified,
    uri,
    read: async (offset, length) => new Uint8Array(await file!.slice(offset, offset + length).arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  }));
}

/** A page loses its files when it closes: the user has to pick them again. */
export const reopenFile = (): undefined => undefined;
