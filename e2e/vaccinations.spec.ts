import { getCertificate } from '@vetpractice/contract/vaccinations';

import { publishSlot } from '../server/test/fixtures/booking';
import { vaccinatedDog } from '../server/test/fixtures/vaccinations';
import { button, DESK, expect, expectAccessible, field, goOffline, seen, test } from './support';
import { printedSheets, readQr } from './support/pdf';

test.use({ startTime: '2027-01-11T11:00:00.000Z' });

test('Acceptance check 12: a vaccination valid for 20 more days is Due soon, with a reminder', async ({
  practice,
  owner,
  openPage,
}) => {
  const pet = await vaccinatedDog(practice, owner, []);
  const page = await openPage(owner, `/pet/${pet.id}?tab=vaccinations`, {
    timezoneId: 'Europe/Berlin',
  });
  await expect(seen(page, 'No vaccinations recorded')).toBeVisible();

  const desk = await openPage(practice.manager, `/staff/pet/${pet.id}?tab=vaccinations`, DESK);
  await button(desk, 'Add vaccination').click();
  await desk.getByRole('radio', { name: 'DHP', exact: true }).click();
  await expect(field(desk, 'Distemper valid until')).toHaveValue('11 Jan 2028');
  await field(desk, 'Distemper valid until').fill('31 Jan 2027');
  await field(desk, 'Given on').fill('4 Jan 2027');
  await expect(field(desk, 'Hepatitis valid until')).toHaveValue('4 Jan 2028');
  await field(desk, 'Batch').fill('A123');
  await field(desk, 'Vet').fill('Dr Lang');
  await button(desk, 'Add another disease').click();
  await button(desk, 'Save vaccination').click();
  await expect(seen(desk, 'This is required')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Remove Disease').click();
  await button(desk, 'Save vaccination').click();

  await expect(seen(page, /^Due soon$/)).toBeVisible();
  await expect(seen(page, 'Reminder: Tomorrow, 09:00')).toBeVisible();
  await expectAccessible(page);
  await seen(page, 'Reminder: Tomorrow, 09:00').click();
  await button(page, /^Vaccinations/).click();
  await field(page, 'Time').fill('18:30');
  await button(page, 'Save').click();
  await expect(seen(page, 'Today, 18:30')).toBeVisible();
  await expectAccessible(page);
  await seen(page, 'Bruno: vaccination due').click();

  await button(desk, /^Correct or void Distemper/).click();
  await button(desk, 'Replace with a corrected entry').click();
  await field(desk, 'Reason').fill('Wrong batch');
  await field(desk, 'Batch').fill('A124');
  await button(desk, 'Save vaccination').click();
  await expect(seen(desk, 'Voided entries (3)')).toBeVisible();
  await expect(seen(page, 'A124')).toBeVisible();

  await publishSlot(practice);
  await button(page, 'Book vaccination for Bruno').click();
  await button(page, /Earliest free time/).click();
  await button(page, 'Confirm booking').click();
  await expect(page).toHaveURL(/\/appointment\//);
  await page.goto('/pets');
  await expect(seen(page, 'Vaccination booked')).toBeVisible();

  await button(desk, 'Edit').click();
  await button(desk, 'Mark as deceased').click();
  await button(desk.getByRole('dialog'), 'Mark as deceased').click();
  await expect(button(desk, 'Undo "deceased"')).toBeVisible();
  await button(desk, 'Back').click();
  await expect(seen(desk, 'This animal has died')).toBeVisible();
  await expect(seen(page, 'Vaccination booked')).toBeHidden();
});

test('the PDF keeps names and dates over several pages, and its QR opens the public page', async ({
  practice,
  owner,
  openPage,
}) => {
  const name = 'Zoë <Łatka> & Co';
  const history = Array.from({ length: 24 }, (_, index) => ({
    vaccine: 'Leptospirosis',
    product: 'Canivac L4',
    batch: `L${100 + index}`,
    givenAt: `2025-05-${String(index + 1).padStart(2, '0')}`,
    validUntil: '2026-05-01',
  }));
  const pet = await vaccinatedDog(practice, owner, [{}, ...history], {
    name,
    microchip: '040098100123456',
  });
  const page = await openPage(owner, `/pet/${pet.id}?tab=vaccinations`, {
    timezoneId: 'America/Los_Angeles',
  });
  const facts = [
    name,
    '1 Jan 2020',
    '1 Mar 2026',
    '040098100123456',
    'Expired',
    'counts only from 22 Mar 2026',
  ];
  for (const fact of facts) await expect(seen(page, fact)).toBeVisible();
  const { verifyUrl } = await owner.call(getCertificate, { params: { id: pet.id } });
  expect(await readQr(await page.getByRole('img', { name: /^QR code/ }).screenshot())).toBe(
    verifyUrl,
  );

  await button(page, 'Share PDF').click();
  const { sheets, picture } = await printedSheets(page);
  expect(sheets.length).toBeGreaterThan(1);
  for (const fact of [...facts, 'Status on 11 Jan 2027', 'does not replace a pet passport']) {
    expect(sheets[0].text).toContain(fact);
  }
  for (const { text, points } of sheets) {
    expect(text).toContain(name);
    expect(points).toEqual([595, 842]);
  }
  for (const { batch } of history) expect(sheets.map(({ text }) => text).join()).toContain(batch);

  const scanned = await readQr(await picture());
  expect(scanned).toBe(verifyUrl);
  const kennel = await openPage(null, scanned);
  for (const fact of facts) await expect(seen(kennel, fact)).toBeVisible();
  await expectAccessible(kennel);

  await button(page, 'Replace the code').click();
  await button(page, 'Replace').click();
  await expect(seen(page, 'The old code no longer works')).toBeVisible();
  await kennel.reload();
  await expect(seen(kennel, 'No certificate at this address')).toBeVisible();
});

test('a certificate that was never opened is there offline 60 days later, Expired', async ({
  practice,
  owner,
  openPage,
  setTime,
}) => {
  const pet = await vaccinatedDog(practice, owner, [{ validUntil: '2027-01-31' }]);
  const page = await openPage(owner, '/', { serviceWorkers: 'allow' });
  await expect(seen(page, 'Rabies: valid until 31 Jan 2027')).toBeVisible();
  await goOffline(page);
  await setTime('2027-03-12T11:00:00.000Z');
  await page.reload();
  await seen(page, 'Rabies: was valid until 31 Jan 2027').click();
  await expect(page).toHaveURL(new RegExp(`/pet/${pet.id}`));
  await expect(seen(page, 'Status on 12 Mar 2027')).toBeVisible();
  await expect(seen(page, /^Expired$/)).toBeVisible();
  await expect(seen(page, /Last updated: .*11 Jan/)).toBeVisible();
  await button(page, 'Share PDF').click();
  const { sheets } = await printedSheets(page);
  expect(sheets[0].text).toContain('Expired');
  expect(sheets[0].text).toContain('as they stood on 11 Jan 2027');
});
