import { format } from 'date-fns/format';

/** This device's time zone, with its offset at `moment`: `Europe/Berlin (GMT+2)`. */
export const timeZoneAt = (moment: string): string =>
  `${Intl.DateTimeFormat().resolvedOptions().timeZone} (${format(moment || Date.now(), 'O')})`;
