import type { Locator, Page } from '@playwright/test';

import { publishSlot } from '../server/test/fixtures/booking';
import { SOON } from '../server/test/fixtures/checkin';
import { button, DESK, expect, field, seen, test } from './support';

const MOST_TABS = 25;

/** Tabs forward to a control, which must be near and show that it has the focus. */
async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  const isFocused = () => control.evaluate((element) => element === document.activeElement);
  for (let tabs = 0; tabs < MOST_TABS && !(await isFocused()); tabs++) {
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  const marked = await control.evaluate((element) => {
    const { outlineStyle, outlineWidth } = getComputedStyle(element);
    const ring = outlineStyle !== 'none' && outlineWidth !== '0px';
    return ring || getComputedStyle(element.parentElement!).boxShadow !== 'none';
  });
  expect(marked, 'the focus is visible').toBe(true);
}

test('reception books, checks in, calls, bills and takes payment by keyboard alone', async ({
  practice,
  openPage,
}) => {
  await publishSlot(practice, { start: SOON });
  const desk = await openPage(practice.manager, '/staff/today', DESK);
  const { keyboard } = desk;
  const use = async (control: Locator) => {
    await tabTo(desk, control);
    await keyboard.press('Enter');
  };
  const press = (name: string | RegExp) => use(button(desk, name));
  const choose = (name: string) => use(desk.getByRole('radio', { name, exact: true }));
  const typeIn = async (name: string, text: string) => {
    await tabTo(desk, field(desk, name));
    await keyboard.type(text);
  };
  const dialog = desk.getByRole('dialog');

  await press('Phone booking');
  await expect(desk.getByRole('searchbox')).toBeFocused();
  await keyboard.type('Eva Winter');
  await press('New client');
  await expect(field(desk, 'Name')).toBeFocused();
  await typeIn('Phone', '030 2312510\n');
  await expect(seen(desk, 'Add pet for Eva Winter')).toBeVisible();
  await typeIn('Name', 'Momo');
  await choose('Cat');
  await press('Save');
  await choose('Check-up');
  await press(/Earliest free time/);
  await press('Confirm booking');
  await expect(desk).toHaveURL(/\/appointment\//);

  await use(desk.getByRole('tab', { name: 'Today' }));
  await press('Check in: Momo');
  await expect(dialog.getByText('Treatment contract')).toBeVisible();
  await press('Signed on paper, check in');

  await expect(button(desk, 'Call: Momo')).toBeFocused();
  await keyboard.press('Enter');
  await expect(button(dialog, 'Room 1')).toBeVisible();
  await keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(button(desk, 'Call: Momo')).toBeFocused();
  await keyboard.press('Enter');
  await typeIn('Another room', 'Surgery\n');
  await expect(desk.getByRole('group', { name: 'Momo' }).getByText(/^Surgery$/)).toBeVisible();
  await expect(button(desk, 'Complete: Momo')).toBeFocused();
  await keyboard.press('Enter');
  await expect(seen(desk, 'Done · 1')).toBeVisible();

  await press('More: Momo');
  await press('New bill');
  await typeIn('Description', 'Consultation');
  // The side tabs ask before they drop what was typed.
  await use(desk.getByRole('tab', { name: 'Patients' }));
  await press('Keep editing');
  await typeIn('Net unit price', '20');
  await press('Save draft');
  await press('Send bill');
  await press('Send');
  await press('Record payment');
  await choose('Cash');
  await press('Mark €23.80 as paid');
  await expect(seen(desk, '11 Jan 2027 · Cash')).toBeVisible();

  await use(desk.getByRole('tab', { name: 'Today' }));
  await press('Walk-in');
  await expect(field(desk, 'Pet’s name')).toBeFocused();
  await keyboard.type('Pepper');
  await choose('Dog');
  await press('Add to the queue');

  // The newer row stands above the older one, and Tab follows what is seen.
  await tabTo(desk, button(desk, 'More: Pepper'));
  await keyboard.press('Tab');
  await expect(desk.getByRole('link', { name: /Momo/ })).toBeFocused();

  await press('Walk-in');
  await press('Find a known patient');
  await expect(dialog.getByRole('searchbox')).toBeFocused();
  await press(/^Momo/);
  await expect(seen(desk, 'Waiting · 2')).toBeVisible();
});
