import * as api from '@vetpractice/contract/vaccinations';

import { RABIES } from '../../fixtures/vaccinations';
import { idOf, sample } from '../sample';
import type { Scene } from '../scene';
import { aboutNewPet, aboutThePet } from './pets';

const { vaccine, validUntil, ...VIAL } = RABIES;
const COMBINATION = {
  ...VIAL,
  diseases: [vaccine, 'Distemper'].map((each) => ({ vaccine: each, validUntil })),
};
const MISTAKE = { reason: 'Wrong batch' };

const vaccinating = async (scene: Scene) => ({ ...(await aboutNewPet(scene)), body: RABIES });
const marking = async (scene: Scene) => ({ ...(await aboutNewPet(scene)), body: {} });

async function aboutNewDose(scene: Scene) {
  const dose = scene.manager.call(api.addVaccination, await vaccinating(scene));
  return { as: scene.manager, params: await idOf(dose) };
}

export const vaccinationSamples = [
  sample(api.addVaccination, vaccinating),
  sample(api.addInjection, async (scene) => ({ ...(await aboutNewPet(scene)), body: COMBINATION })),
  sample(api.voidVaccination, async (scene) => ({ ...(await aboutNewDose(scene)), body: MISTAKE })),
  sample(api.replaceVaccination, async (scene) => ({
    ...(await aboutNewDose(scene)),
    body: { ...COMBINATION, ...MISTAKE },
  })),
  sample(api.getRecentEntries, (scene) => ({ ...aboutThePet(scene), as: scene.manager })),
  sample(api.getCertificate, aboutThePet),
  sample(api.replaceVerifyUrl, (scene) => ({ ...aboutThePet(scene), body: {} })),
  sample(api.markDeceased, marking),
  sample(api.unmarkDeceased, async (scene) => ({
    as: scene.manager,
    params: await idOf(scene.manager.call(api.markDeceased, await marking(scene))),
  })),
];
