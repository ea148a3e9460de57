/** The seconds in `1:05`, `01:05`, `1:03:12` or plain `65`. Anything else gives undefined. */
export function parseClock(typed: string): number | undefined {
  const plain = typed
    .normalize('NFKC')
    .replace(/\s*:\s*/g, ':')
    .trim();
  if (!/^\d+(:[0-5]\d){0,2}$/.test(plain)) return undefined;
  return plain.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}
