import { type CourseFile, fileRoutes } from '@vlm/contract/files';
import type { ReactElement } from 'react';
import { Badge, Button, IconButton, type IconName, Inline, List, Notice, Row } from '../components/ui';
import { fileText as text, uploadText } from '../constants/uploads';
import { useOnline } from '../contexts/connection';
import { useRouteMutation } from '../hooks/api';
import { useCourse } from '../hooks/courses';
import { useFiles, useOpenFile } from '../hooks/files';
import { useFilePicker, useUploads } from '../hooks/uploads';
import { confirm } from '../lib/feedback';
import { formatBytes, formatDate } from '../lib/format';
import { inNameOrder } from '../lib/pairing';
import type { TabProps } from '../navigation/routes';
import { startUploads } from '../services/uploader';
import { UploadCard } from './parts/UploadCard';

const icons: Record<string, IconName> = {
  image: 'image-outline',
  video: 'film-outline',
  audio: 'musical-notes-outline',
};

function FileUploads({ courseId }: TabProps): ReactElement {
  const online = useOnline();
  const tasks = useUploads(courseId, 'file').filter(({ state }) => state !== 'sent');
  const { pick, refusal } = useFilePicker(courseId, 'file', (files) =>
    startUploads(inNameOrder(files).map((file) => ({ courseId, kind: 'file', file, subtitles: [] }))),
  );
  return (
    <>
      <Inline>
        <Button compact icon="cloud-upload-outline" label={text.upload} disabled={!online} onPress={pick} />
      </Inline>
      {!online && <Notice tone="warning" text={uploadText.offline} />}
      <Notice tone="danger" text={refusal} />
      {tasks.map((task) => (
        <UploadCard key={task.id} task={task} onChooseAgain={pick} />
      ))}
    </>
  );
}

export function FilesScreen({ courseId }: TabProps): ReactElement {
  const teaches = useCourse(courseId).data?.myRole === 'instructor';
  const files = useFiles(courseId);
  const open = useOpenFile();
  const remove = useRouteMutation(fileRoutes.remove, { refresh: [fileRoutes.list] });
  const opening = open.isPending ? open.variables : undefined;

  async function askToDelete({ id, name }: CourseFile): Promise<void> {
    if (await confirm(text.confirmDelete(name))) remove.mutate({ params: { id } });
  }

  return (
    <List
      query={files}
      items={files.items}
      header={teaches && <FileUploads courseId={courseId} />}
      empty={{
        icon: 'folder-open-outline',
        title: text.empty,
        message: teaches ? text.emptyHintTeaching : text.emptyHint,
      }}
      renderItem={(file) => (
        <Row
          icon={icons[file.mime.split('/')[0] ?? ''] ?? 'document-text-outline'}
          title={file.name}
          subtitle={`${formatBytes(file.sizeBytes)} · ${file.uploaderName} · ${formatDate(file.createdAt)}`}
          value={opening === file.id && <Badge tone="info" label={text.downloading} />}
          onPress={() => opening !== file.id && open.mutate(file.id)}
          actions={
            teaches && (
              <IconButton
                icon="trash-outline"
                size={20}
                label={text.delete(file.name)}
                onPress={() => askToDelete(file)}
              />
            )
          }
        />
      )}
    />
  );
}
