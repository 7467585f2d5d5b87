import { useWindowDimensions } from 'react-native';

/** Whether the phone's text is so large that a row has no room for anything beside its words. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > 1.4;
}
