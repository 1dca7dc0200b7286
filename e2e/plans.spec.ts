import { createPet } from '@vetpractice/contract/pets';

import { button, DESK, expect, expectAccessible, field, seen, test } from './support';

test('Acceptance check 11: a weekly home task, once done, is due again 7 days later', async ({
  practice,
  owner,
  openPage,
}) => {
  const { id } = await owner.call(createPet, { body: { name: 'Bruno', species: 'dog' } });
  const desk = await openPage(practice.manager, `/staff/pet/${id}?tab=plan`, DESK);
  await expect(seen(desk, 'Nothing planned')).toBeVisible();
  await button(desk, 'Add to plan').click();
  await field(desk, 'What is to be done').fill('Ear drops');
  await field(desk, 'Due on').fill('8.1.2027');
  await field(desk, 'Repeat after (days)').fill('7');
  await expectAccessible(desk);
  await button(desk, 'Save').click();

  const phone = await openPage(owner, '/');
  await button(phone, /^Ear drops/).click();
  await expect(phone.getByRole('heading', { name: 'Overdue' })).toBeVisible();
  await phone.getByRole('checkbox', { name: 'Mark done: Ear drops' }).click();
  await expect(seen(phone, 'Done 11 Jan 2027')).toBeVisible();
  await expect(seen(phone, 'Due 18 Jan 2027')).toBeVisible();
  await expectAccessible(phone);

  const box = (checked: boolean) => phone.getByRole('checkbox', { name: /Ear drops/, checked });
  // Sooner, it would be the second half of a double tap.
  const later = () => phone.clock.fastForward(1000);
  await later();
  await box(true).click();
  await expect(phone.getByRole('heading', { name: 'Overdue' })).toBeVisible();
  await expect(seen(phone, 'Due 18 Jan 2027')).toBeHidden();
  await later();
  await box(false).click();

  await button(desk, /Due 18 Jan 2027/).click();
  await field(desk, 'Due on').fill('20 Jan 2027');
  await button(desk, 'Save').click();
  await button(desk, /Due 20 Jan 2027/).click();
  await button(desk, 'Skip this item').click();
  await button(desk, 'Skip').click();
  await expect(seen(phone, 'Skipped, was due 20 Jan 2027')).toBeVisible();
});
