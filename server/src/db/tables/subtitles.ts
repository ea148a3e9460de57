export interface TrackRow {
  /** New whenever the cues change, so that it can key a cache. */
  revision: string;
  videoId: string;
  lang: string;
  /** A subtitle file, a text track inside the video's file, or a translation engine. */
  origin: 'file' | 'embedded' | 'machine';
  engine: string | null;
  cueCount: number;
  /** Each cue's folded text, one a line. */
  folded: string;
  /** JSON, exactly as the API sends it. */
  cues: string;
}

export interface SubtitleTables {
  tracks: TrackRow;
}
