import { bookVisit } from '../server/test/fixtures/booking';
import { dayCode, readyVisit, SOON } from '../server/test/fixtures/checkin';
import { signDocuments } from '../server/test/fixtures/documents';
import { button, DESK, expect, expectAccessible, seen, test } from './support';
import { fakeCamera } from './support/camera';
import { signDocument } from './support/signing';

const camera = fakeCamera();
test.use({ launchOptions: camera.launchOptions });

test('Acceptance check 6: a pending history form blocks check-in until it is submitted', async ({
  practice,
  owner,
  openPage,
}) => {
  const { documents } = await bookVisit(practice, owner, { start: SOON });
  await signDocuments(
    owner,
    documents.filter(({ type }) => type !== 'history_form'),
  );
  camera.pointAt((await dayCode(practice)).payload);

  const page = await openPage(owner);
  await page.getByRole('button', { name: /scan the code at reception/ }).click();
  await expect(seen(page, 'Please complete these first: Medical history form.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Complete documents').click();
  await signDocument(page, 'Medical history form');

  await expect(page.getByRole('heading', { name: 'Checked in' })).toBeVisible();
  await expect(seen(page, 'You are next')).toBeVisible();
  await expectAccessible(page);
});

test("Acceptance check 7: yesterday's QR is an invalid code", async ({
  practice,
  owner,
  openPage,
}) => {
  await readyVisit(practice, owner);
  camera.pointAt((await dayCode(practice, '2027-01-10')).payload);
  const page = await openPage(owner, '/checkin');
  await expect(seen(page, 'Invalid code')).toBeVisible();
  await expectAccessible(page);
});

test('a display shows the code on its own token, turns at midnight and can be revoked', async ({
  practice,
  openPage,
  setTime,
}) => {
  const spaced = async (date?: string) =>
    (await dayCode(practice, date)).digits.replace(/^.../, '$& ');
  const display = await openPage(await practice.staff(), '/staff/displays', DESK);
  await button(display, 'Sign out and start').click();
  await expect(button(display, 'Turn off')).toBeVisible();
  await expect(seen(display, await spaced())).toBeVisible();
  await expectAccessible(display);
  const stored = await display.evaluate(() => Object.keys(localStorage));
  expect(stored).toEqual(['secret/displayToken']);

  await practice.manager.send('POST', `/practices/${practice.id}/checkin-secret`, {});
  await expect(seen(display, await spaced())).toBeVisible();

  await display.goto('/staff/patients');
  await expect(button(display, 'Turn off')).toBeVisible();
  await setTime('2027-01-11T23:00:00.000Z');
  await expect(seen(display, await spaced('2027-01-12'))).toBeVisible();

  const desk = await openPage(practice.manager, '/staff/displays');
  await button(desk, 'Revoke: Reception').click();
  await button(desk, 'Revoke').click();
  await expect(seen(display, 'This display is off')).toBeVisible();
});
