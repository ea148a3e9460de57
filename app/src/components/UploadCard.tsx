import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonText } from '../constants/common';
import { uploadText as text } from '../constants/uploads';
import { missingFiles, type UploadTask } from '../services/uploader';
import { Button, Card, IconButton, IconDisc, Inline, Notice, ProgressBar, Text } from './ui';

interface Props {
  task: UploadTask;
  onRetry(): void;
  onChooseAgain(): void;
  /** Cancels the upload, or dismisses one that is sent. */
  onClose(): void;
  children?: ReactNode;
}

export function UploadCard({ task, onRetry, onChooseAgain, onClose, children }: Props): ReactElement {
  const { file, kind, state, sentBytes, bytesPerSec, error } = task;
  return (
    <Card>
      <Inline gap="ms">
        <IconDisc name={kind === 'video' ? 'videocam-outline' : 'document-outline'} />
        <Text variant="strong" numberOfLines={2} style={styles.name}>
          {file.name}
        </Text>
        <IconButton
          icon="close"
          size={20}
          label={(state === 'sent' ? text.dismiss : text.cancel)(file.name)}
          onPress={onClose}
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
          action={<Button compact kind="secondary" label={commonText.retry} onPress={onRetry} />}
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
