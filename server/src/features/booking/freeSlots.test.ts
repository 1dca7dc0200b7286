import { listSlots } from '@vetpractice/contract/booking';
import { expect, test } from 'vitest';

import { publishSlot } from '../../../test/fixtures/booking';
import { openWorld } from '../../../test/localWorld';

const world = await openWorld();

test('lists asked for at once each hold their own practice and days, in order', async () => {
  await world.setNow('2027-01-11T08:00:00.000Z');
  const asks = [];
  for (const practice of [await world.practice(), await world.practice()]) {
    for (const day of ['2027-01-12', '2027-01-13']) {
      const late = await publishSlot(practice, { start: `${day}T15:00:00Z` });
      const early = await publishSlot(practice, { start: `${day}T09:00:00Z` });
      asks.push({ practice, query: { from: day, to: day }, items: [early, late] });
      asks.push({ practice, query: { from: day, limit: 1 }, items: [early] });
    }
    asks.push({ practice, query: { from: '2027-01-14' }, items: [] });
  }
  const pages = await Promise.all(
    asks.map(({ practice, query }) => practice.manager.call(listSlots, { query })),
  );
  expect(pages.map(({ items }) => items)).toEqual(asks.map(({ items }) => items));
});
