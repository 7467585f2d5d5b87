import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { typefaces } from '../config/fonts';
import type { Appearance } from './appearance';

const fonts = configureFonts({
  config: { fontFamily: typefaces.medium, fontWeight: 'normal', letterSpacing: 0 },
});

/** Replaces every Material colour, so none of its purple or red can show. */
export function paperTheme({ colours, dark, reducedMotion }: Appearance): MD3Theme {
  const { page, card, edge, outline, text, soft, accent, onAccent, wash, warm, warmWash, scrim } =
    colours;
  return {
    ...MD3LightTheme,
    dark,
    fonts,
    animation: { scale: reducedMotion ? 0 : 1 },
    colors: {
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: wash,
      onPrimaryContainer: accent,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: wash,
      onSecondaryContainer: accent,
      tertiary: warm,
      onTertiary: warmWash,
      tertiaryContainer: warmWash,
      onTertiaryContainer: warm,
      error: warm,
      onError: warmWash,
      errorContainer: warmWash,
      onErrorContainer: warm,
      background: page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: edge,
      onSurfaceVariant: soft,
      surfaceDisabled: edge,
      onSurfaceDisabled: outline,
      inverseSurface: text,
      inverseOnSurface: page,
      inversePrimary: wash,
      outline,
      outlineVariant: edge,
      shadow: scrim,
      scrim,
      backdrop: scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
