import type { Course } from '@vlm/contract/courses';
import { type ReactElement, useState } from 'react';
import { LanguageField } from '../components/LanguageField';
import { LecturePlan } from '../components/LecturePlan';
import { UploadCard } from '../components/UploadCard';
import { Button, Card, Notice, QueryView, Screen, Text } from '../components/ui';
import { uploadText as text } from '../constants/uploads';
import { useOnline } from '../contexts/connection';
import { useCourse } from '../hooks/courses';
import { askToCancel, useFilePicker, useUploads } from '../hooks/uploads';
import { pairFiles } from '../lib/pairing';
import type { PickedFile } from '../lib/pickFiles';
import type { ScreenProps } from '../navigation/routes';
import { forgetUploads, retryUpload, startUploads } from '../services/uploader';
import { UploadedLecture } from './parts/UploadedLecture';

function Uploads({ course }: { course: Course }): ReactElement {
  const online = useOnline();
  const tasks = useUploads(course.id, 'video');
  const [picked, setPicked] = useState<PickedFile[]>([]);
  const [language, setLanguage] = useState(course.language);
  const { lectures, unpaired } = pairFiles(picked, language);
  const { pick, refusal } = useFilePicker(course.id, 'video', (files) =>
    setPicked((before) => [
      ...before.filter((old) => files.every(({ name }) => name !== old.name)),
      ...files,
    ]),
  );

  function remove(files: PickedFile[]): void {
    for (const file of files) file.release();
    setPicked(picked.filter((file) => !files.includes(file)));
  }

  function start(): void {
    startUploads(
      lectures.map(({ video, subtitles }) => ({
        courseId: course.id,
        kind: 'video',
        file: video,
        subtitles: subtitles.map(({ file, lang = language }) => ({ file, lang })),
      })),
    );
    for (const file of unpaired) file.release();
    setPicked([]);
  }

  if (course.myRole !== 'instructor') return <Notice tone="warning" text={text.instructorsOnly} />;
  return (
    <>
      <Card title={text.introTitle}>
        <Text variant="small" color="muted">
          {text.intro}
        </Text>
        {!online && <Notice tone="warning" text={text.offline} />}
        <Notice tone="danger" text={refusal} />
        {picked.length > 0 && <LecturePlan {...{ lectures, unpaired }} onRemove={remove} />}
        {lectures.some(({ subtitles }) => subtitles.length > 0) && (
          <LanguageField
            label={text.language}
            hint={text.languageHint}
            value={language}
            onChange={setLanguage}
          />
        )}
        <Button
          icon="folder-open-outline"
          kind={picked.length > 0 ? 'secondary' : 'primary'}
          label={picked.length > 0 ? text.chooseMore : text.choose}
          disabled={!online}
          onPress={pick}
        />
        {lectures.length > 0 && (
          <Button
            icon="cloud-upload-outline"
            label={text.start(lectures.length)}
            disabled={!online}
            onPress={start}
          />
        )}
      </Card>
      {tasks.map((task) => (
        <UploadCard
          key={task.id}
          task={task}
          onRetry={() => retryUpload(task.id)}
          onChooseAgain={pick}
          onClose={() =>
            task.state === 'sent' ? forgetUploads(({ id }) => id === task.id) : askToCancel(task)
          }
        >
          <UploadedLecture task={task} />
        </UploadCard>
      ))}
    </>
  );
}

export function UploadScreen({ route: { params } }: ScreenProps<'Upload'>): ReactElement {
  const course = useCourse(params.courseId);
  return (
    <Screen
      scroll
      title={text.title}
      subtitle={course.data?.name}
      home={{ courseId: params.courseId, tab: 'Videos' }}
    >
      <QueryView query={course}>{(data) => <Uploads course={data} />}</QueryView>
    </Screen>
  );
}
