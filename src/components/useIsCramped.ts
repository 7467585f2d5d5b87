import { useWindowDimensions } from 'react-native';

/** Whether the phone is short for the size of its text, so that pictures and spacing should give way. */
export function useIsCramped(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < 780;
}
