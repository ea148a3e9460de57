import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';
import { colors, fonts } from './tokens';

const { primary, primaryDeep, tint, surface, inset, text, muted, onDark } = colors;

/** Paper fills in the rest. Importing its default theme would bundle all of its components. */
export const paperTheme: Pick<MD3Theme, 'dark' | 'fonts' | 'colors'> = {
  dark: false,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    primary,
    onPrimary: onDark,
    primaryContainer: tint,
    onPrimaryContainer: primaryDeep,
    secondary: primary,
    onSecondary: onDark,
    secondaryContainer: tint,
    onSecondaryContainer: primaryDeep,
    tertiary: colors.warning,
    onTertiary: onDark,
    tertiaryContainer: colors.warningTint,
    onTertiaryContainer: colors.warning,
    error: colors.danger,
    onError: onDark,
    errorContainer: colors.dangerTint,
    onErrorContainer: colors.dangerDeep,
    background: colors.page,
    onBackground: text,
    surface,
    onSurface: text,
    surfaceVariant: inset,
    onSurfaceVariant: muted,
    surfaceDisabled: colors.border,
    onSurfaceDisabled: muted,
    outline: colors.inputBorder,
    outlineVariant: colors.border,
    inverseSurface: colors.dark,
    inverseOnSurface: onDark,
    inversePrimary: colors.tintStrong,
    shadow: text,
    scrim: text,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary,
    background: colors.page,
    card: surface,
    text,
    border: colors.border,
    notification: primary,
  },
};
