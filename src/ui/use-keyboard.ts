import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const listeners = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

/** Whether a phone's keyboard is up. A browser does not tell. */
export function useIsTyping(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
