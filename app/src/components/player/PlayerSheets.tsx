import type { VideoDetail } from '@vlm/contract/videos';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { playerText as text } from '../../constants/player';
import { formatBytes } from '../../lib/format';
import { fixedQuality, speeds } from '../../lib/playback';
import type { Preferences } from '../../lib/preferences';
import { space } from '../../lib/tokens';
import { ChoiceGroup, Dialog, Inline, type Option, Sheet, Stack, Text } from '../ui';
import type { PlayerSheet } from './Controls';

interface Props {
  open: PlayerSheet | undefined;
  video: VideoDetail;
  chosen: Preferences;
  onChoose(change: Partial<Preferences>): void;
  onClose(): void;
}

function qualityOptions({ qualities }: VideoDetail): Option[] {
  const fixed = qualities.map(({ width, height, bitsPerSec }) => ({
    value: String(height),
    label: `${Math.min(width, height)}p`,
    hint: text.perHour(formatBytes((bitsPerSec / 8) * 3600)),
  }));
  return [
    { value: 'auto', label: text.auto, hint: text.autoHint },
    ...fixed.slice(1).reverse(),
    { value: 'saver', label: text.saver, hint: fixed[0] && `${fixed[0].label} · ${fixed[0].hint}` },
  ];
}

/** The choices of speed and quality, and the list of shortcuts. */
export function PlayerSheets({ open, video, chosen, onChoose, onClose }: Props): ReactElement {
  function choose(change: Partial<Preferences>): void {
    onChoose(change);
    onClose();
  }
  const fixed = fixedQuality(video, chosen.quality);
  const quality = !fixed ? 'auto' : fixed === video.qualities[0] ? 'saver' : String(fixed.height);
  return (
    <>
      <Sheet scroll visible={open === 'speed'} title={text.speed} onClose={onClose}>
        <View style={styles.body}>
          <ChoiceGroup
            chips
            hideLabel
            label={text.speed}
            options={speeds.map((speed) => ({ value: String(speed), label: text.speedValue(speed) }))}
            value={String(chosen.speed)}
            onChange={(speed) => choose({ speed: Number(speed) })}
          />
        </View>
      </Sheet>
      <Sheet scroll visible={open === 'quality'} title={text.quality} onClose={onClose}>
        <View style={styles.body}>
          <ChoiceGroup
            hideLabel
            label={text.quality}
            options={qualityOptions(video)}
            value={quality}
            onChange={(value) =>
              choose({ quality: value === 'auto' || value === 'saver' ? value : Number(value) })
            }
          />
        </View>
      </Sheet>
      <Dialog visible={open === 'shortcuts'} title={text.shortcuts} onClose={onClose}>
        <Stack gap="sm">
          {text.keys.map(([keys, action]) => (
            <Inline key={keys}>
              <Text variant="label" style={styles.keys}>
                {keys}
              </Text>
              <Text variant="small" color="subtle" style={styles.action}>
                {action}
              </Text>
            </Inline>
          ))}
        </Stack>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.md, paddingTop: space.xs },
  keys: { flex: 1 },
  action: { flex: 2.5 },
});
