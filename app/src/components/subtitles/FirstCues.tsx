import type { Cue } from '@vlm/contract/subtitles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/tokens';
import { CueRow } from './CueRow';
import { CueText } from './CueText';

/** The start of a track that was just uploaded, which shows whether the file's letters were read right. */
export function FirstCues({ cues, lang }: { cues: Cue[]; lang: string }): ReactElement {
  return (
    <View>
      {cues.map((cue) => (
        <CueRow key={cue.index} startMs={cue.startMs} style={styles.cue}>
          <CueText text={cue.text} lang={lang} numberOfLines={3} />
        </CueRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cue: { minHeight: 0, paddingVertical: space.xs } });
