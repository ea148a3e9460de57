import { fold } from '@vlm/contract/fold';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { commonText } from '../../constants/common';
import { space } from '../../lib/tokens';
import type { Option } from './Choice';
import { Sheet } from './Dialog';
import { Icon } from './Icon';
import { inputStyles, Labelled, SearchBox } from './Input';
import { Column } from './Layout';
import { List } from './List';
import type { QueryState } from './QueryView';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerOption<T extends string = string> extends Option<T> {
  /** Shown on the right, such as a badge. */
  trailing?: ReactNode;
}

interface Choices<T extends string> {
  /** Undefined while `query` loads them. */
  options: readonly PickerOption<T>[] | undefined;
  query?: QueryState;
  value?: T;
  onChange(value: T): void;
  searchLabel?: string;
  /** Above the options. */
  header?: ReactNode;
}

function Options<T extends string>(props: Choices<T>): ReactElement {
  const { options, query, value, onChange, searchLabel = commonText.search, header } = props;
  const [typed, setTyped] = useState('');
  const matches = useMemo(() => {
    const wanted = fold(typed);
    return options?.filter(
      (option) =>
        fold(`${option.label} ${option.hint ?? ''}`).includes(wanted) || fold(option.value) === wanted,
    );
  }, [options, typed]);
  return (
    <>
      <Column>
        <SearchBox label={searchLabel} value={typed} onChangeText={setTyped} />
      </Column>
      <List
        items={matches}
        query={query}
        header={header}
        gap="xs"
        keyExtractor={(option) => option.value}
        empty={{ icon: 'search', title: commonText.noMatches }}
        renderItem={(option) => (
          <Row
            title={option.label}
            subtitle={option.hint}
            value={option.value === value ? <Icon name="checkmark" color="primaryDeep" /> : option.trailing}
            inset={option.value === value}
            onPress={() => onChange(option.value)}
          />
        )}
      />
    </>
  );
}

interface SheetProps<T extends string> extends Choices<T> {
  visible: boolean;
  title: string;
  onClose(): void;
}

/** A searchable list of options in a sheet, which closes on a choice. */
export function PickerSheet<T extends string>(props: SheetProps<T>): ReactElement {
  const { visible, title, onClose, onChange, ...choices } = props;
  function choose(value: T): void {
    onClose();
    onChange(value);
  }
  return (
    <Sheet tall visible={visible} title={title} onClose={onClose}>
      <Options {...choices} onChange={choose} />
    </Sheet>
  );
}

interface FieldProps<T extends string> extends Choices<T> {
  label: string;
  placeholder?: string;
  hint?: string;
  error?: string;
}

/** A form field that opens a `PickerSheet`. */
export function PickerField<T extends string>(props: FieldProps<T>): ReactElement {
  const { label, placeholder = '', hint, error, ...choices } = props;
  const [open, setOpen] = useState(false);
  const chosen = choices.options?.find((option) => option.value === choices.value)?.label ?? choices.value;
  return (
    <Labelled {...{ label, hint, error }}>
      <Touchable
        aria-label={`${label}: ${chosen || placeholder}`}
        onPress={() => setOpen(true)}
        style={[inputStyles.box, styles.field, !!error && inputStyles.wrong]}
      >
        <Text color={chosen ? 'text' : 'muted'} numberOfLines={1} style={styles.chosen}>
          {chosen || placeholder}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <PickerSheet {...choices} visible={open} title={label} onClose={() => setOpen(false)} />
    </Labelled>
  );
}

const styles = StyleSheet.create({ field: { paddingEnd: space.ms }, chosen: { flex: 1 } });
