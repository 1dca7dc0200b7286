import { signOut } from '@vetpractice/contract/auth';
import { CLOSE_UNAUTHORIZED } from '@vetpractice/contract/live';
import { expect, test } from 'vitest';

import { openLive } from '../../../test/liveClient';
import { openWorld } from '../../../test/localWorld';
import { transact } from '../context';
import { publishChange } from './publish';

const world = await openWorld();
const practice = await world.practice();

test('a wrong token is refused', async () => {
  const live = await openLive(world.url, 'not-a-token');
  expect(await live.closed).toBe(CLOSE_UNAUTHORIZED);
  expect(live.events).toEqual([]);
});

test("an event reaches all of its user's devices on commit, and nobody else", async () => {
  const [owner, other] = [await practice.owner(), await practice.owner()];
  const tokens = [owner.token, (await world.signIn(owner.email)).token, other.token];
  const [phone, tablet, stranger] = await Promise.all(
    tokens.map((token) => openLive(world.url, token)),
  );

  const undone = transact(world.context, async (tx) => {
    await publishChange(tx, [`client:${owner.clientId}`], 'invoice');
    throw new Error('undone');
  });
  await expect(undone).rejects.toThrow('undone');
  await publishChange(
    world.context,
    [`client:${owner.clientId}`, `staff:${practice.id}`],
    'pet',
    'p',
  );
  await publishChange(world.context, [`practice:${practice.id}`], 'article');

  const subjectsHeard = async (live) => {
    await live.waitFor({ subject: 'article' });
    return live.events.flatMap((event) => event.subject ?? []);
  };
  expect(await subjectsHeard(phone)).toEqual(['pet', 'article']);
  expect(await subjectsHeard(tablet)).toEqual(['pet', 'article']);
  expect(await subjectsHeard(stranger)).toEqual(['article']);
});

test('an event for a crowd reaches every socket', async () => {
  const { token } = await practice.owner();
  const crowd = await Promise.all(Array.from({ length: 60 }, () => openLive(world.url, token)));
  await publishChange(world.context, [`practice:${practice.id}`], 'slot');
  const heard = await Promise.all(crowd.map((live) => live.waitFor({ subject: 'slot' })));
  expect(heard).toEqual(Array(60).fill({ type: 'changed', subject: 'slot' }));
});

test('signing out closes the socket', async () => {
  const owner = await practice.owner();
  const live = await openLive(world.url, owner.token);
  await owner.call(signOut);
  expect(await live.closed).toBe(CLOSE_UNAUTHORIZED);
});
