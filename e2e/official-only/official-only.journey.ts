import { KIDS_VIDEO, VIDEOS } from '../stand-ins/catalogue';
import { EMBED_LOADS } from '../stand-ins/embed';
import { expectEmbedToPlay, expectEmbedUncovered } from '../support/embed';
import { expect, test } from '../support/test';

test.use({ webRoot: 'dist/official-only' });

test('it asks for consent, then searches and plays with the API and the embed alone', async ({
  app,
  page,
  standIns,
}) => {
  await page.goto('/');
  await expect(app.text(/YouTube’s own player, which may show ads/)).toBeVisible();
  await app.button('Continue as guest').click();
  await expect(page.getByRole('link', { name: 'YouTube Terms of Service' })).toBeVisible();
  await app.screenshot('consent');
  await app.button('Not now').click();
  await expect(app.button('Continue as guest')).toBeEnabled();
  expect(standIns.requests).toEqual([]);

  await app.button('Continue as guest').click();
  await app.button('I agree').click();
  await expect(app.button('Settings')).toBeVisible();
  await app.search(VIDEOS.song.title);
  await expect(app.row(VIDEOS.song.title)).toBeVisible();
  await expect(app.text('Videos from YouTube')).toBeVisible();
  await app.screenshot('official-only-search');
  await app.tapRow(VIDEOS.song.title);
  await expectEmbedToPlay(page, VIDEOS.song.id);
  await app.openPlayer();
  await expectEmbedUncovered(page);
  await expect(page.getByRole('radio', { name: 'Audio' })).toHaveCount(0);
  await app.screenshot('official-only-player');

  await app.back();
  await app.search(KIDS_VIDEO.title);
  await app.tapRow(KIDS_VIDEO.title);
  await expect
    .poll(() =>
      standIns
        .requestsTo(EMBED_LOADS)
        .slice(0, 2)
        .map(({ url }) => url.searchParams.get('host')),
    )
    .toEqual(['www.youtube.com', 'www.youtube-nocookie.com']);
  expect(standIns.requestsTo(/youtubei|suggestqueries|sw\.js_data|\.m3u8/)).toEqual([]);

  await app.back();
  await app.button('Settings').click();
  await expect(app.button('Terms and privacy')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Direct' })).toHaveCount(0);
});
