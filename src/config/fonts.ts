import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Unbounded_700Bold } from '@expo-google-fonts/unbounded/700Bold';

export const fontFiles = {
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  Unbounded_700Bold,
};

// Never add fontWeight to these: Android would then draw the system face.
export const typefaces = {
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  wordmark: 'Unbounded_700Bold',
} satisfies Record<string, keyof typeof fontFiles>;
