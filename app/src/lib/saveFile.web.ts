import type { Saveable } from './saveFile';
import { serverUrl } from './server';

/** Hands the file to the browser, whose own download list shows its progress and any failure. */
export async function saveFile(source: Saveable): Promise<void> {
  const link = document.createElement('a');
  link.download = source.name;
  if ('text' in source) {
    link.href = URL.createObjectURL(new Blob([source.text], { type: source.mime }));
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  } else link.href = serverUrl(source.url);
  link.click();
}
