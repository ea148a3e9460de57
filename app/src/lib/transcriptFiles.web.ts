/** How many characters are kept: about a dozen lectures. The query cache and unsent writes share the same quota. */
export const TRANSCRIPT_ROOM = 750_000;

const keyOf = (name: string): string => `vlm.transcript.${name}`;

export const readTranscript = async (name: string): Promise<string | null> =>
  localStorage.getItem(keyOf(name));

export const writeTranscript = (name: string, text: string): void => localStorage.setItem(keyOf(name), text);

export const removeTranscript = (name: string): void => localStorage.removeItem(keyOf(name));
