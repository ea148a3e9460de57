import type { Course } from '@vlm/contract/courses';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { LanguageField } from '../components/LanguageField';
import { Button, Card, Inline, Locked, Notice, QueryView, Screen, Text } from '../components/ui';
import { LecturePlan } from '../components/videos/LecturePlan';
import { uploadText as text } from '../constants/uploads';
import { useOnline } from '../contexts/connection';
import { useCourse } from '../hooks/courses';
import { useFilePicker } from '../hooks/uploads';
import { pairFiles } from '../lib/pairing';
import type { PickedFile } from '../lib/pickFiles';
import type { ScreenProps } from '../navigation/routes';
import { startUploads } from '../services/uploader';
import { LectureUploads } from './parts/LectureUploads';

function Uploads({ course }: { course: Course }): ReactElement {
  const online = useOnline();
  const [picked, setPicked] = useState<PickedFile[]>([]);
  const [language, setLanguage] = useState(course.language);
  const { lectures, unpaired } = pairFiles(picked, language);
  const { pick, refusal, clearRefusal } = useFilePicker(course.id, 'video', (files) =>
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
    clearRefusal();
  }

  if (course.myRole !== 'instructor') return <Locked reason={text.instructorsOnly} />;
  return (
    <>
      <Card title={text.introTitle}>
        <Text variant="small" color="muted">
          {text.intro}
        </Text>
        {!online && <Notice tone="warning" text={text.offline} />}
        <Notice tone="danger" text={refusal} />
        {lectures.some(({ subtitles }) => subtitles.length > 0) && (
          <LanguageField
            label={text.language}
            hint={text.languageHint}
            value={language}
            onChange={setLanguage}
          />
        )}
        <Inline wrap>
          <Button
            icon="folder-open-outline"
            kind={lectures.length > 0 ? 'secondary' : 'primary'}
            label={picked.length > 0 ? text.chooseMore : text.choose}
            disabled={!online}
            onPress={pick}
            style={styles.button}
          />
          {lectures.length > 0 && (
            <Button
              icon="cloud-upload-outline"
              label={text.start(lectures.length)}
              disabled={!online}
              onPress={start}
              style={styles.button}
            />
          )}
        </Inline>
        {picked.length > 0 && <LecturePlan {...{ lectures, unpaired }} onRemove={remove} />}
      </Card>
      <LectureUploads courseId={course.id} onChooseAgain={pick} />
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

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
