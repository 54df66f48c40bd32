import type { Page } from '@playwright/test';
import type { EngineRig } from '@test/engine-contract';
import { Observable } from '@/domain/emitter';
import { createVideo } from '@/domain/video';
import type { EngineEvent } from '@/playback/engine';
import { EmbedEngine } from '@/playback/engines/embed/embed-engine';
import { embedPage, IFRAME_API_URL } from '@/playback/engines/embed/page';
import type { StandIns } from '../stand-ins';
import { VIDEOS, type StandInVideo } from '../stand-ins/catalogue';

export interface Phone {
  /** react-native-webview fires its messages at the document on Android, and the window on iOS. */
  os: 'android' | 'ios';
  baseUrl?: string;
}

const asVideo = ({ id, seconds }: StandInVideo) =>
  createVideo({ videoId: id, durationSec: seconds });

/** The real engine and the real page, with Chromium joined to them as a phone's WebView is. */
export async function embedRig(
  page: Page,
  standIns: StandIns,
  { os, baseUrl = 'https://app.adfreemusic.player/' }: Phone,
) {
  const isOnScreen = new Observable(true);
  const engine = new EmbedEngine({
    isOnScreen,
    canSetVolume: true,
    factsOf: async (video) => ({ video, allowsTracking: video.videoId !== VIDEOS.thirdSong.id }),
  });
  const events: EngineEvent[] = [];
  engine.subscribe((event) => events.push(event));

  await page.route('**', async (route) => {
    const [url, headers] = [route.request().url(), route.request().headers()];
    if (url === baseUrl)
      return route.fulfill({ contentType: 'text/html', body: embedPage(IFRAME_API_URL) });
    const reply = await standIns.fetch(new Request(url, { headers })).catch(() => null);
    if (!reply) return route.abort();
    const body = Buffer.from(await reply.arrayBuffer());
    await route.fulfill({ status: reply.status, headers: Object.fromEntries(reply.headers), body });
  });
  await page.exposeFunction('toApp', (text: string) => engine.page.get()?.receive(text));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => toApp(text) }');

  let work: Promise<unknown> = Promise.resolve();
  const inTurn = <Result>(step: () => Promise<Result>) =>
    (work = work.then(step)) as Promise<Result>;
  const target = os === 'android' ? 'document' : 'window';
  engine.page.subscribe((link) => {
    void inTurn(() => page.goto(link ? baseUrl : 'about:blank'));
    link?.commands.subscribe((data) => {
      const event = `new MessageEvent('message', ${JSON.stringify({ data })})`;
      void inTurn(() => page.evaluate(`${target}.dispatchEvent(${event})`));
    });
  });

  const rig: EngineRig = {
    videos: {
      first: asVideo(VIDEOS.song),
      second: asVideo(VIDEOS.secondSong),
      unplayable: asVideo(VIDEOS.private),
    },
    send: (name, ...args) => Reflect.apply(engine[name], engine, args),
    events: () => events,
    tick: () => page.waitForTimeout(250),
    output: () =>
      inTurn(() =>
        page.evaluate(() => {
          const media = document.querySelector('video');
          return {
            isAudible: media !== null && !media.paused && media.readyState > 0,
            positionSec: media?.currentTime ?? 0,
            speed: media?.playbackRate ?? 1,
            volume: media?.volume ?? 1,
          };
        }),
      ),
  };

  return {
    ...rig,
    engine,
    isOnScreen,
    play(video: StandInVideo, { startSec = 0, speed = 1 } = {}) {
      engine.load({ video: asVideo(video), startSec, speed, view: 'video', play: true });
    },
    all: <Type extends EngineEvent['type']>(type: Type) =>
      events.filter((event): event is Extract<EngineEvent, { type: Type }> => event.type === type),
    async close() {
      engine.stop();
      await work;
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    },
  };
}
