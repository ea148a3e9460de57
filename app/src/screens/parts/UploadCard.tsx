import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  IconButton,
  IconDisc,
  Inline,
  Notice,
  ProgressBar,
  Text,
  useRoom,
} from '../../components/ui';
import { commonText } from '../../constants/common';
import { uploadText as text } from '../../constants/uploads';
import { confirm, showError } from '../../lib/feedback';
import {
  cancelUpload,
  forgetUploads,
  missingFiles,
  retryUpload,
  type UploadTask,
} from '../../services/uploader';

interface Props {
  task: UploadTask;
  onChooseAgain(): void;
  children?: ReactNode;
}

/** Cancels the upload, or dismisses one that is sent. */
async function close({ id, file, state, sentBytes }: UploadTask): Promise<void> {
  if (state === 'sent') return forgetUploads((task) => task.id === id);
  if (sentBytes > 0 && !(await confirm(text.confirmCancel(file.name)))) return;
  await cancelUpload(id).catch(showError);
}

export function UploadCard({ task, onChooseAgain, children }: Props): ReactElement {
  const { file, kind, state, sentBytes, bytesPerSec, error } = task;
  const { narrow } = useRoom();
  return (
    <Card>
      <Inline gap="ms">
        {!narrow && <IconDisc name={kind === 'video' ? 'videocam-outline' : 'document-outline'} />}
        <Text variant="strong" numberOfLines={2} style={styles.name}>
          {file.name}
        </Text>
        <IconButton
          icon="close"
          size={20}
          label={(state === 'sent' ? text.dismiss : text.cancel)(file.name)}
          onPress={() => close(task)}
        />
      </Inline>
      {state !== 'sent' && (
        <ProgressBar
          value={sentBytes / file.size}
          label={text[state]}
          detail={text.progress(sentBytes, file.size, state === 'sending' ? bytesPerSec : undefined)}
          color={state === 'sending' ? 'primary' : 'amber'}
        />
      )}
      {state === 'failed' && (
        <Notice
          tone="danger"
          text={error}
          action={
            <Button compact kind="secondary" label={commonText.retry} onPress={() => retryUpload(task.id)} />
          }
        />
      )}
      {state === 'needsFiles' && (
        <Notice
          tone="warning"
          text={text.chooseAgain(missingFiles(task).map(({ name }) => name))}
          action={<Button compact kind="secondary" label={text.continue} onPress={onChooseAgain} />}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
