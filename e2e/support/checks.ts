import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails on anything that axe rates serious or critical, and on a page that scrolls sideways. */
export async function expectAccessible(page: Page) {
  // Evaluated, since the page's content security policy admits no script tag.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const findFaults = () =>
    page.evaluate(async () => {
      const { violations } = await window.axe.run({ resultTypes: ['violations'] });
      const faults = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
      const { scrollWidth, clientWidth } = document.documentElement;
      return scrollWidth > clientWidth ? [...faults, 'wider than the window'] : faults;
    });
  // Polled, because something that is still fading in has too little contrast.
  await expect.poll(findFaults, { intervals: [500, 2000] }).toEqual([]);
}

/** Cuts the network once the app is stored. The page needs `serviceWorkers: 'allow'`. */
export async function goOffline(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null), {
      timeout: 90_000,
    })
    .toBe(true);
  await page.context().setOffline(true);
}

/** Visible text: pages further back in the history stay in the document, hidden. */
export function seen(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function button(page: Page | Locator, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}
