import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../../constants/common';
import { subtitleText as text } from '../../constants/subtitles';
import { languageName, type Subtitles } from '../../lib/subtitles';
import { colors, radius, space } from '../../lib/tokens';
import { Button, Notice, ProgressBar } from '../ui';

/** How far the chosen language is, or why it is not showing. Nothing once it is there. */
export function TranslationStatus({ subtitles }: { subtitles: Subtitles }): ReactElement | null {
  const { translation } = subtitles;
  if (!translation) return null;
  if (translation.state === 'failed') {
    const { message, retry } = translation;
    const action = retry && <Button compact kind="secondary" label={commonText.retry} onPress={retry} />;
    return <Notice tone="danger" text={message} action={action} />;
  }
  const name = languageName(translation.lang);
  if (translation.state === 'offline')
    return <Notice tone="warning" icon="cloud-offline-outline" text={text.translationOffline(name)} />;
  return (
    <View style={styles.progress}>
      <ProgressBar
        height={4}
        value={translation.progress}
        label={text[translation.state](name)}
        detail={text.percent(translation.progress)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.tint,
  },
});
