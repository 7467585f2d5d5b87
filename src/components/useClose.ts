import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves this screen. A second tap while it slides away does not close the one beneath. */
export function useClose(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
