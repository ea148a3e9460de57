/** What can be stored of a picked file. */
export interface FileRecord {
  name: string;
  size: number;
  modifiedAt: number;
  uri: string;
}

export interface PickedFile extends FileRecord {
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
