import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { getMe, revokeToken, signOut } from '@vetpractice/contract/auth';
import { CLOSE_UNAUTHORIZED } from '@vetpractice/contract/live';
import { expect, test } from 'vitest';

import { openLive } from '../../../test/liveClient';
import { openWorld } from '../../../test/localWorld';
import { callerWith } from '../../features/auth/authenticate';
import { transact } from '../context';
import { digestOf } from '../secrets';
import { LiveHub } from './hub';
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

test("a token's hash ends that token and its socket, and stands in for neither", async () => {
  const owner = await practice.owner();
  const tablet = await world.signIn(owner.email);
  const live = await openLive(world.url, owner.token);
  const tokenHash = digestOf(owner.token);
  const asHash = { authorization: `Bearer ${tokenHash}` };
  expect((await owner.attempt(getMe, {}, asHash)).status).toBe(401);

  const revoke = () => world.anonymous.attempt(revokeToken, { body: { tokenHash } });
  expect([(await revoke()).status, (await revoke()).status]).toEqual([204, 204]);
  expect(await live.closed).toBe(CLOSE_UNAUTHORIZED);
  expect((await owner.attempt(getMe, {})).status).toBe(401);
  expect((await tablet.attempt(getMe, {})).status).toBe(200);
});

test('a slow check of a token does not undo a later one', async () => {
  const checks = [];
  const hub = new LiveHub(world.context, () => new Promise((answer) => checks.push(answer)));
  const frames = [];
  const socket = Object.assign(new EventEmitter(), { send: (frame) => frames.push(frame) });
  const answerAs = async (check: number, role) => {
    checks[check](
      callerWith('s', 'u', [{ practiceId: 'p', role, manager: false, clientId: null }]),
    );
    await nextTurn();
  };
  const announce = (to: string, id: string, recheck?: true) =>
    hub.onMessage(JSON.stringify({ to: [to], event: { type: 'changed', id }, recheck }));

  hub.accept(socket);
  socket.emit('message', '{"token":"t"}');
  await answerAs(0, 'staff');
  announce('user:u', 'demoted', true);
  announce('user:u', 'removed', true);
  await answerAs(2, 'owner');
  await answerAs(1, 'staff');
  announce('staff:p', 'for the team');
  announce('practice:p', 'for everyone');
  socket.emit('close');
  expect(frames.join()).toContain('for everyone');
  expect(frames.join()).not.toContain('for the team');
});
