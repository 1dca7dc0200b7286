import { createInvoice, sendInvoice } from '@vetpractice/contract/billing';
import { createPlanItem } from '@vetpractice/contract/plans';
import { addVaccination } from '@vetpractice/contract/vaccinations';

import { bookVisit } from '../server/test/fixtures/booking';
import { button, expect, expectAccessible, seen, test } from './support';

test('Home gathers what is next, and a return visit shows it before any reply', async ({
  practice,
  owner,
  openPage,
}) => {
  const desk = practice.manager;
  const visit = await bookVisit(practice, owner, { start: '2027-01-11T08:40:00.000Z' });
  const params = { id: visit.petId };
  for (const [title, dueAt] of [
    ['Worming tablet', '2027-01-14T08:00:00.000Z'],
    ['Flea drops', '2027-01-25T08:00:00.000Z'],
  ] as const) {
    await desk.call(createPlanItem, { params, body: { kind: 'home_task', title, dueAt } });
  }
  const dose = { vaccine: 'Rabies', batch: 'A1', vetName: 'Dr Lang', givenAt: '2026-02-01' };
  await desk.call(addVaccination, { params, body: { ...dose, validUntil: '2027-01-31' } });
  const lines = [{ text: 'Check-up', qty: 2, unitCents: 1000, vatPct: 19 }];
  const bill = await desk.call(createInvoice, {
    body: { ownerId: owner.id, lines, dueAt: '2027-01-25' },
  });
  await desk.call(sendInvoice, { params: { id: bill.id }, body: {} });

  const page = await openPage(owner);
  const expectEverything = async () => {
    for (const text of ['Good morning, Anna', 'Check in', 'Today, 09:40', 'Worming tablet']) {
      await expect(seen(page, text)).toBeVisible();
    }
    await expect(seen(page, 'Due soon')).toBeVisible();
    await expect(seen(page, '23.80')).toBeVisible();
    await expect(button(page, /^Bruno Dog/)).toBeVisible();
  };
  await expectEverything();
  await expect(seen(page, 'Flea drops')).toBeHidden();
  await expectAccessible(page);

  await page.route('**/api/**', () => undefined);
  await page.reload();
  await expectEverything();
});
