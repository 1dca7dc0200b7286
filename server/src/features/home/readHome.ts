import type { Home } from '@vetpractice/contract/home';

import type { CallerContext } from '../../platform/context';
import { ownPets } from '../pets/listPets';

export async function readHome(context: CallerContext): Promise<Home> {
  return { pets: await ownPets(context) };
}
