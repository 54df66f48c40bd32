import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import type { Unsubscribe } from '@/domain/emitter';

/** Android keeps the address that started the activity, and each user's session asks for it. */
let lastStartUrl: string | null | undefined;

/** Calls back once with each text shared to the app, and each web address opened with it. */
export function watchIncoming(receive: (text: string) => void): Unsubscribe {
  // iOS needs a share extension for this, which the app does not have.
  if (Platform.OS !== 'android') return () => undefined;

  function take(url: string): void {
    if (url.startsWith('http')) return receive(url);
    // A share arrives as this address, with its text kept aside until it is cleared.
    const [shared] = url.endsWith('://expo-sharing') ? getSharedPayloads() : [];
    if (!shared) return;
    clearSharedPayloads();
    receive(shared.value);
  }

  // While music plays the app outlives its activity, and a new activity sends no event.
  async function takeFromStart(): Promise<void> {
    const url = await Linking.getInitialURL();
    const isTaken = url === lastStartUrl && url?.startsWith('http');
    lastStartUrl = url;
    if (url && !isTaken) take(url);
  }

  void takeFromStart();
  const watchers = [
    Linking.addEventListener('url', ({ url }) => take(url)),
    AppState.addEventListener('change', (state) => state === 'active' && void takeFromStart()),
  ];
  return () => watchers.forEach((watcher) => watcher.remove());
}
