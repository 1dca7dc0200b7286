import * as api from '@vetpractice/contract/records';

import { idOf, sample } from '../sample';
import type { Scene } from '../scene';
import { newRecord, recordInput } from '../uploads';
import { aboutNewPet, aboutThePet } from './pets';

const TABLETS = { name: 'Carprofen', dose: '50 mg', frequency: 'Daily', startDate: '2027-01-04' };

const prescribing = async (scene: Scene) => ({ ...(await aboutNewPet(scene)), body: TABLETS });

async function aboutNewMedication(scene: Scene) {
  const medication = scene.manager.call(api.createMedication, await prescribing(scene));
  return { as: scene.manager, params: await idOf(medication) };
}

export const recordSamples = [
  sample(api.listRecords, aboutThePet),
  sample(api.createRecord, async (scene) => ({
    ...(await aboutNewPet(scene)),
    body: await recordInput(scene),
  })),
  sample(api.getRecord, async (scene) => ({
    as: scene.owner,
    params: await idOf(newRecord(scene)),
  })),
  sample(api.withdrawRecord, async (scene) => ({
    as: scene.manager,
    params: await idOf(newRecord(scene)),
    body: {},
  })),
  sample(api.listMedications, aboutThePet),
  sample(api.createMedication, prescribing),
  sample(api.getMedication, async (scene) => ({
    ...(await aboutNewMedication(scene)),
    as: scene.owner,
  })),
  sample(api.updateMedication, async (scene) => ({
    ...(await aboutNewMedication(scene)),
    body: { ...TABLETS, endDate: '2027-01-18' },
  })),
  sample(api.withdrawMedication, async (scene) => ({
    ...(await aboutNewMedication(scene)),
    body: {},
  })),
];
