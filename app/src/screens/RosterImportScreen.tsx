import { toCsv } from '@vlm/contract/csv';
import { limits } from '@vlm/contract/limits';
import { memberRoutes, type RosterReport } from '@vlm/contract/members';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RosterPreview } from '../components/members/RosterPreview';
import { Button, Card, Inline, Input, Notice, Page, Screen, SwitchRow, Text } from '../components/ui';
import { memberText, rosterText as text } from '../constants/members';
import { useRouteMutation } from '../hooks/api';
import { useCourse } from '../hooks/courses';
import { useLeaveGuard } from '../hooks/forms';
import { memberQueries } from '../hooks/members';
import { showError } from '../lib/feedback';
import { pickFiles } from '../lib/pickFiles';
import { saveFile } from '../lib/saveFile';
import type { ScreenProps } from '../navigation/routes';

async function pickRoster(): Promise<Uint8Array | undefined> {
  const [file] = await pickFiles({ types: ['text/csv', '.csv', '.tsv', '.txt'] });
  if (!file) return undefined;
  try {
    if (file.size > limits.rosterBytes) throw new Error(text.tooLarge);
    return await file.read(0, file.size);
  } finally {
    file.release();
  }
}

function saveLinks({ items }: RosterReport): Promise<void> {
  const rows = items
    .filter((row) => row.code)
    .map((row) => [row.displayName, row.email, row.role, row.code, row.link]);
  return saveFile({ name: text.fileName, mime: 'text/csv', text: toCsv([[...text.columns], ...rows]) });
}

export function RosterImportScreen({ navigation, route }: ScreenProps<'RosterImport'>): ReactElement {
  const courseId = route.params?.courseId;
  const course = useCourse(courseId).data;
  const [pasted, setPasted] = useState('');
  const [reinvite, setReinvite] = useState(false);
  const [linksSaved, setLinksSaved] = useState(false);
  const preview = useRouteMutation(memberRoutes.previewRoster, { quiet: true });
  const run = useRouteMutation(memberRoutes.importRoster, { refresh: memberQueries, quiet: true });

  const done = run.data;
  const hasLinks = !!done?.items.some((row) => row.code);
  const linksAtRisk = hasLinks && !done?.mailed && !linksSaved;
  useLeaveGuard(done ? linksAtRisk : pasted.trim() !== '', done && text.unsavedLinks);

  function check(body: Uint8Array | undefined): void {
    run.reset();
    if (body) preview.mutate({ query: { courseId, reinvite }, body });
  }

  const frame = { modal: true, title: text.title, subtitle: course?.name };

  if (done)
    return (
      <Screen
        {...frame}
        footer={
          <Inline wrap style={styles.end}>
            {hasLinks && (
              <Button
                kind={linksAtRisk ? 'primary' : 'secondary'}
                icon="download-outline"
                label={text.saveCodes}
                onPress={() => saveLinks(done).then(() => setLinksSaved(true), showError)}
              />
            )}
            <Button
              kind={linksAtRisk ? 'secondary' : 'primary'}
              label={memberText.done}
              onPress={navigation.goBack}
            />
          </Inline>
        }
      >
        <RosterPreview
          rows={done.items}
          header={
            <Notice
              tone="success"
              text={!hasLinks ? text.imported : done.mailed ? text.mailed : text.notMailed}
            />
          }
        />
      </Screen>
    );

  if (preview.data) {
    const changes = preview.data.items.filter((row) => !row.problem && row.outcome !== 'unchanged').length;
    return (
      <Screen
        {...frame}
        footer={
          <>
            <Notice tone="danger" text={run.error?.message} />
            <Inline wrap style={styles.end}>
              <Button kind="secondary" label={text.change} disabled={run.isPending} onPress={preview.reset} />
              <Button
                label={text.run(changes)}
                disabled={changes === 0}
                loading={run.isPending}
                onPress={() => run.mutate(preview.variables)}
              />
            </Inline>
          </>
        }
      >
        <RosterPreview
          rows={preview.data.items}
          header={<Notice tone="warning" text={preview.data.warning} />}
        />
      </Screen>
    );
  }

  return (
    <Screen {...frame}>
      <Page>
        <Notice tone="danger" text={preview.error?.message} />
        <Card>
          <Text color="subtle">
            {text.intro} {course ? text.intoCourse(course.name) : text.noCourse}
          </Text>
          <SwitchRow label={text.reinvite} hint={text.reinviteHint} value={reinvite} onChange={setReinvite} />
          <Button
            kind="secondary"
            icon="document-outline"
            label={text.chooseFile}
            disabled={preview.isPending}
            onPress={() => pickRoster().then(check, showError)}
          />
          <Input
            multiline
            label={text.paste}
            placeholder={text.example}
            value={pasted}
            onChangeText={setPasted}
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.rows}
          />
          <Button
            label={text.preview}
            disabled={pasted.trim() === '' && !preview.isPending}
            loading={preview.isPending}
            // The byte-order mark spares the server a guess at the encoding.
            onPress={() => check(new TextEncoder().encode(`\uFEFF${pasted}`))}
          />
        </Card>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ end: { justifyContent: 'flex-end' }, rows: { height: 200 } });
