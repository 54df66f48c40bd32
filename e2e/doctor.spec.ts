import { spawnSync } from 'node:child_process';
import { http, HttpResponse } from 'msw';
import { standInNetwork } from './support/stand-in-network';
import { expect, test } from './support/test';

async function doctor(offline: boolean) {
  const env = { ...process.env, ...(await standInNetwork(test.info().outputDir, { offline })) };
  const { status, stdout } = spawnSync('node', ['scripts/run.mjs', 'doctor'], {
    env,
    encoding: 'utf8',
  });
  return { status, lines: stdout.trim().split('\n') };
}

test('the command says that each service works', async () => {
  const names = [
    'Search',
    'Stream address',
    'Media past the first megabyte',
    'Feed',
    'Sponsor segments',
    'Charts',
    'Lyrics',
  ];
  expect(await doctor(false)).toEqual({ status: 0, lines: names.map((name) => `${name}: works`) });
});

test('with no network the command says what to do, and fails', async () => {
  const { status, lines } = await doctor(true);
  expect(status).toBe(1);
  expect(lines[0]).toMatch(/^Search: fails \(offline\)\. No connection\. Check the connection/);
  expect(lines[1]).toBe('Stream address: not tried');
});

test('Settings finds a stream that is refused part of the way in, and its report names nothing', async ({
  app,
  page,
  context,
  standIns,
}) => {
  standIns.use(http.get(/gosq\/\d{2,}\//, () => new HttpResponse(null, { status: 403 })));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.enterAsGuest();
  await app.button('Settings').click();
  await app.button('Check services').click();
  await app.button('Run the check').click();
  await app.button('Copy report').click();
  await expect(app.text('Report copied')).toBeVisible();
  await app.screenshot('doctor');
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    expect.stringMatching(/^Ad Free Youtube Music [\d.]+ on web, direct route$/),
    'Search: works',
    'Stream address: works',
    'Media past the first megabyte: fails (refused). YouTube refused the request. YouTube has probably changed. Update the app, or use the official route meanwhile.',
    'Feed: works',
    'Sponsor segments: works',
    'Charts: works',
    'Lyrics: works',
  ]);
});
