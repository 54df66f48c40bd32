import { test as base, expect } from '@playwright/test';
import { listen } from '../../server/listen';
import { createStandIns, type StandIns } from '../stand-ins';
import { App } from './app';

/** Each journey has its own relay, stand-ins and empty browser storage. An uncaught error fails it. */
export const test = base.extend<{ webRoot: string; standIns: StandIns; app: App }>({
  webRoot: ['dist/stand-in', { option: true }],

  // Playwright reads a fixture's needs from this pattern.
  // eslint-disable-next-line no-empty-pattern
  standIns: async ({}, provide) => provide(createStandIns()),

  baseURL: async ({ webRoot, standIns }, provide) => {
    const server = await listen(0, { webRoot, upstream: standIns.fetch });
    await provide(server.url);
    await server.close();
  },

  app: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(new App(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
