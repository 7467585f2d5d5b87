import { AccessibilityInfo, Platform } from 'react-native';

/** Has a screen reader say something after whatever it is saying. VoiceOver would cut that off. */
export function announce(words: string): void {
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  else AccessibilityInfo.announceForAccessibility(words);
}
