import { expect, type Page } from '@playwright/test';
import { http, HttpResponse } from 'msw';

export const embedFrame = (page: Page) => page.getByTitle('YouTube player');

/** The state of the media element inside the stand-in player. */
export function embedMedia(page: Page) {
  return embedFrame(page)
    .contentFrame()
    .locator('video')
    .evaluate((element: HTMLVideoElement) => ({
      src: element.currentSrc,
      time: element.currentTime,
      paused: element.paused,
      speed: element.playbackRate,
    }));
}

/** Waits until the embed is playing this video, past `seconds`. */
export async function expectEmbedToPlay(page: Page, videoId: string, seconds = 0) {
  await expect
    .poll(async () => {
      const { src, time, paused } = await embedMedia(page);
      return src.includes(videoId) && !paused && time > seconds;
    })
    .toBe(true);
}

/** YouTube's rule: at least 200 by 200, inside the window, and with nothing drawn over it. */
export async function expectEmbedUncovered(page: Page) {
  await expect(embedFrame(page)).toBeInViewport({ ratio: 1 });
  const seen = await embedFrame(page).evaluate((frame) => {
    const { x, y, width, height } = frame.getBoundingClientRect();
    const shares = [0.01, 0.5, 0.99];
    const isOnTop = shares.every((across) =>
      shares.every(
        (down) => document.elementFromPoint(x + width * across, y + height * down) === frame,
      ),
    );
    return { isOnTop, side: Math.min(width, height) };
  });
  expect(seen.isOnTop).toBe(true);
  expect(seen.side).toBeGreaterThanOrEqual(200);
}

/** Stream segments are five seconds long. */
export function refuseStreamsFrom(seconds: number) {
  return http.get(/\/gosq\/\d+\/file\/seg\.ts$/, ({ request }) =>
    Number(/gosq\/(\d+)/.exec(request.url)?.[1]) * 5 >= seconds
      ? new HttpResponse(null, { status: 403 })
      : undefined,
  );
}
