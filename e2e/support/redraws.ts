import type { Page } from '@playwright/test';

interface Redraws {
  /** How many of Today's rows the list had drawn. */
  drawn: number;
  /** The names of those that React rendered again. */
  redrawn: (string | null)[];
}

export async function rowsRedrawnBy(page: Page, change: () => Promise<void>): Promise<Redraws> {
  // React keeps an element's props on it, and each render gives it new ones.
  const before = await page.evaluateHandle(() =>
    [...document.querySelectorAll('[role=group]')].map((row) => {
      const key = Object.keys(row).find((name) => name.startsWith('__reactProps')) ?? '';
      return { row, key, props: Reflect.get(row, key) as unknown };
    }),
  );
  await change();
  return before.evaluate((rows) => ({
    drawn: rows.length,
    redrawn: rows
      .filter(({ row, key, props }) => !row.isConnected || Reflect.get(row, key) !== props)
      .map(({ row }) => row.getAttribute('aria-label')),
  }));
}
