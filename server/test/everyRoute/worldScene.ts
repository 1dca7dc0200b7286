import { createPet } from '@vetpractice/contract/pets';

import type { Person, TestPractice, World } from '../world';
import { openScene, type Scene } from './scene';

/** A scene on a test server, for this owner or a new one. */
export async function sceneIn(world: World, practice: TestPractice, who?: Person): Promise<Scene> {
  const owner = who ?? (await practice.owner());
  const body = { practiceId: practice.id, name: 'Bruno', species: 'dog' } as const;
  const pet = await owner.call(createPet, { body });
  const { url, now, latestCode: mailedCode } = world;
  return openScene({ url, now, mailedCode, manager: practice.manager, owner, pet });
}
