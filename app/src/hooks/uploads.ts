import { limits } from '@vlm/contract/limits';
import type { UploadKind } from '@vlm/contract/uploads';
import { useState, useSyncExternalStore } from 'react';
import { uploadText } from '../constants/uploads';
import { messageOf } from '../lib/errors';
import { confirm, showSnack } from '../lib/feedback';
import { isSubtitles } from '../lib/pairing';
import { type PickedFile, pickFiles } from '../lib/pickFiles';
import { cancelUpload, supplyFiles, type UploadTask, uploadStore } from '../services/uploader';

export const useUploads = (courseId: string, kind: UploadKind): UploadTask[] =>
  useSyncExternalStore(uploadStore.subscribe, uploadStore.get).filter(
    (task) => task.courseId === courseId && task.kind === kind,
  );

interface Picking {
  /** Opens the picker. Files that an interrupted upload waits for go to it; `onPicked` gets the others. */
  pick(): Promise<void>;
  /** Why files of the last pick were left out. */
  refusal: string | undefined;
}

export function useFilePicker(
  courseId: string,
  kind: UploadKind,
  onPicked: (files: PickedFile[]) => void,
): Picking {
  const [refusal, setRefusal] = useState<string>();
  const limitOf = (file: PickedFile): number =>
    kind === 'video' && isSubtitles(file) ? limits.subtitleBytes : limits.fileBytes;

  async function pick(): Promise<void> {
    try {
      // No filter by type: systems disagree on the types of .mkv, .ts and .srt, and would hide them.
      const files = supplyFiles(courseId, await pickFiles({ multiple: true }));
      const refused = files.filter((file) => file.size > limitOf(file));
      for (const file of refused) file.release();
      setRefusal(refused.map((file) => uploadText.tooLarge(file.name, limitOf(file))).join('\n'));
      onPicked(files.filter((file) => !refused.includes(file)));
    } catch (error) {
      setRefusal(messageOf(error));
    }
  }
  return { pick, refusal };
}

export async function askToCancel({ id, file, sentBytes }: UploadTask): Promise<void> {
  if (sentBytes > 0 && !(await confirm(uploadText.confirmCancel(file.name)))) return;
  await cancelUpload(id).catch((error: unknown) => showSnack(messageOf(error)));
}
