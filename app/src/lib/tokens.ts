import { Platform, type TextStyle } from 'react-native';

export const colors = {
  primary: '#5855eb',
  /** For text and icons on a tint. */
  primaryDeep: '#4f46e5',
  tint: '#f0f4ff',
  tintStrong: '#e0ecff',
  page: '#f8fafc',
  surface: '#ffffff',
  inset: '#f1f5f9',
  border: '#e2e8f0',
  inputBorder: '#64748b',
  text: '#09090b',
  muted: '#64748b',
  /** For secondary text on an inset or a tint, where `muted` is too faint. */
  subtle: '#374151',
  onDark: '#ffffff',
  dark: '#18181b',
  video: '#000000',
  /** The player's bar over the picture, and the parts of its sliders. */
  videoBar: 'rgba(9, 9, 11, 0.78)',
  videoTrack: 'rgba(255, 255, 255, 0.22)',
  videoBuffer: 'rgba(255, 255, 255, 0.4)',
  primaryLight: '#a5b4fc',
  scrim: 'rgba(9, 9, 11, 0.5)',
  pressed: 'rgba(88, 85, 235, 0.1)',
  amber: '#f59e0b',
  warning: '#b45309',
  warningTint: '#fffbeb',
  highlight: '#fef3c7',
  success: '#047857',
  successTint: '#ecfdf5',
  danger: '#dc2626',
  dangerDeep: '#7f1d1d',
  dangerTint: '#fee2e2',
} as const;
export type ColorName = keyof typeof colors;

/** A background with the text colour that reads on it. */
export const tones = {
  neutral: { ground: 'inset', ink: 'subtle' },
  info: { ground: 'tint', ink: 'primaryDeep' },
  solid: { ground: 'primary', ink: 'onDark' },
  success: { ground: 'successTint', ink: 'success' },
  warning: { ground: 'warningTint', ink: 'warning' },
  danger: { ground: 'dangerTint', ink: 'dangerDeep' },
} as const satisfies Record<string, { ground: ColorName; ink: ColorName }>;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radius = { xs: 4, sm: 8, md: 12, lg: 16, pill: 999 } as const;
export const sizes = { touch: 44, header: 60, form: 384, dialog: 480, page: 800, wide: 1280 } as const;

export const shadows = {
  card: '0 1px 3px rgba(9, 9, 11, 0.06)',
  floating: '0 10px 24px rgba(9, 9, 11, 0.14)',
} as const;

const family = (name: string): string => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

/** Each weight is a family of its own, so set `fontFamily`, and `fontWeight` only through `weight`. */
export const fonts = {
  regular: family('Inter_400Regular'),
  medium: family('Inter_500Medium'),
  semibold: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
};

/** For letters that Inter lacks, which a browser draws in the device's font. A phone would thicken Inter itself. */
export const weight = (fontWeight: '500' | '600' | '700'): TextStyle => ({
  fontWeight: Platform.OS === 'web' ? fontWeight : 'normal',
});

export const typography = {
  display: { fontFamily: fonts.bold, ...weight('700'), fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fonts.bold, ...weight('700'), fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fonts.semibold, ...weight('600'), fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, ...weight('600'), fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.medium, ...weight('500'), fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, ...weight('500'), fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
