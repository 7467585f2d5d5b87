import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { schemes, type Palette } from '../theme';

export type Appearance = { colours: Palette; dark: boolean; reducedMotion: boolean };

export const AppearanceContext = createContext<Appearance>({
  colours: schemes.light,
  dark: false,
  reducedMotion: false,
});

export function useAppearance(): Appearance {
  return use(AppearanceContext);
}

export function useColours(): Palette {
  return useAppearance().colours;
}

/** Builds a StyleSheet once for each theme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Palette) => Styles,
) {
  const light = StyleSheet.create(build(schemes.light));
  const dark = StyleSheet.create(build(schemes.dark));
  return function useStyles(): Styles {
    return useAppearance().dark ? dark : light;
  };
}
