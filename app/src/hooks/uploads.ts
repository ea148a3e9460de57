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

/** The files of a pick that cannot be uploaded, and why. */
function refusalsOf(files: PickedFile[], kind: UploadKind): { refused: PickedFile[]; reasons: string[] } {
  const strays = files.filter(({ name }) => kind === 'video' && notALecture.test(name));
  const limitOf = (file: PickedFile): number =>
    kind === 'video' && isSubtitles(file) ? limits.subtitleBytes : limits.fileBytes;
  const large = files.filter((file) => !strays.includes(file) && file.size > limitOf(file));
  const reasons = large.map((file) => uploadText.tooLarge(file.name, limitOf(file)));
  if (strays[0]) reasons.push(uploadText.notLectures(strays[0].name, strays.length - 1));
  return { refused: [...strays, ...large], reasons };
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
      const { refused, reasons } = refusalsOf(files, kind);
      for (const file of refused) file.release();
      setRefusal(reasons.join('\n'));
      onPicked(files.filter((file) => !refused.includes(file)));
    } catch (error) {
      setRefusal(messageOf(error));
    }
  }
  return { pick, refusal, clearRefusal: () => setRefusal(undefined) };
}
