import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../lib/tokens';
import type { Option } from './Choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<T extends string> {
  options: readonly Option<T>[];
  value: T;
  onChange(value: NoInfer<T>): void;
}

export function Tabs<T extends string>({ options, value, onChange }: Props<T>): ReactElement {
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text variant="label" color={selected ? 'primaryDeep' : 'subtle'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderColor: colors.border },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touch,
    paddingHorizontal: space.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
});
