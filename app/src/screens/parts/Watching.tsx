import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Course } from '@vlm/contract/courses';
import type { VideoDetail } from '@vlm/contract/videos';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { controlsHeight, type PlayerSheet } from '../../components/player/Controls';
import { PlayerSheets } from '../../components/player/PlayerSheets';
import { Stage } from '../../components/player/Stage';
import { SubtitlePicker, Transcript } from '../../components/subtitles';
import { Button, Inline } from '../../components/ui';
import { playerText as text } from '../../constants/player';
import { usePlayback } from '../../hooks/playback';
import { type FullScreen, useKeyboardOpen, usePlayerLayout, useShortcuts } from '../../hooks/playerFrame';
import { usePreferences } from '../../hooks/preferences';
import { useSubtitles } from '../../hooks/subtitles';
import { speeds } from '../../lib/playback';
import { preferences } from '../../lib/preferences';
import { colors, radius, shadows, sizes, space } from '../../lib/tokens';
import type { ScreenProps } from '../../navigation/routes';

interface Props {
  video: VideoDetail;
  query: UseQueryResult<VideoDetail>;
  course: Course | undefined;
  atMs: number | undefined;
  fullScreen: FullScreen;
}

/** A ready video with its controls and transcript. */
export function Watching({ video, query, course, atMs, fullScreen }: Props): ReactElement {
  const navigation = useNavigation<ScreenProps<'Player'>['navigation']>();
  const playback = usePlayback(video, query, atMs);
  const { clock, seek, skip, setPlaying } = playback;
  const subtitles = useSubtitles(video, course, clock);
  const chosen = usePreferences();
  const [sheet, setSheet] = useState<PlayerSheet>();
  const { beside, short, cramped, stageWidth } = usePlayerLayout(controlsHeight);
  const window = useWindowDimensions();
  const typing = useKeyboardOpen() && !beside;
  const full = fullScreen.on;
  const scrolls = cramped && !full && !typing;

  // The time is used once, so that a reload resumes and does not return to the search hit.
  useEffect(() => {
    if (atMs === undefined) return;
    if (atMs !== clock.now()) seek(atMs);
    navigation.setParams({ atMs: undefined });
  }, [atMs, clock, seek, navigation]);

  function addNote(): void {
    setPlaying(false);
    const atSec = Math.floor(clock.now() / 1000);
    navigation.navigate('NoteEditor', { courseId: video.courseId, videoId: video.id, atSec });
  }
  const { next } = video;
  const playNext = next ? () => navigation.setParams({ videoId: next.id }) : undefined;
  const closeSheet = useCallback(() => setSheet(undefined), []);
  const togglePlay = (): void => setPlaying(!playback.playing);
  const changeSpeed = (by: number): void =>
    preferences.update({ speed: speeds[speeds.indexOf(chosen.speed) + by] ?? chosen.speed });
  const canSave = video.qualities.length > 1 && chosen.quality !== 'saver';

  useShortcuts({
    ...Object.fromEntries([...Array(10).keys()].map((n) => [n, () => seek((playback.durationMs * n) / 10)])),
    ' ': togglePlay,
    k: togglePlay,
    j: () => skip(-10),
    l: () => skip(10),
    ArrowLeft: () => skip(-5),
    ArrowRight: () => skip(5),
    '<': () => changeSpeed(-1),
    '>': () => changeSpeed(1),
    c: subtitles.toggle,
    m: playback.toggleMute,
    f: fullScreen.toggle,
    Escape: full ? fullScreen.toggle : undefined,
    n: addNote,
    N: playNext,
    '?': () => setSheet('shortcuts'),
  });

  const roomy = (full ? window.width : stageWidth) >= 640;
  const actions = (
    <Inline wrap style={styles.actions}>
      <Button
        compact
        kind="secondary"
        icon="create-outline"
        label={text.addNote}
        onPress={addNote}
        style={styles.shrink}
      />
      {roomy && Platform.OS === 'web' && (
        <Button compact kind="text" label={text.shortcuts} onPress={() => setSheet('shortcuts')} />
      )}
      {next && playNext && (
        <Button
          compact
          kind="secondary"
          icon="play-skip-forward-outline"
          label={text.nextShort}
          accessibilityLabel={text.nextIs(next.title)}
          onPress={playNext}
          style={styles.last}
        />
      )}
    </Inline>
  );

  // The stage keeps its place in the tree in every layout, or playback would start again.
  return (
    <ScrollView
      scrollEnabled={scrolls}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        !scrolls && styles.fill,
        !full && styles.page,
        !full && beside && styles.beside,
      ]}
    >
      <View style={full ? styles.fill : [styles.main, { width: stageWidth }, !beside && styles.centred]}>
        {full && <StatusBar hidden />}
        <Stage
          {...{ video, playback, subtitles, roomy }}
          folded={typing}
          fullScreen={full}
          onFullScreen={fullScreen.toggle}
          onSheet={setSheet}
          onNote={addNote}
          onNext={playNext}
          onSaver={canSave ? () => preferences.update({ quality: 'saver' }) : undefined}
        />
        {!full && !typing && !(beside && short) && actions}
      </View>
      {!full && (
        <View style={[styles.side, scrolls ? { height: window.height * 0.7 } : styles.fill]}>
          {beside && short && actions}
          <View style={styles.transcript}>
            <Transcript subtitles={subtitles} clock={clock} onSeek={seek} />
          </View>
        </View>
      )}
      <SubtitlePicker subtitles={subtitles} visible={sheet === 'subtitles'} onClose={closeSheet} />
      <PlayerSheets
        open={sheet}
        video={video}
        chosen={chosen}
        onChoose={preferences.update}
        onClose={closeSheet}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  last: { marginStart: 'auto' },
  page: {
    alignSelf: 'center',
    gap: space.ms,
    width: '100%',
    maxWidth: sizes.wide + 2 * space.md,
    padding: space.md,
  },
  beside: { flexDirection: 'row', gap: space.md },
  main: { gap: space.ms },
  centred: { alignSelf: 'center' },
  actions: { gap: space.xs },
  side: { gap: space.sm },
  transcript: {
    flex: 1,
    overflow: 'hidden',
    paddingTop: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
