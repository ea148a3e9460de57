import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { commonText } from '../../constants/common';
import { colors, radius, sizes, space, typography } from '../../lib/tokens';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { useRoom } from './room';
import { Text } from './Text';

interface Labels {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A control with its label above, and its hint or error beneath. */
export function Labelled(props: Labels & { children: ReactNode }): ReactElement {
  const { label, hideLabel, hint, error, containerStyle, children } = props;
  return (
    <View style={[styles.labelled, containerStyle]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {!!(error || hint) && (
        <Text variant="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}

export interface InputProps extends TextInputProps, Labels {
  icon?: IconName;
  /** Inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const ring = (color: string): ViewStyle => ({ borderColor: color, boxShadow: `0 0 0 1px ${color}` });

export function Input(props: InputProps): ReactElement {
  const { label, hideLabel, hint, error, containerStyle, icon, trailing, secureTextEntry, ...rest } = props;
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Labelled {...{ label, hideLabel, hint, error, containerStyle }}>
      <View
        style={[
          inputStyles.box,
          !!error && inputStyles.wrong,
          focused && ring(error ? colors.danger : colors.primary),
        ]}
      >
        {icon && <Icon name={icon} size={18} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          {...(secureTextEntry && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
          {...rest}
          onFocus={(event) => {
            setFocused(true);
            rest.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            rest.onBlur?.(event);
          }}
          style={[styles.text, rest.multiline && styles.multiline, rest.style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? commonText.hidePassword : commonText.showPassword}
            size={18}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </Labelled>
  );
}

interface FieldProps<In extends FieldValues, Out> extends InputProps {
  control: Control<In, unknown, Out>;
  name: FieldPath<In>;
}

/** An `Input` bound to a react-hook-form field. */
export function Field<In extends FieldValues, Out>({
  control,
  name,
  ...rest
}: FieldProps<In, Out>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function SearchBox(
  props: InputProps & { value: string; onChangeText(text: string): void },
): ReactElement {
  const { narrow } = useRoom();
  const clear = (
    <IconButton
      icon="close-circle"
      label={commonText.clearSearch}
      size={18}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Input
      hideLabel
      icon="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={props.value !== '' && clear}
      {...props}
      placeholder={narrow ? commonText.search : (props.placeholder ?? props.label)}
    />
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touch + 2,
    paddingStart: space.ms,
    gap: space.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
  wrong: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  labelled: { gap: 6 },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingVertical: 10,
    paddingStart: 0,
    paddingEnd: space.ms,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
