import * as api from '@vetpractice/contract/auth';

import { digestOf } from '../../../src/platform/secrets';
import { idOf, sample } from '../sample';
import { firstSignIn, fromAnotherNetwork, newAddress, newInvitation, newMember } from '../scene';
import { newClient } from './pets';

export const authSamples = [
  sample(api.requestCode, ({ anonymous }) => ({
    as: anonymous,
    headers: fromAnotherNetwork(),
    body: { email: newAddress() },
  })),
  sample(api.verifyCode, async (scene) => ({
    as: scene.anonymous,
    headers: fromAnotherNetwork(),
    body: await firstSignIn(scene),
  })),
  sample(api.signOut, async (scene) => ({ as: await newMember(scene) })),
  sample(api.revokeToken, async (scene) => ({
    as: scene.anonymous,
    body: { tokenHash: digestOf((await newMember(scene)).token) },
  })),
  sample(api.getMe, ({ owner }) => ({ as: owner })),
  sample(api.updateMe, ({ owner }) => ({ as: owner, body: { phone: '+49 171 5550123' } })),
  sample(api.deleteAccount, async (scene) => ({ as: await newMember(scene) })),
  sample(api.createInvitation, async (scene) => ({
    as: scene.manager,
    body: {
      practiceId: scene.practiceId,
      email: newAddress(),
      clientId: (await newClient(scene)).id,
    },
  })),
  sample(api.listInvitations, ({ manager, practiceId }) => ({
    as: manager,
    query: { practiceId },
  })),
  sample(api.revokeInvitation, async (scene) => ({
    as: scene.manager,
    params: await idOf(newInvitation(scene)),
  })),
  sample(api.redeemInvitation, async (scene) => ({
    as: scene.owner,
    body: { invitationCode: (await newInvitation(scene, scene.owner.email)).code },
  })),
  sample(api.getClientAccount, ({ manager, owner }) => ({
    as: manager,
    params: { id: owner.clientId },
  })),
  sample(api.detachAccount, async (scene) => ({
    as: scene.manager,
    params: { id: (await newMember(scene)).clientId },
  })),
];
