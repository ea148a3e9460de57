import { useNavigation } from '@react-navigation/native';
import type { Note } from '@vlm/contract/notes';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui';
import { noteText as text } from '../../constants/discussion';
import { formatClock } from '../../lib/format';

/** A note's timestamp, which plays its video from there. */
export function PlayFromNote({ note: { videoId, atSec } }: { note: Note }): ReactElement | null {
  const navigation = useNavigation();
  if (!videoId) return null;
  const clock = atSec === null ? undefined : formatClock(atSec);
  return (
    <Button
      compact
      kind="text"
      icon="play"
      label={clock ?? text.play}
      accessibilityLabel={clock && text.playFrom(clock)}
      onPress={() =>
        navigation.navigate('Player', { videoId, ...(atSec !== null && { atMs: atSec * 1000 }) })
      }
    />
  );
}
