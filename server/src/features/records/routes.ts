import {
  createMedication,
  createRecord,
  getMedication,
  getRecord,
  listMedications,
  listRecords,
  updateMedication,
  withdrawMedication,
  withdrawRecord,
} from '@vetpractice/contract/records';

import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { addRecord } from './addRecord';
import { addMedication, changeMedication, findMedication, pageOfMedications } from './medications';
import { findRecord, pageOfRecords } from './readRecords';
import { takeOutRecord } from './takeOutRecord';

export const recordsFeature: Feature = {
  routes: [
    route(listRecords, pageOfRecords),
    route(createRecord, addRecord),
    route(getRecord, (context, { params }) => findRecord(context, params.id)),
    route(withdrawRecord, (context, { params }) => takeOutRecord(context, params.id)),
    route(listMedications, pageOfMedications),
    route(createMedication, addMedication),
    route(getMedication, (context, { params }) => findMedication(context, params.id)),
    route(updateMedication, (context, { params, body }) =>
      changeMedication(context, params.id, body),
    ),
    route(withdrawMedication, async (context, { params }) => {
      await changeMedication(context, params.id, { withdrawnAt: context.clock.now() });
    }),
  ],
};
