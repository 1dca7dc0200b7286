import { getHome } from '@vetpractice/contract/home';
import * as api from '@vetpractice/contract/pets';

import { idOf, sample } from '../sample';
import { newPet, type Scene } from '../scene';
import { newPhotoUrl } from '../uploads';

const CLIENT = { name: 'Clara Sample', phone: '030 5550199' };

export function newClient({ manager, practiceId }: Scene): Promise<api.Client> {
  return manager.call(api.createClient, { body: { practiceId, ...CLIENT } });
}

/** The owner's read of the scene's pet. */
export const aboutThePet = ({ owner, pet }: Scene) => ({
  as: owner,
  params: { id: pet.id },
  query: {},
});

/** A write by staff to a pet with an empty file. */
export const aboutNewPet = async (scene: Scene) => ({
  as: scene.manager,
  params: await idOf(newPet(scene)),
});

export const petSamples = [
  sample(getHome, ({ owner }) => ({ as: owner })),
  sample(api.listPets, ({ manager, practiceId }) => ({ as: manager, query: { practiceId } }), {
    practiceWide: true,
  }),
  sample(api.createPet, async (scene) => ({
    as: scene.owner,
    body: {
      practiceId: scene.practiceId,
      clientId: scene.owner.clientId,
      name: 'Luna',
      species: 'cat' as const,
      photoUrl: await newPhotoUrl(scene),
    },
  })),
  sample(api.getPet, aboutThePet),
  sample(api.updatePet, async (scene) => ({
    ...(await aboutNewPet(scene)),
    as: scene.owner,
    body: { breed: 'Beagle', photoUrl: await newPhotoUrl(scene) },
  })),
  sample(api.deletePet, async (scene) => ({ ...(await aboutNewPet(scene)), as: scene.owner })),
  sample(api.listClients, ({ manager, practiceId }) => ({ as: manager, query: { practiceId } })),
  sample(api.createClient, ({ manager, practiceId }) => ({
    as: manager,
    body: { practiceId, ...CLIENT },
  })),
  sample(api.getClient, ({ manager, owner }) => ({ as: manager, params: { id: owner.clientId } })),
  sample(api.updateClient, async (scene) => ({
    as: scene.manager,
    params: await idOf(newClient(scene)),
    body: { address: 'Hofweg 1' },
  })),
];
