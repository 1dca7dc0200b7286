import * as api from '@vetpractice/contract/pets';

import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { createPet } from './createPet';
import { deletePet } from './deletePet';
import { findPet } from './findPet';
import { listPets } from './listPets';
import { listClients, readClient } from './readClients';
import { createClient, updateClient } from './saveClient';
import { isIdentityLocked, updatePet } from './updatePet';

export const petsFeature: Feature = {
  routes: [
    route(api.listPets, (context, { query }) => listPets(context, query)),
    route(api.createPet, (context, { body }) => createPet(context, body)),
    route(api.getPet, async (context, { params }) => {
      const pet = await findPet(context, params.id);
      return { ...pet, identityLocked: await isIdentityLocked(context, pet) };
    }),
    route(api.updatePet, (context, { params, body }) => updatePet(context, params.id, body)),
    route(api.deletePet, (context, { params }) => deletePet(context, params.id)),
    route(api.listClients, (context, { query }) => listClients(context, query)),
    route(api.createClient, (context, { body }) => createClient(context, body)),
    route(api.getClient, (context, { params }) => readClient(context, params.id)),
    route(api.updateClient, (context, { params, body }) => updateClient(context, params.id, body)),
  ],
};
