import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { type ColorName, colors, space } from '../../lib/tokens';
import { Text } from './Text';

interface Props {
  /** From 0 to 1. Left out, the bar shows activity. */
  value?: number;
  /** Names the bar for screen readers. */
  label: string;
  /** Shows the label above the bar, with this on its right. */
  detail?: string;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({ value, label, detail, color = 'primary', height = 8 }: Props): ReactElement {
  const progress = Math.min(1, Math.max(0, value || 0));
  return (
    <View style={styles.stack}>
      {detail !== undefined && (
        <View style={styles.words}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          <Text variant="small" color="subtle">
            {detail}
          </Text>
        </View>
      )}
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={value === undefined ? undefined : Math.round(progress * 100)}
      >
        <Bar
          progress={progress}
          indeterminate={value === undefined}
          animated={value === undefined}
          width={null}
          height={height}
          borderWidth={0}
          borderRadius={height / 2}
          color={colors[color]}
          unfilledColor={colors.border}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xs },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  label: { flexShrink: 1 },
});
