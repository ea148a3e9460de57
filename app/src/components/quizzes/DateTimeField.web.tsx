import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { type CSSProperties, type ReactElement, useState } from 'react';
import { timeZoneAt } from '../../lib/timeZone';
import { colors, radius, sizes, space, typography } from '../../lib/tokens';
import { Labelled } from '../ui';
import type { DateTimeProps } from './DateTimeField';

const local = (moment: string | Date): string => format(moment, "yyyy-MM-dd'T'HH:mm");

/** Empty for a time that is incomplete, or that the clocks skip when summer time starts. */
function momentOf(typed: string): string {
  const date = new Date(typed);
  return isValid(date) && local(date) === typed ? date.toISOString() : '';
}

/** The browser's own picker. It keeps its own text, as a half-typed date has no value. */
export function DateTimeField({ label, value, onChange, error }: DateTimeProps): ReactElement {
  const [first] = useState(() => local(value));
  return (
    <Labelled label={label} hint={timeZoneAt(value)} error={error}>
      <input
        type="datetime-local"
        aria-label={label}
        aria-invalid={!!error}
        max="2999-12-31T23:59"
        defaultValue={first}
        onChange={({ target }) => onChange(momentOf(target.value))}
        style={{ ...box, borderColor: error ? colors.danger : colors.inputBorder }}
      />
    </Labelled>
  );
}

const box: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: sizes.touch + 2,
  paddingInline: space.ms,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: radius.sm,
  outlineColor: colors.primary,
  backgroundColor: colors.surface,
  color: colors.text,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
