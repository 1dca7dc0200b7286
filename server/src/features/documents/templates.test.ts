import { cancelAppointment } from '@vetpractice/contract/booking';
import {
  createDocumentTemplate,
  deleteDocumentTemplate,
  getDocument,
  listDocumentTemplates,
  MAX_DOCUMENT_TEMPLATES,
  replaceDocumentTemplate,
  sendDocument,
} from '@vetpractice/contract/documents';
import { expect, test } from 'vitest';

import { bookVisit, usualReason } from '../../../test/fixtures/booking';
import { openWorld } from '../../../test/localWorld';

const world = await openWorld();
const consent = { type: 'contract', title: 'Dental consent', body: 'I agree.' } as const;

async function openPractice(details = {}) {
  const practice = await world.practice(details);
  const { items } = await practice.manager.call(listDocumentTemplates);
  return { practice, desk: practice.manager, templates: items };
}

test('a new practice has four samples in its language, and only the history has fields', async () => {
  const { templates } = await openPractice({ language: 'de' });
  expect(templates.map(({ title, sample, fields }) => [title, sample, fields.length > 0])).toEqual([
    ['Behandlungsvertrag', true, false],
    ['Narkoseaufklärung', true, false],
    ['Vereinbarung zum Datenschutz', true, false],
    ['Anamnesebogen', true, true],
  ]);
});

test('changes to the templates reach later bookings and leave sent documents alone', async () => {
  const { practice, desk, templates } = await openPractice();
  const [contract, anaesthesia, privacy] = templates;
  const owner = await practice.owner();
  const before = await bookVisit(practice, owner);

  const reworded = await desk.call(replaceDocumentTemplate, {
    params: contract,
    body: { ...contract, body: 'New terms' },
  });
  expect(reworded.sample).toBe(false);
  await desk.call(replaceDocumentTemplate, {
    params: anaesthesia,
    body: { ...anaesthesia, skippedReasons: [usualReason(practice)] },
  });
  await desk.call(deleteDocumentTemplate, { params: privacy });
  await desk.call(createDocumentTemplate, { body: consent });

  const after = await bookVisit(practice, owner);
  expect(after.documents.map((each) => each.title)).toEqual([
    'Treatment contract',
    'Medical history form',
    'Dental consent',
  ]);
  expect(after.documents[0].body).toBe('New terms');
  for (const sent of before.documents) {
    expect(await owner.call(getDocument, { params: sent })).toMatchObject(sent);
  }

  const byHand = { params: after, body: { templateId: anaesthesia.id } };
  expect(await desk.call(sendDocument, byHand)).toMatchObject({
    type: 'anaesthesia',
    state: 'pending',
  });
  expect((await desk.attempt(sendDocument, byHand)).body.code).toBe('document_already_sent');
  await desk.call(cancelAppointment, { params: after, body: {} });
  expect((await desk.attempt(sendDocument, byHand)).body.code).toBe('visit_not_planned');
});

test('fields that could not be answered are refused, and so is one template too many', async () => {
  const { desk, templates } = await openPractice();
  const question = { key: 'food', label: 'Food', type: 'text' };
  const refusal = async (fields) =>
    (await desk.attempt(createDocumentTemplate, { body: { ...consent, fields } })).body;

  for (const [fields, code] of [
    [[{ ...question, type: 'choice', options: ['Dry', ' dry'] }], 'choice_needs_options'],
    [[question, question], 'duplicate_field_key'],
    [[{ ...question, key: 'constructor' }], 'invalid_field_key'],
  ]) {
    expect((await refusal(fields)).fields[0].code).toBe(code);
  }
  for (let count = templates.length; count < MAX_DOCUMENT_TEMPLATES; count++) {
    await desk.call(createDocumentTemplate, { body: consent });
  }
  expect((await refusal([])).code).toBe('too_many_templates');
});

test("templates are their own practice's staff's alone", async () => {
  const { practice, templates } = await openPractice();
  const other = await openPractice();
  const params = templates[0];
  const theirVisit = await bookVisit(other.practice, await other.practice.owner());
  const replies = [
    await (await practice.owner()).attempt(listDocumentTemplates),
    await other.desk.attempt(listDocumentTemplates, { query: { practiceId: practice.id } }),
    await other.desk.attempt(replaceDocumentTemplate, { params, body: consent }),
    await other.desk.attempt(deleteDocumentTemplate, { params }),
    await other.desk.attempt(sendDocument, { params: theirVisit, body: { templateId: params.id } }),
  ];
  expect(replies.map((reply) => reply.status)).toEqual([403, 404, 404, 404, 404]);
});
