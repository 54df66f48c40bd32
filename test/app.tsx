import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { Session } from '@/core/session';
import { createGuest } from '@/db/users';
import { devicePlayer } from '@/playback/engines/device-player';
import { Root } from '@/shell/Root';
import { startApp } from '@/shell/start';
import { afterThisTest } from './cleanup';
import type { FakeVideoPlayer } from './fakes/expo-video';

/** The player in use. It changes from song to song, so ask again each time. */
export const nativePlayer = () => devicePlayer().player as unknown as FakeVideoPlayer;

/** Starts the real app on this test's database, with no screens. `stop` allows a restart. */
export async function startHeadless({ asGuest = true } = {}) {
  const app = await startApp();
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= app.stop());
  afterThisTest(stop);
  const { database, switchUser, clock } = app.device;
  if (asGuest && !app.session.get())
    await switchUser(await database.write((db) => createGuest(db, clock())));
  return { app, session: app.session.get() as Session, stop };
}

/** Starts the real app with its screens: on Home as a guest, or on Welcome. */
export async function renderApp(options?: { asGuest?: boolean }) {
  const started = await startHeadless(options);
  const view = await render(<Root app={started.app} />);
  await act(async () => undefined);
  let isMounted = true;
  async function stop() {
    if (isMounted) await view.unmount();
    isMounted = false;
    await started.stop();
  }
  afterThisTest(stop);
  return { ...started, stop };
}

export async function press(name: string | RegExp, role: 'button' | 'radio' | 'switch' = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function searchFor(query: string) {
  if (!screen.queryByLabelText('Search YouTube')) await press('Search');
  const field = await screen.findByLabelText('Search YouTube');
  await fireEvent.changeText(field, query);
  await fireEvent(field, 'submitEditing');
}
