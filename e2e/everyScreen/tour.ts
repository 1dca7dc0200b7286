import { expect } from '@playwright/test';
import type { Page, Request } from '@playwright/test';

import type { Person } from '../../server/test/world';
import { findFaults } from '../support';
import { routeFileAt } from './routes';
import type { Variant } from './variants';

export interface Stop {
  /** Names its screenshot, and is what `ONLY` matches. */
  name: string;
  /** Null is someone who has not signed in. */
  as: Person | null;
  address: string;
  /** Opens a sheet or reaches a state, and waits until it shows. `t` gives the app's wording. */
  steps?: (page: Page, t: Variant['t']) => Promise<unknown>;
}

type OpenPage = (person: Person | null, path: string, options: object) => Promise<Page>;

const TALLEST_SCREENSHOT = 4000;

/** A browser that knows when its page has stopped loading. */
async function openTab(openPage: OpenPage, person: Person | null, variant: Variant) {
  const page = await openPage(person, 'about:blank', variant.context);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: variant.fontSize } });

  const underWay = new Set<Request>();
  const errors: string[] = [];
  page.on('request', (request) => underWay.add(request));
  // What the last page had asked for never ends.
  devTools.on('Page.frameNavigated', ({ frame }) => frame.parentId ?? underWay.clear());
  await devTools.send('Page.enable');
  page.on('requestfinished', (request) => underWay.delete(request));
  page.on('requestfailed', (request) => underWay.delete(request));
  page.on('dialog', (leaveWarning) => void leaveWarning.accept());
  page.on('console', (message) => {
    // The browser logs every refusal, and some stops are there to show one.
    const refusal = /status of 4\d\d|ERR_INTERNET_DISCONNECTED/.test(message.text());
    if (message.type() === 'error' && !refusal) errors.push(`logged: ${message.text()}`);
  });

  const isDrawn = () =>
    page.evaluate(async () => {
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      const shows = (selector: string) =>
        [...document.querySelectorAll(selector)].some((each) => each.checkVisibility());
      return shows('h1, h2') && !shows('[role=progressbar]:not([aria-valuenow])');
    });
  const settle = () =>
    expect
      .poll(async () => underWay.size === 0 && (await isDrawn()) && underWay.size === 0, {
        message: 'the page has a heading and has stopped loading',
        intervals: [50],
      })
      .toBe(true);

  async function open(address: string) {
    await page.context().setOffline(false);
    await page.goto(address);
    await settle();
  }
  return { page, errors, open, settle };
}

/** Pages scroll inside the window, so it is stretched until all of one shows. */
async function saveScreenshot(page: Page, variant: Variant, name: string) {
  const { width, height } = variant.context.viewport;
  const hidden = await page.evaluate(() => {
    const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
    const scrollers = [...top.querySelectorAll('*')].filter((each) =>
      /auto|scroll/.test(getComputedStyle(each).overflowY),
    );
    if (top === document) scrollers.push(document.documentElement);
    return Math.max(0, ...scrollers.map((each) => each.scrollHeight - each.clientHeight));
  });
  await page.setViewportSize({ width, height: Math.min(height + hidden, TALLEST_SCREENSHOT) });
  // Lists and sheets take a moment to follow. Nothing is asserted after this.
  await page.waitForTimeout(300);
  await page.screenshot({ path: `.cache/screens/${variant.name}/${name}.png` });
  await page.setViewportSize({ width, height });
}

/** Visits each stop, and gives the faults found and the route files that were shown. */
export async function tour(stops: Stop[], openPage: OpenPage, variant: Variant, pictures: boolean) {
  const tabs = new Map<Person | null, Awaited<ReturnType<typeof openTab>>>();
  const faults: string[] = [];
  const shown = new Set<string>();

  for (const { name, as, address, steps } of stops) {
    if (!tabs.has(as)) tabs.set(as, await openTab(openPage, as, variant));
    const { page, errors, open, settle } = tabs.get(as)!;
    try {
      await open(address);
      shown.add(routeFileAt(page.url()));
      if (steps) {
        await steps(page, variant.t);
        await settle();
        shown.add(routeFileAt(page.url()));
      }
      // Something that is still fading or sliding in looks like a fault.
      await expect(async () => {
        const found = await findFaults(page);
        if (found.length > 0) throw new Error(found.join('; '));
      }).toPass({ timeout: 10_000 });
    } catch (error) {
      errors.push((error as Error).message.split('\n\nCall Log')[0]);
    }
    if (pictures) await saveScreenshot(page, variant, name);
    faults.push(...errors.splice(0).map((text) => `${name}: ${text}`));
  }
  return { faults, shown };
}
