import { AccessibilityInfo, Platform } from 'react-native';

/** Has a screen reader say `text`. In a browser this does nothing, and `role="alert"` serves. */
export function announce(text: string): void {
  if (Platform.OS === 'ios') {
    // Unqueued, the words and VoiceOver's reading of the tapped control cut each other off.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}
