import { limits } from '@vlm/contract/limits';
import type { UploadKind } from '@vlm/contract/uploads';
import { useState, useSyncExternalStore } from 'react';
import { uploadText } from '../constants/uploads';
import { messageOf } from '../lib/errors';
import { isSubtitles } from '../lib/pairing';
import { type PickedFile, pickFiles } from '../lib/pickFiles';
import { supplyFiles, type UploadTask, uploadStore } from '../services/uploader';

export const useUploads = (courseId: string, kind: UploadKind): UploadTask[] =>
  useSyncExternalStore(uploadStore.subscribe, uploadStore.get).filter(
    (task) => task.courseId === courseId && task.kind === kind,
  );

/** What lies beside lectures in a folder, and comes along when all of it is picked. The server judges any other file. */
const notALecture =
  /^\._|\.(pdf|docx?|pptx?|xlsx?|od[pst]|key|txt|md|csv|json|html?|zip|png|jpe?g|heic|ini|db|DS_Store)$/i;

function refusalOf(file: PickedFile, kind: UploadKind): string | undefined {
  if (kind === 'video' && notALecture.test(file.name)) return uploadText.notALecture(file.name);
  const limit = kind === 'video' && isSubtitles(file) ? limits.subtitleBytes : limits.fileBytes;
  return file.size > limit ? uploadText.tooLarge(file.name, limit) : undefined;
}

interface Picking {
  /** Opens the picker. Files that an interrupted upload waits for go to it; `onPicked` gets the others. */
  pick(): Promise<void>;
  /** Why files of the last pick were left out. */
  refusal: string | undefined;
  clearRefusal(): void;
}

export function useFilePicker(
  courseId: string,
  kind: UploadKind,
  onPicked: (files: PickedFile[]) => void,
): Picking {
  const [refusal, setRefusal] = useState<string>();

  async function pick(): Promise<void> {
    try {
      // No filter by type: systems disagree on the types of .mkv, .ts and .srt, and would hide them.
      const files = supplyFiles(courseId, await pickFiles({ multiple: true }));
      const refused = files.filter((file) => refusalOf(file, kind));
      for (const file of refused) file.release();
      setRefusal(refused.map((file) => refusalOf(file, kind)).join('\n'));
      onPicked(files.filter((file) => !refused.includes(file)));
    } catch (error) {
      setRefusal(messageOf(error));
    }
  }
  return { pick, refusal, clearRefusal: () => setRefusal(undefined) };
}
