import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useServices } from '../services/services';
import { useAppSelector } from '../store/hooks';
import { schemes } from '../theme';
import { AppearanceContext, type Appearance } from './appearance';
import { paperTheme } from './paperTheme';

function usePhoneReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

function navigatorTheme({ colours, dark }: Appearance) {
  const { accent, page, card, text, edge } = colours;
  return {
    ...DefaultTheme,
    dark,
    colors: { primary: accent, background: page, card, text, border: edge, notification: accent },
  };
}

type Props = { children: ReactNode };

export function AppearanceProvider({ children }: Props) {
  const theme = useAppSelector((state) => state.settings.theme);
  const ownReducedMotion = useAppSelector((state) => state.settings.reducedMotion);
  const phoneScheme = useColorScheme();
  const reducedMotion = usePhoneReducedMotion() || ownReducedMotion;
  const dark = (theme === 'system' ? phoneScheme : theme) === 'dark';

  const { applyTheme } = useServices();
  useEffect(() => applyTheme(theme), [applyTheme, theme]);

  const themes = useMemo(() => {
    const appearance = { colours: dark ? schemes.dark : schemes.light, dark, reducedMotion };
    return { appearance, paper: paperTheme(appearance), navigator: navigatorTheme(appearance) };
  }, [dark, reducedMotion]);

  return (
    <AppearanceContext value={themes.appearance}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <PaperProvider theme={themes.paper}>
        <ThemeProvider value={themes.navigator}>{children}</ThemeProvider>
      </PaperProvider>
    </AppearanceContext>
  );
}
