import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, space } from '../../lib/tokens';
import { Icon } from './Icon';
import { Labelled } from './Input';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The web build presses only buttons with the space bar, though these roles promise it too. */
const pressOnSpace = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  },
});

export interface Option<T extends string = string> {
  value: T;
  label: string;
  hint?: string;
}

interface OptionProps {
  label: string;
  hint?: string;
  kind?: 'radio' | 'checkbox' | 'chip';
  checked: boolean;
  disabled?: boolean;
  onPress(): void;
}

const marks = {
  radio: ['radio-button-off', 'radio-button-on'],
  checkbox: ['square-outline', 'checkbox'],
} as const;

/** One bordered option. */
export function Choice({
  label,
  hint,
  kind = 'radio',
  checked,
  disabled,
  onPress,
}: OptionProps): ReactElement {
  const chip = kind === 'chip';
  return (
    <Touchable
      role={chip ? 'radio' : kind}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      {...(!disabled && pressOnSpace(onPress))}
      style={[styles.option, chip && styles.chip, checked && styles.checked]}
    >
      {!chip && (
        <Icon name={marks[kind][checked ? 1 : 0]} size={22} color={checked ? 'primaryDeep' : 'muted'} />
      )}
      <View style={styles.shrink}>
        <Text variant={chip ? 'label' : 'body'} color={chip && checked ? 'primaryDeep' : 'text'}>
          {label}
        </Text>
        {!!hint && (
          <Text variant="small" color="subtle">
            {hint}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface GroupProps<T extends string> {
  label: string;
  hideLabel?: boolean;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange(value: NoInfer<T>): void;
  /** Pills that wrap, in place of rows. */
  chips?: boolean;
  disabled?: boolean;
  hint?: string;
  error?: string;
}

/** One of a few options. */
export function ChoiceGroup<T extends string>(props: GroupProps<T>): ReactElement {
  const { options, value, onChange, chips, disabled, ...labels } = props;
  return (
    <Labelled {...labels}>
      <View role="radiogroup" aria-label={labels.label} style={[styles.group, chips && styles.chips]}>
        {options.map((option) => (
          <Choice
            key={option.value}
            label={option.label}
            hint={option.hint}
            kind={chips ? 'chip' : 'radio'}
            checked={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Labelled>
  );
}

interface SwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchProps): ReactElement {
  const toggle = (): void => onChange(!value);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={toggle}
      {...(!disabled && pressOnSpace(toggle))}
      style={[styles.switchRow, disabled && styles.disabled]}
    >
      <View style={styles.grow}>
        <Text>{label}</Text>
        {!!hint && (
          <Text variant="small" color="subtle">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    minHeight: sizes.touch,
    padding: space.ms,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.tint },
  shrink: { flexShrink: 1 },
  grow: { flex: 1 },
  disabled: { opacity: 0.5 },
  switchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touch,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  track: { width: 44, padding: 3, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
