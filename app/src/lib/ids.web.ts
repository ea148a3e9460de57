/** A version 4 UUID. Pages served over plain HTTP lack `crypto.randomUUID`. */
export function newId(): string {
  const random = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (kind, at: number) =>
    (kind === 'x' ? random[at]! % 16 : 8 + (random[at]! % 4)).toString(16),
  );
}
