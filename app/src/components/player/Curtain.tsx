import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { commonText } from '../../constants/common';
import { playerText as text } from '../../constants/player';
import type { Playback } from '../../lib/playback';
import { colors, radius, space } from '../../lib/tokens';
import { Button, Icon, IconButton, Inline, Text, useRoom } from '../ui';

interface Props {
  playback: Playback;
  hasPicture: boolean;
  nextTitle: string | undefined;
  onNext: (() => void) | undefined;
  /** Given where a lower quality is to be had. */
  onSaver: (() => void) | undefined;
}

function Panel({ alert, children }: { alert?: boolean; children: ReactNode }): ReactElement {
  return (
    <View role={alert ? 'alert' : 'status'} style={[styles.cover, styles.dim]}>
      {children}
    </View>
  );
}

const say = (words: string): ReactElement => (
  <Text variant="label" color="onDark" center>
    {words}
  </Text>
);

/** What lies over the picture while it does not move: why not, and what to do about it. */
export function Curtain({ playback, hasPicture, nextTitle, onNext, onSaver }: Props): ReactElement | null {
  const { trouble, ended, playing, started, setPlaying } = playback;
  const { narrow } = useRoom();
  const spinner = <ActivityIndicator aria-label={text.loading} size="large" color={colors.onDark} />;

  if (trouble === 'failed')
    return (
      <Panel alert>
        <Icon name="alert-circle-outline" size={32} color="onDark" />
        {say(text.failed)}
        <Button compact label={commonText.retry} onPress={playback.retry} />
      </Panel>
    );
  if (trouble === 'offline')
    return (
      <Panel alert>
        <Icon name="cloud-offline-outline" size={32} color="onDark" />
        {say(text.offline)}
      </Panel>
    );
  if (trouble === 'slow')
    return (
      <Panel>
        {spinner}
        {say(text.slow)}
        {onSaver && <Button compact kind="secondary" label={text.useSaver} onPress={onSaver} />}
      </Panel>
    );
  if (trouble)
    return (
      <View style={styles.cover}>
        <View style={styles.disc}>{spinner}</View>
      </View>
    );
  if (ended)
    return (
      <Panel>
        {!!nextTitle && (
          <View style={styles.next}>
            <Text variant="caption" color="primaryLight" center>
              {text.upNext}
            </Text>
            <Text variant="title" color="onDark" center numberOfLines={2}>
              {nextTitle}
            </Text>
          </View>
        )}
        <Inline wrap style={styles.buttons}>
          <Button
            compact
            kind="secondary"
            icon="reload"
            label={text.replay}
            onPress={() => setPlaying(true)}
          />
          {onNext && <Button compact icon="play" label={text.playNext} onPress={onNext} />}
        </Inline>
      </Panel>
    );
  if (playing || started)
    return hasPicture ? null : (
      <View style={[styles.cover, styles.sound]}>
        {!narrow && <Icon name="headset-outline" size={40} color="primaryLight" />}
        {say(text.soundOnly)}
      </View>
    );
  return (
    <View style={styles.cover}>
      <IconButton
        icon="play"
        size={32}
        color="onDark"
        label={text.start}
        onPress={() => setPlaying(true)}
        style={[styles.disc, styles.start]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.ms,
    padding: space.md,
    pointerEvents: 'box-none',
  },
  sound: { paddingBottom: space.xxl, pointerEvents: 'none' },
  next: { alignSelf: 'stretch' },
  buttons: { justifyContent: 'center' },
  dim: { backgroundColor: colors.videoBar },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  start: { paddingLeft: space.xs, backgroundColor: colors.primary },
});
