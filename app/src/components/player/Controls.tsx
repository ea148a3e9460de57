import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { playerText as text } from '../../constants/player';
import { formatClock } from '../../lib/format';
import type { Playback } from '../../lib/playback';
import { colors, fonts, radius, sizes, space } from '../../lib/tokens';
import { Icon, IconButton, Text, Touchable } from '../ui';
import { useClockValue } from './clockValue';
import { Slider } from './Slider';

export type PlayerSheet = 'subtitles' | 'speed' | 'quality' | 'shortcuts';

export interface ControlsProps {
  playback: Playback;
  /** The language on show, if any. */
  subtitleLabel: string | undefined;
  hasPicture: boolean;
  fullScreen: boolean;
  /** There is room for more than the main buttons. */
  roomy: boolean;
  onSheet(sheet: PlayerSheet): void;
  onFullScreen(): void;
  onNote(): void;
  onNext: (() => void) | undefined;
  onDrag?(dragging: boolean): void;
}

/** The height of both rows, where the buttons fit on one. */
export const controlsHeight = 2 * sizes.touch - space.sm;

function Scrubber({ playback, onDrag }: Pick<ControlsProps, 'playback' | 'onDrag'>): ReactElement {
  const { clock, durationMs, bufferedMs, seek } = playback;
  const seconds = useClockValue(clock, (ms) => Math.floor(ms / 250) / 4);
  const buffered = useClockValue(clock, () => Math.round(bufferedMs() / 1000));
  const [at, length] = [formatClock(seconds), formatClock(durationMs / 1000)];
  const time = (clockText: string): ReactElement => (
    <Text aria-hidden variant="caption" color="onDark" maxFontSizeMultiplier={1.5} style={styles.time}>
      {clockText}
    </Text>
  );
  return (
    <View style={styles.scrubber}>
      {time(at)}
      <Slider
        label={text.position}
        value={seconds}
        max={durationMs / 1000}
        step={5}
        buffered={buffered}
        valueText={text.positionValue(at, length)}
        preview={formatClock}
        onChange={(to) => seek(to * 1000)}
        onDrag={onDrag}
        style={styles.fill}
      />
      {time(length)}
    </View>
  );
}

function Skip({ seconds, playback }: { seconds: number; playback: Playback }): ReactElement {
  return (
    <Touchable
      aria-label={seconds < 0 ? text.back : text.forward}
      onPress={() => playback.skip(seconds)}
      style={styles.button}
    >
      <View style={[styles.arrow, seconds < 0 && styles.mirrored]}>
        <Icon name="refresh-outline" size={30} color="onDark" />
      </View>
      <Text aria-hidden color="onDark" allowFontScaling={false} style={styles.ten}>
        {Math.abs(seconds)}
      </Text>
    </Touchable>
  );
}

/** The scrubber, and the row of buttons beneath it. */
export function Controls(props: ControlsProps): ReactElement {
  const { playback, subtitleLabel, hasPicture, fullScreen, roomy, onSheet, onNext } = props;
  const { playing, ended, speed, volume } = playback;
  return (
    <>
      <Scrubber playback={playback} onDrag={props.onDrag} />
      <View style={styles.rows}>
        <View style={styles.row}>
          <IconButton
            color="onDark"
            size={26}
            icon={playing ? 'pause' : ended ? 'reload' : 'play'}
            label={playing ? text.pause : text.play}
            onPress={() => playback.setPlaying(!playing)}
          />
          <Skip seconds={-10} playback={playback} />
          <Skip seconds={10} playback={playback} />
          {roomy && onNext && (
            <IconButton
              color="onDark"
              size={20}
              icon="play-skip-forward"
              label={text.next}
              onPress={onNext}
            />
          )}
          {roomy && Platform.OS === 'web' && (
            <>
              <IconButton
                color="onDark"
                icon={volume ? 'volume-high' : 'volume-mute'}
                label={volume ? text.mute : text.unmute}
                onPress={playback.toggleMute}
              />
              <Slider
                label={text.volume}
                value={volume * 100}
                max={100}
                step={10}
                valueText={`${Math.round(volume * 100)}%`}
                onChange={(percent) => playback.setVolume(percent / 100)}
                style={styles.volume}
              />
            </>
          )}
        </View>
        <View style={styles.row}>
          {roomy && fullScreen && (
            <IconButton color="onDark" icon="create-outline" label={text.addNote} onPress={props.onNote} />
          )}
          <Touchable aria-label={text.subtitles} onPress={() => onSheet('subtitles')} style={styles.button}>
            <Icon name="logo-closed-captioning" size={22} color={subtitleLabel ? 'primaryLight' : 'onDark'} />
            {roomy && !!subtitleLabel && (
              <Text variant="label" color="onDark" numberOfLines={1} style={styles.language}>
                {subtitleLabel}
              </Text>
            )}
          </Touchable>
          <Touchable
            aria-label={`${text.speed} ${text.speedValue(speed)}`}
            onPress={() => onSheet('speed')}
            style={styles.button}
          >
            <Text variant="label" color="onDark" maxFontSizeMultiplier={1.2}>
              {text.speedValue(speed)}
            </Text>
          </Touchable>
          {hasPicture && (
            <IconButton
              color="onDark"
              icon="options-outline"
              label={text.quality}
              onPress={() => onSheet('quality')}
            />
          )}
          <IconButton
            color="onDark"
            icon={fullScreen ? 'contract' : 'expand'}
            label={fullScreen ? text.exitFullScreen : text.fullScreen}
            onPress={props.onFullScreen}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrubber: { flexDirection: 'row', alignItems: 'center', gap: space.ms, paddingHorizontal: space.ms },
  time: { fontVariant: ['tabular-nums'] },
  rows: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -space.sm,
    paddingHorizontal: space.xs,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.pill,
  },
  language: { maxWidth: 140, paddingEnd: space.sm },
  arrow: { position: 'absolute', top: 5, left: 7 },
  mirrored: { transform: [{ scaleX: -1 }] },
  ten: { fontFamily: fonts.bold, fontSize: 9, lineHeight: 12, marginTop: 1, color: colors.onDark },
  volume: { width: 72, marginHorizontal: space.xs },
});
