import type { Locator, Page } from '@playwright/test';
import { createInvitation } from '@vetpractice/contract/auth';
import { listAppointments } from '@vetpractice/contract/booking';
import { callIn } from '@vetpractice/contract/checkin';
import { acceptDocument, listVisitDocuments } from '@vetpractice/contract/documents';

import { publishSlot } from '../server/test/fixtures/booking';
import { dayCode, SOON } from '../server/test/fixtures/checkin';
import { newEmail } from '../server/test/world';
import { button, expect, field, seen, test } from './support';

const MOST_TABS = 40;

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const hasFocus = (control: Locator) => control.evaluate((each) => each === document.activeElement);

/** Presses Tab until the control has the focus, and then the key. */
async function tabTo(control: Locator, key?: string) {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus(control)); tabs++) {
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  if (key) await keyboard.press(key);
}

async function typeInto(control: Locator, text: string) {
  await tabTo(control);
  await control.page().keyboard.type(text);
}

test('a new owner joins, books, checks in and answers the call by keyboard alone', async ({
  world,
  practice,
  openPage,
}) => {
  const { manager } = practice;
  const email = newEmail();
  const { code } = await manager.call(createInvitation, { body: { email } });
  await publishSlot(practice, { start: SOON });
  const page = await openPage(null, `/invite/${code}`);
  const { keyboard } = page;

  await typeInto(field(page, 'E-mail address'), `${email}\n`);
  await expect(field(page, 'One-time code')).toBeFocused();
  await keyboard.type(await world.latestCode(email));
  await typeInto(field(page, 'Your name'), 'Anna Berg\n');

  await tabTo(button(page, 'Add pet'), 'Enter');
  await expect(page.getByRole('heading', { name: 'Add pet' })).toBeFocused();
  await tabTo(radio(page, 'Dog'), 'ArrowRight');
  await expect(radio(page, 'Cat')).toHaveCSS('outline-style', 'solid');
  await keyboard.press('Space');
  await expect(radio(page, 'Cat')).toBeChecked();

  await test.step('a sheet takes the focus, holds it and gives it back', async () => {
    const sheet = page.getByRole('dialog', { name: 'Birth date' });
    await tabTo(button(page, 'Open calendar'), 'Enter');
    await tabTo(button(sheet, 'Close'), 'Shift+Tab');
    await expect(radio(page, 'Sunday, 31 January 2027')).toBeFocused();
    await keyboard.press('Tab');
    await expect(button(sheet, 'Close')).toBeFocused();
    await keyboard.press('Escape');
    await expect(sheet).toBeHidden();
    await expect(button(page, 'Open calendar')).toBeFocused();
  });

  await typeInto(field(page, 'Name'), 'Mia');
  await tabTo(button(page, 'Back'), 'Enter');
  await expect(button(page, 'Keep editing')).toBeFocused();
  await keyboard.press('Escape');
  await expect(button(page, 'Back')).toBeFocused();
  await page.goBack();
  await tabTo(button(page, 'Keep editing'), 'Enter');
  await expect(page).toHaveURL('/pet/new');
  await tabTo(field(page, 'Name'), 'Enter');
  await expect(page).not.toHaveURL('/pet/new');

  await page.goto('/pets');
  await tabTo(button(page, /Mia/), 'Enter');
  await tabTo(page.getByRole('tab', { name: 'Vaccinations' }), 'Space');
  await expect(page.getByRole('tab', { name: 'Vaccinations', selected: true })).toBeFocused();
  await tabTo(button(page, 'Book appointment'), 'Enter');
  await tabTo(radio(page, 'Check-up'), 'Space');
  await tabTo(radio(page, '09:30'), 'Enter');
  await tabTo(button(page, 'Confirm booking'), 'Enter');

  // Drawing needs a pointer, so the page offers paper, which reception accepts.
  await tabTo(button(page, /To sign/).first(), 'Enter');
  await expect(seen(page, 'sign on paper at reception')).toBeVisible();
  await tabTo(button(page, 'Back'), 'Enter');
  await expect(button(page, /To sign/).first()).toBeFocused();
  const owner = await world.signIn(email);
  const [{ id }] = (await owner.call(listAppointments, { query: {} })).items;
  for (const document of (await manager.call(listVisitDocuments, { params: { id } })).items) {
    await manager.call(acceptDocument, { params: { id: document.id }, body: {} });
  }

  await tabTo(button(page, 'Check in'), 'Enter');
  await expect(seen(page, /^(No camera|The camera is not)/)).toBeVisible();
  await typeInto(field(page, 'Check-in code'), (await dayCode(practice)).digits);
  await tabTo(radio(page, 'Outside'), 'Space');
  await expect(radio(page, 'Outside')).toBeChecked();

  await manager.call(callIn, { params: { id }, body: { room: '2' } });
  await tabTo(button(page, 'On my way'), 'Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(seen(page, 'Please come in, room 2')).toBeVisible();
});
