import type { Page } from '@playwright/test';
import { callIn } from '@vetpractice/contract/checkin';

import { dayCode, readyVisit, waitingVisit } from '../server/test/fixtures/checkin';
import {
  button,
  chromiumOptions,
  DESK,
  expect,
  expectAccessible,
  field,
  seen,
  test,
} from './support';

test.use({
  launchOptions: chromiumOptions('--use-fake-device-for-media-stream', '--deny-permission-prompts'),
});

const called = (page: Page, room: string) =>
  page.getByRole('dialog').getByText(`Please come in, room ${room}`);

test('Acceptance check 8: Call with room 2 reaches the Waiting screen by push', async ({
  practice,
  owner,
  openPage,
}) => {
  await waitingVisit(practice, owner);
  const phone = await openPage(owner, '/waiting');
  const desk = await openPage(practice.manager, '/staff/today', DESK);
  const row = desk.getByRole('group', { name: 'Bruno' });
  await phone.getByRole('radio', { name: 'Outside' }).click();
  await expect(row.getByText('Outside')).toBeVisible();
  await expectAccessible(desk);

  // With every read of the owner's blocked, only the push can bring the call.
  await phone.route(/\/api\/(me\/visits|appointments\/[^/]+$)/, () => {});
  await button(desk, 'Call: Bruno').click();
  await button(desk, 'Room 2').click();
  await expect(called(phone, '2')).toBeVisible();
  await expect(row.getByText('Seen')).toBeVisible();
  await expectAccessible(phone);

  await phone.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.reload();
  await expect(called(phone, '2')).toBeVisible();
  await button(phone, 'On my way').click();
  await expect(row.getByText('On my way')).toBeVisible();
  await expect(seen(phone, 'Please come in, room 2')).toBeVisible();

  await button(desk, 'More: Bruno').click();
  await desk.getByRole('button', { name: 'Undo the call' }).click();
  await expect(phone.getByRole('dialog').getByText('Please keep waiting')).toBeVisible();
});

test('with camera, notifications and socket all refused, digits and polling still do it', async ({
  practice,
  owner,
  openPage,
}) => {
  const { id } = await readyVisit(practice, owner);
  const phone = await openPage(owner);
  await phone.routeWebSocket(/live/, (socket) => socket.close());
  await phone.goto('/checkin');
  await expect(seen(phone, 'The camera is not allowed')).toBeVisible();
  await expectAccessible(phone);
  await field(phone, 'Check-in code').fill((await dayCode(practice)).digits);
  await expect(seen(phone, 'Turn on notifications to be called')).toBeVisible();

  await practice.manager.call(callIn, { params: { id }, body: { room: '3' } });
  await expect(async () => {
    await phone.clock.fastForward(15_000);
    await expect(called(phone, '3')).toBeVisible({ timeout: 2000 });
  }).toPass();
});

test('a call is found after a dropped connection and after a server restart', async ({
  world,
  practice,
  owner,
  openPage,
}) => {
  const { id } = await waitingVisit(practice, owner);
  const call = (room: string) => practice.manager.call(callIn, { params: { id }, body: { room } });
  const phone = await openPage(owner, '/waiting');
  await expect(seen(phone, 'You are next')).toBeVisible();

  await phone.context().setOffline(true);
  await expect(seen(phone, 'No connection to the practice')).toBeVisible();
  await call('1');
  await phone.context().setOffline(false);
  await expect(called(phone, '1')).toBeVisible();

  await world.stopServing();
  await world.serveAgain();
  await call('2');
  await expect(called(phone, '2')).toBeVisible();
});

test('an unseen call reads "Not reached" and is mailed; an emergency goes first', async ({
  world,
  practice,
  openPage,
  setTime,
}) => {
  const owner = await practice.owner({ phone: '0171 5550123' });
  await waitingVisit(practice, owner);
  const desk = await openPage(practice.manager, '/staff/today');
  const row = (name: string) => desk.getByRole('group', { name });

  await button(desk, 'Walk-in').click();
  await field(desk, 'Pet’s name').fill('Mimi');
  await desk.getByRole('radio', { name: 'Cat' }).click();
  await desk.getByRole('switch', { name: 'Emergency' }).click();
  await button(desk, 'Add to the queue').click();
  await expect(row('Mimi').getByLabel('Number 1 in the queue')).toBeVisible();
  await expect(row('Bruno').getByLabel('Number 2 in the queue')).toBeVisible();

  for (const pet of ['Mimi', 'Bruno']) {
    await button(desk, `Call: ${pet}`).click();
    await button(desk, 'Room 1').click();
    await expect(button(desk, `Complete: ${pet}`)).toBeVisible();
  }
  await expect(row('Mimi').getByText('No app: call in person')).toBeVisible();
  await setTime('2027-01-11T08:20:00.000Z');
  await expect(row('Bruno').getByText('Not reached')).toBeVisible();
  await expect(button(row('Bruno'), 'Phone 0171 5550123')).toBeVisible();
  await expect(row('Bruno').getByText('E-mailed')).toBeVisible();
  await expectAccessible(desk);
  await world.runJobs();
  const subjects = (await world.mails(owner.email)).map(({ subject }) => subject);
  expect(subjects).toContain('Bruno: Please come in, room 1');
});

test("Home's card follows the queue as it moves", async ({ practice, owner, openPage }) => {
  const ahead = await waitingVisit(practice, await practice.owner(), { petName: 'Rex' });
  await waitingVisit(practice, owner, { start: '2027-01-11T08:50:00.000Z' });
  const home = await openPage(owner);
  await expect(seen(home, 'Number 2 in the queue')).toBeVisible();
  await practice.manager.call(callIn, { params: { id: ahead.id }, body: { room: '1' } });
  await expect(seen(home, 'You are next')).toBeVisible();
});
