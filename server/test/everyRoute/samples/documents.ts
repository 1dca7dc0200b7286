import * as api from '@vetpractice/contract/documents';

import { signatureOf } from '../../fixtures/documents';
import { idOf, sample } from '../sample';
import type { Scene } from '../scene';
import { bookedVisit } from '../visits';
import { aboutOwnVisit } from './booking';

const TITLE = 'Sample consent';

const QUESTIONS: api.TemplateInput['fields'] = [
  { key: 'diet', label: 'Diet', type: 'choice', options: ['Dry', 'Wet'], required: true },
  { key: 'weight', label: 'Weight', type: 'number', required: true },
  { key: 'last_fed', label: 'Last fed', type: 'date', required: true },
  { key: 'insured', label: 'Insured', type: 'yes_no', required: true },
  { key: 'remarks', label: 'Remarks', type: 'text', required: true },
];
const ANSWERS = { diet: 'Dry', weight: 12.5, last_fed: '2027-01-04', insured: true, remarks: 'No' };

/** No booking sends it by itself. Removes the last sample's first: a practice has only so many. */
async function templateInput({ manager, practiceId, practice }: Scene) {
  const { items } = await manager.call(api.listDocumentTemplates, { query: { practiceId } });
  for (const { id } of items.filter(({ title }) => title === TITLE)) {
    await manager.call(api.deleteDocumentTemplate, { params: { id } });
  }
  const wording = { type: 'history_form', title: TITLE, body: 'I agree.' } as const;
  return { ...wording, practiceId, fields: QUESTIONS, skippedReasons: practice.reasons };
}

async function newTemplate(scene: Scene): Promise<api.DocumentTemplate> {
  return scene.manager.call(api.createDocumentTemplate, { body: await templateInput(scene) });
}

async function sending(scene: Scene) {
  const body = { templateId: (await newTemplate(scene)).id };
  return { as: scene.manager, params: await idOf(bookedVisit(scene)), body };
}

async function signing(scene: Scene) {
  const params = await idOf(scene.manager.call(api.sendDocument, await sending(scene)));
  return { as: scene.owner, params, body: { answers: ANSWERS, signature: signatureOf() } };
}

async function aboutSigned(scene: Scene) {
  const signed = scene.owner.call(api.submitDocument, await signing(scene));
  return { as: scene.owner, params: await idOf(signed) };
}

export const documentSamples = [
  sample(api.listVisitDocuments, aboutOwnVisit),
  sample(api.sendDocument, sending),
  sample(api.getDocument, aboutSigned),
  sample(api.getSignatureImage, aboutSigned),
  sample(api.submitDocument, signing),
  sample(api.acceptDocument, async (scene) => ({
    ...(await aboutSigned(scene)),
    as: scene.manager,
    body: {},
  })),
  sample(api.listDocumentTemplates, ({ manager, practiceId }) => ({
    as: manager,
    query: { practiceId },
  })),
  sample(api.createDocumentTemplate, async (scene) => ({
    as: scene.manager,
    body: await templateInput(scene),
  })),
  sample(api.replaceDocumentTemplate, async (scene) => {
    const { id, practiceId, sample, ...body } = await newTemplate(scene);
    return { as: scene.manager, params: { id }, body: { ...body, fields: QUESTIONS } };
  }),
  sample(api.deleteDocumentTemplate, async (scene) => ({
    as: scene.manager,
    params: await idOf(newTemplate(scene)),
  })),
];
