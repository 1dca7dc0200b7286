import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { test as base, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import { openRemoteWorld } from '../../server/test/remoteWorld';
import type { Person, TestPractice, World } from '../../server/test/world';
import { signedInState } from './devices';

const webRoot = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

interface Fixtures {
  /** When each test begins, for server and browsers; the clocks then run. Monday 09:00 in Berlin. */
  startTime: string;
  browsers: BrowserContext[];
  practice: TestPractice;
  /** Anna Berg, who has no pets yet. */
  owner: Person;
  /** A browser of its own, signed in as `person` or, with null, freshly installed. */
  openPage: (
    person: Person | null,
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
  /** Sets the server's clock and every browser's. */
  setTime: (instant: string) => Promise<void>;
}

export const test = base.extend<Fixtures, { world: World }>({
  world: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, use) => {
      if (!existsSync(webRoot)) throw new Error('Build the web app first: npm run build');
      const world = await openRemoteWorld({ webRoot });
      await use(world);
      await world.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  startTime: ['2027-01-11T08:00:00.000Z', { option: true }],

  browsers: [
    async ({ world, startTime }, use) => {
      await world.setNow(startTime, { running: true });
      await use([]);
    },
    { auto: true },
  ],

  practice: async ({ world }, use) => use(await world.practice()),

  owner: async ({ practice }, use) => use(await practice.owner()),

  openPage: async ({ browser, browsers, world }, use) => {
    const pageErrors: string[] = [];
    await use(async (person, path = '/', options = {}) => {
      const context = await browser.newContext({
        baseURL: world.url,
        storageState: person ? signedInState(world.url, person) : undefined,
        ...options,
      });
      browsers.push(context);
      context.on('weberror', (failure) => pageErrors.push(String(failure.error().stack)));
      context.on('console', (message) => {
        if (/Content.Security.Policy/i.test(message.text())) pageErrors.push(message.text());
      });
      await context.clock.install({ time: await world.now() });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(browsers.map((context) => context.close()));
    expect(pageErrors, 'errors thrown in a page').toEqual([]);
  },

  setTime: async ({ world, browsers }, use) => {
    await use(async (instant) => {
      await world.setNow(instant, { running: true });
      await Promise.all(browsers.map((context) => context.clock.setSystemTime(instant)));
    });
  },
});
