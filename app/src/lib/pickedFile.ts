export interface PickedFile {
  name: string;
  size: number;
  mime: string | undefined;
  /** At most `length` bytes. Only those are held in memory. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Frees the copy that a phone's picker made. The file cannot be read afterwards. */
  release(): void;
}

export interface PickOptions {
  /** MIME types such as `video/*`, and endings such as `.srt`. */
  types?: string[];
  multiple?: boolean;
}
