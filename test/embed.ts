import { act, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { STATE, type PageCommand } from '@/playback/engines/embed/link';
import { mountedWebViews } from './fakes/react-native-webview';

/** Tells every listener that the app has left the screen, or come back. */
export async function setAppState(state: AppStateStatus) {
  await act(async () => {
    for (const [name, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      if (name === 'change') listener(state);
  });
}

/** Waits for the WebView, and plays the part of the page inside it. */
export async function embedPageInView() {
  await waitFor(() => expect(mountedWebViews.size).toBe(1));
  const [view] = mountedWebViews;
  const commands = () => view.posted.map((text) => JSON.parse(text) as PageCommand);
  const lastLoad = () => commands().findLast((command) => command.type === 'load');
  const say = (message: object) =>
    act(async () => view.say(JSON.stringify({ loadId: lastLoad()?.loadId, ...message })));
  await say({ type: 'ready' });
  await waitFor(() => expect(lastLoad()).toBeDefined());
  return {
    view,
    commands,
    lastLoad,
    say,
    report: (report: object) =>
      say({
        type: 'report',
        state: STATE.playing,
        timeSec: 0,
        durationSec: 180,
        loadedShare: 1,
        rate: 1,
        ...report,
      }),
  };
}
