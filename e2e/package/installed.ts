import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { VIDEOS } from '../stand-ins/catalogue';
import { standInNetwork } from '../support/stand-in-network';
import { expect, test as base } from '../support/test';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  baseURL: async ({}, provide) => {
    const command = spawn(process.env.INSTALLED_COMMAND ?? '', {
      env: {
        ...process.env,
        PORT: '0',
        ...(await standInNetwork(test.info().outputDir)),
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const [line] = await once(command.stdout, 'data');
    await provide(/http:\S+/.exec(String(line))?.[0]);
    command.kill();
  },
});

test('the installed command serves the app, and it plays', async ({ app }) => {
  await app.enterAsGuest();
  await app.searchAndPlay(VIDEOS.song.title);
  expect((await app.media()).src).toContain(VIDEOS.song.id);
});
