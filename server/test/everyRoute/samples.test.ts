import { expect, test } from 'vitest';

import { FEATURES } from '../../src/features';
import { openWorld } from '../localWorld';
import { SAMPLES, sendSample } from '.';
import { sceneIn } from './worldScene';

const world = await openWorld();
const scene = await sceneIn(world, await world.practice());

test('every route has a sample', () => {
  const named = ({ endpoint }) => `${endpoint.method} ${endpoint.path}`;
  const routes = FEATURES.flatMap((feature) => feature.routes);
  expect(SAMPLES.map(named).sort()).toEqual(routes.map(named).sort());
});

test.each(SAMPLES)('$endpoint.method $endpoint.path', async ({ endpoint, build }) => {
  const { status, body } = await sendSample(endpoint, await build(scene));
  expect(status, JSON.stringify(body)).toBeLessThan(300);
});
