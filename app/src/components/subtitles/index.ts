export { SubtitleOverlay } from './SubtitleOverlay';
export { SubtitlePicker } from './SubtitlePicker';
export { Transcript } from './Transcript';
export { TranslationStatus } from './TranslationStatus';
