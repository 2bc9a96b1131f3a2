import { AccessibilityInfo, BackHandler, Keyboard, type HostInstance } from 'react-native';

/** Gives a dialog the screen reader and Android's Back button. Returns the way to hand them back. */
export function focusDialog(heading: HostInstance, onDismiss: () => void): () => void {
  // The keyboard lies above every view, and would cover the answers.
  Keyboard.dismiss();
  // React Native sends this event at once, but mounts new views only when the running task ends.
  const focusing = setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(heading, 'focus'));
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    onDismiss();
    return true;
  });
  return () => {
    clearTimeout(focusing);
    back.remove();
  };
}
