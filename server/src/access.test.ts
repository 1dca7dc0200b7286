import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { openWorld } from '../test/localWorld';
import { FEATURES } from './features';

const world = await openWorld();
const practice = await world.practice();
const [owner, staff] = [await practice.owner(), await practice.staff()];

const guarded = FEATURES.flatMap(({ routes }) => routes.map(({ endpoint }) => endpoint)).filter(
  ({ access }) => access !== 'public',
);

test.each(guarded.map(({ method, path, access }) => [method, path, access]))(
  '%s %s is refused below %s',
  async (method, path, access) => {
    const address = path.replace(/:\w+/g, randomUUID());
    const statusFor = async (caller) => (await caller.send(method, address)).status;
    expect(await statusFor(world.anonymous)).toBe(401);
    if (access !== 'user') expect(await statusFor(owner)).toBe(403);
    if (access === 'manager') expect(await statusFor(staff)).toBe(403);
  },
);
