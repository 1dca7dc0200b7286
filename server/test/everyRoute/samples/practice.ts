import * as api from '@vetpractice/contract/practice';

import { sample } from '../sample';
import { newMember, type Scene } from '../scene';

const asManager = ({ manager, practiceId }: Scene) => ({ as: manager, params: { id: practiceId } });

async function aboutNewMember(scene: Scene) {
  const { id: userId } = await newMember(scene, 'staff');
  return { as: scene.manager, params: { id: scene.practiceId, userId } };
}

export const practiceSamples = [
  sample(api.getPractice, (scene) => ({ ...asManager(scene), as: scene.owner }), {
    practiceWide: true,
  }),
  sample(api.updatePractice, (scene) => ({ ...asManager(scene), body: { rooms: ['1', '2'] } })),
  sample(api.renewCheckinSecret, asManager),
  sample(api.listTeam, (scene) => ({ ...asManager(scene), query: {} })),
  sample(api.updateTeamMember, async (scene) => ({
    ...(await aboutNewMember(scene)),
    body: { role: 'vet' as const },
  })),
  sample(api.removeTeamMember, aboutNewMember),
];
