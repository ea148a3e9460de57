import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { editorText } from '../../constants/quizzes';
import { formatDate, formatTime } from '../../lib/format';
import { timeZoneAt } from '../../lib/timeZone';
import { colors } from '../../lib/tokens';
import { Button, Inline, Labelled } from '../ui';

export interface DateTimeProps {
  label: string;
  /** ISO 8601. On the web it is empty while what is typed is not a whole date and time. */
  value: string;
  onChange(value: string): void;
  error?: string;
}

/** The system's own pickers. Android has a dialog for the date and another for the time. */
export function DateTimeField({ label, value, onChange, error }: DateTimeProps): ReactElement {
  function picked({ type }: DateTimePickerEvent, date?: Date): void {
    if (type === 'set' && date) onChange(startOfMinute(date).toISOString());
  }
  const picker = { value: new Date(value), onChange: picked };

  const button = (mode: 'date' | 'time', shown: string): ReactElement => (
    <Button
      kind="secondary"
      icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
      label={shown}
      accessibilityLabel={`${editorText[mode](label)}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, mode, is24Hour: true })}
    />
  );

  return (
    <Labelled label={label} hint={timeZoneAt(value)} error={error}>
      <Inline wrap>
        {Platform.OS === 'android' ? (
          <>
            {button('date', formatDate(value))}
            {button('time', formatTime(value))}
          </>
        ) : (
          <DateTimePicker
            {...picker}
            mode="datetime"
            display="compact"
            accentColor={colors.primary}
            accessibilityLabel={label}
          />
        )}
      </Inline>
    </Labelled>
  );
}
