// What keeps the screens quick and can be counted. The benchmark takes the times.
import { addWalkIn, updateWaiting } from '@vetpractice/contract/checkin';
import { createPet } from '@vetpractice/contract/pets';

import { button, DESK, expect, seen, test } from './support';
import { rowsRedrawnBy } from './support/redraws';

test('a first visit asks for nothing but the account and Home until Home has its reply', async ({
  owner,
  openPage,
}) => {
  await owner.call(createPet, { body: { name: 'Bruno', species: 'dog' } });
  const page = await openPage(owner, '/api/health');
  const held = [];
  let bytes = 0;
  page.on('response', (reply) => (bytes += Number(reply.headers()['content-length'] ?? 0)));
  await page.route('**/api/**', (route) => void held.push(route));
  await page.goto('/');
  await expect(seen(page, 'Good morning, Anna')).toBeVisible();
  await page.clock.runFor(5000);
  await expect
    .poll(() => held.map((route) => new URL(route.request().url()).pathname))
    .toEqual(['/api/home', '/api/me']);

  await held[0].continue();
  await expect(button(page, /^Bruno Dog/)).toBeVisible();
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(1_200_000);
});

test("one visit's news redraws only its row of Today", async ({ practice, openPage }) => {
  const { call } = practice.manager;
  const { id } = await call(addWalkIn, { body: { name: 'Luna', species: 'cat' } });
  for (const name of ['Rex', 'Milo']) await call(addWalkIn, { body: { name, species: 'dog' } });
  const desk = await openPage(practice.manager, '/staff/today', DESK);
  const row = (name: string) => desk.getByRole('group', { name });
  await expect(row('Milo')).toBeVisible();

  const redraws = await rowsRedrawnBy(desk, async () => {
    await call(updateWaiting, { params: { id }, body: { waitLocation: 'outside' } });
    await expect(row('Luna').getByText('Outside')).toBeVisible();
  });
  expect(redraws).toEqual({ drawn: 3, redrawn: ['Luna'] });
});
