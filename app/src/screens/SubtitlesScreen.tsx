import { subtitleFormat, type Track } from '@vlm/contract/subtitles';
import { type VideoDetail, videoRoutes } from '@vlm/contract/videos';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LanguageField } from '../components/LanguageField';
import { FirstCues } from '../components/subtitles/FirstCues';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  Inline,
  Locked,
  Menu,
  Notice,
  Page,
  QueryView,
  Row,
  Screen,
  Stack,
  Text,
} from '../components/ui';
import { commonText } from '../constants/common';
import { subtitleText, trackText as text } from '../constants/subtitles';
import { useOnline } from '../contexts/connection';
import { useRouteQuery } from '../hooks/api';
import { useCourse } from '../hooks/courses';
import { failedBySubtitles, type TrackEditing, useTrackEditing } from '../hooks/tracks';
import { languageName } from '../lib/subtitles';
import { space } from '../lib/tokens';
import type { ScreenProps } from '../navigation/routes';

interface Parts {
  video: VideoDetail;
  editing: TrackEditing;
}

function Draft({ video, editing }: Parts): ReactElement {
  const { file, lang } = editing.draft!;
  const online = useOnline();
  const replaced = video.tracks.find((track) => track.lang === lang);
  const dropsOthers = lang === video.sourceLang && video.tracks.some(({ origin }) => origin === 'machine');
  return (
    <Card title={file.name}>
      <LanguageField label={text.language} value={lang} onChange={editing.setLang} />
      <Notice
        tone="warning"
        text={replaced && `${text.replaces(replaced.name)}${dropsOthers ? ` ${text.dropsTranslations}` : ''}`}
      />
      <Notice tone="danger" text={editing.error} />
      <Inline wrap style={styles.buttons}>
        <Button compact kind="text" label={commonText.cancel} onPress={editing.cancel} />
        {!!editing.error && !!lang && (
          <Button compact kind="secondary" label={text.another} onPress={() => editing.pick(lang)} />
        )}
        <Button
          compact
          label={text.upload}
          loading={editing.sending}
          disabled={!online}
          onPress={editing.upload}
        />
      </Inline>
    </Card>
  );
}

function Saved({ lang, cueCount, firstCues }: NonNullable<TrackEditing['saved']>): ReactElement {
  return (
    <Card>
      <Notice tone="success" text={text.saved(languageName(lang), cueCount)} />
      <FirstCues cues={firstCues} lang={lang} />
      <Text variant="small" color="muted">
        {text.check}
      </Text>
    </Card>
  );
}

function TrackRow({ video, editing, track }: Parts & { track: Track }): ReactElement {
  const machine = track.origin === 'machine';
  return (
    <Row
      icon={machine ? 'language' : 'document-text-outline'}
      title={track.name}
      subtitle={`${text.cues(track.cueCount)}${machine ? ` · ${subtitleText.machine}` : ''}`}
      value={track.lang === video.sourceLang && <Badge tone="info" label={subtitleText.original} />}
      actions={
        <Menu
          label={text.actions(track.name)}
          title={track.name}
          items={[
            { label: text.replace, icon: 'cloud-upload-outline', onPress: () => editing.pick(track.lang) },
            ...subtitleFormat.options.map((format) => ({
              label: text.download[format],
              icon: 'download-outline' as const,
              onPress: () => editing.download(track, format),
            })),
            { label: text.remove, icon: 'trash-outline', danger: true, onPress: () => editing.remove(track) },
          ]}
        />
      }
    />
  );
}

function Tracks({ video }: { video: VideoDetail }): ReactElement {
  const editing = useTrackEditing(video);
  const { draft, saved } = editing;
  const online = useOnline();
  const failed = failedBySubtitles(video);
  const rank = ({ lang, origin }: Track): number =>
    lang === video.sourceLang ? 0 : origin === 'person' ? 1 : 2;
  const tracks = [...video.tracks].sort((a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name));

  return (
    // What follows a pick appears at the top, so the page starts afresh there.
    <Page key={draft?.file.uri}>
      {!online && <Notice tone="warning" text={text.offline} />}
      {failed && !draft && <Notice tone="danger" title={text.failedTitle} text={video.error ?? undefined} />}
      {!failed && !draft && tracks.length === 0 && (
        <EmptyState icon="document-text-outline" title={subtitleText.none} message={text.emptyHint} />
      )}
      {saved && <Saved {...saved} />}
      {draft ? (
        <Draft {...{ video, editing }} />
      ) : (
        <>
          <Notice tone="danger" text={editing.error} />
          <Inline wrap style={!failed && tracks.length === 0 && styles.centred}>
            <Button
              icon="add"
              label={failed ? text.chooseAnother : text.add}
              disabled={!online}
              onPress={editing.pick}
            />
            {failed && (
              <Button
                kind="secondary"
                label={text.retryWithout}
                loading={editing.retrying}
                disabled={!online}
                onPress={editing.retry}
              />
            )}
          </Inline>
        </>
      )}
      <Stack gap="sm">
        {tracks.map((track) => (
          <TrackRow key={track.lang} {...{ video, editing, track }} />
        ))}
      </Stack>
    </Page>
  );
}

export function SubtitlesScreen({ route }: ScreenProps<'Subtitles'>): ReactElement {
  const video = useRouteQuery(videoRoutes.get, { params: { id: route.params.videoId }, topic: 'videos' });
  const courseId = video.data?.courseId;
  const course = useCourse(courseId);
  return (
    <Screen title={subtitleText.title} subtitle={video.data?.title} home={{ courseId, tab: 'Videos' }}>
      <QueryView query={video}>
        {(detail) => (
          <QueryView query={course}>
            {({ myRole }) =>
              myRole === 'student' ? <Locked reason={text.instructorsOnly} /> : <Tracks video={detail} />
            }
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', marginTop: -space.xxl },
});
