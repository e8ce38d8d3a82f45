import { useSyncExternalStore, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Frees the space of `children` for the focused field while the keyboard is open. */
export function HiddenWithKeyboard({ children }: PropsWithChildren) {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  return isKeyboardVisible ? null : children;
}
