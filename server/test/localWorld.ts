import { afterAll } from 'vitest';

import { startBackstage, type BackstageOptions } from './backstage';
import { createWorld } from './world';

/** One server for a whole test file: `const world = await openWorld()`, at the file's top. */
export async function openWorld(options?: BackstageOptions) {
  const { url, settings, controls, context } = await startBackstage(options);
  afterAll(controls.close);
  return { ...createWorld(url, settings, controls), context };
}
