import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';
import axe from 'axe-core';

/** Words and controls that reach past the window's sides. Runs in the page. */
function stickingOut() {
  const { scrollWidth, clientWidth } = document.documentElement;
  const mayRunOn = (element: Element | null): boolean => {
    if (!element) return false;
    const { overflowX, overflowY, textOverflow } = getComputedStyle(element);
    const isStrip = overflowX === 'auto' && overflowY === 'hidden';
    return isStrip || textOverflow === 'ellipsis' || mayRunOn(element.parentElement);
  };
  const isOutside = ({ left, right }: DOMRect) => left < -1 || right > clientWidth + 1;
  const range = document.createRange();
  const faults = [...document.body.querySelectorAll('*')]
    .filter((element) => {
      range.selectNodeContents(element);
      const box = element.matches('[role], button, input, textarea')
        ? element.getBoundingClientRect()
        : element.firstChild?.nodeType === Node.TEXT_NODE && range.getBoundingClientRect();
      return box && isOutside(box) && element.checkVisibility() && !mayRunOn(element);
    })
    .map((element) => `sticks out: ${element.ariaLabel ?? element.textContent?.slice(0, 80)}`);
  return scrollWidth > clientWidth ? [...faults, 'wider than the window'] : faults;
}

/** What axe rates serious or critical, and whatever is too wide for the window. */
export async function findFaults(page: Page) {
  // Evaluated, since the page's content security policy admits no script tag.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const findings = await page.evaluate(async () => {
    const inPage = (window as Window & { axe?: unknown }).axe as typeof axe;
    const { violations } = await inPage.run({ resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
  });
  return [...findings, ...(await page.evaluate(stickingOut))];
}

export async function expectAccessible(page: Page) {
  // Polled, because something that is still fading in has too little contrast.
  await expect.poll(() => findFaults(page), { intervals: [500, 2000] }).toEqual([]);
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
