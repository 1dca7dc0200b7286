import { getAppointment } from '@vetpractice/contract/booking';
import { createDocumentTemplate } from '@vetpractice/contract/documents';

import { bookVisit, usualReason } from '../server/test/fixtures/booking';
import { signDocuments } from '../server/test/fixtures/documents';
import { button, DESK, expect, expectAccessible, field, seen, test } from './support';
import { answerHistory, drawSignature, signDocument } from './support/signing';

test('an owner signs four documents in one flow, reads one again, and finds the answers next time', async ({
  practice,
  owner,
  openPage,
}) => {
  const visit = await bookVisit(practice, owner);
  const page = await openPage(owner);
  await button(page, /^4 documents to sign/).click();
  await expect(page.getByRole('img', { name: 'Step 1 of 4' })).toBeVisible();
  await expectAccessible(page);

  await drawSignature(page, 5);
  await button(page, 'Submit').click();
  await expect(seen(page, 'Please sign with your full name')).toBeVisible();
  await button(page, 'Clear signature').click();
  for (const { title } of visit.documents.slice(0, 3)) await signDocument(page, title);

  await expect(page.getByRole('img', { name: 'Step 4 of 4' })).toBeVisible();
  await field(page, 'Weight in kg').fill('12.5');
  await field(page, 'Last worming').fill('3 Dec 2026');
  await field(page, 'Known illnesses, allergies or operations').fill('Pollen <and> grass');
  await drawSignature(page);
  await button(page, 'Submit').click();
  await expect(page.getByText('Please answer this question')).toHaveCount(2);
  await expect(seen(page, 'Please answer this question')).toBeInViewport();
  await expectAccessible(page);

  await page.reload();
  await expect(field(page, 'Weight in kg')).toHaveValue('12.5');
  await expect(page.getByRole('img', { name: 'Your signature' })).toBeVisible();
  await answerHistory(page);
  await button(page, 'Submit').click();
  await expect(seen(page, 'All signed')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Medical history form/).click();
  await expect(page.getByRole('img', { name: 'Signature of Anna Berg' })).toBeVisible();
  await expect(seen(page, /Signed by Anna Berg on 11 Jan 2027, 09:0/)).toBeVisible();
  await expect(seen(page, 'Pollen <and> grass')).toBeVisible();
  await expect(seen(page, '3 Dec 2026')).toBeVisible();
  await expectAccessible(page);

  const next = await bookVisit(practice, owner, { petId: visit.petId });
  await page.goto(`/sign/${next.id}?first=${next.documents[3].id}`);
  await expect(seen(page, 'your answers from last time')).toBeVisible();
  await expect(field(page, 'Last worming')).toHaveValue('3 Dec 2026');
  await expect(page.getByRole('radio', { name: 'No', exact: true })).toBeChecked();
});

test('staff read and accept a signed form, accept another on paper, and send one more', async ({
  practice,
  owner,
  openPage,
}) => {
  const visit = await bookVisit(practice, owner);
  await signDocuments(owner, visit.documents.slice(3));
  const body = { type: 'contract', title: 'Dental consent', body: 'I agree.' } as const;
  await practice.manager.call(createDocumentTemplate, { body });
  const page = await openPage(practice.manager, `/staff/appointment/${visit.id}`, DESK);

  await button(page, /^Medical history form/).click();
  await expect(page.getByRole('img', { name: 'Signature of Anna Berg' })).toBeVisible();
  await expect(seen(page, 'Normal')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Accept').click();

  await button(page, /^Treatment contract/).click();
  await button(page, 'Accept as signed on paper').click();
  await button(page, 'Accept').click();
  await expect(button(page, /^Treatment contract.*Accepted/)).toBeVisible();

  await button(page, 'Send a document').click();
  await button(page, 'Dental consent').click();
  await expect(button(page, /^Dental consent.*To sign/)).toBeVisible();
  const { documents } = await owner.call(getAppointment, { params: visit });
  expect(documents.map(({ state }) => state).join()).toBe(
    'accepted,pending,pending,accepted,pending',
  );
});

test('staff review a sample, write a form of their own and delete a template', async ({
  practice,
  owner,
  openPage,
}) => {
  const page = await openPage(practice.manager, '/staff/templates', DESK);
  await expect(page.getByText('Sample', { exact: true })).toHaveCount(4);
  await expectAccessible(page);

  await button(page, /^Anaesthetic information/).click();
  await page.getByRole('checkbox', { name: usualReason(practice), exact: true }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Sample', { exact: true })).toHaveCount(3);

  await button(page, /^Data protection agreement/).click();
  await field(page, 'Title').fill('Not needed');
  await button(page, 'Delete template').click();
  await button(page, 'Delete').click();

  await button(page, 'Add').click();
  await field(page, 'Title').fill('Feeding');
  await field(page, 'Text').fill('Tell us what your animal eats.');
  for (const wording of ['By mistake', 'Meals a day', 'Main food']) {
    await button(page, 'Add question').click();
    await field(page, 'Wording').last().fill(wording);
  }
  await page.getByRole('radio', { name: 'Number' }).nth(1).click();
  await page.getByRole('radio', { name: 'Choice' }).last().click();
  await page.getByRole('checkbox', { name: 'Must be answered' }).last().click();
  await button(page, 'Move question 3 up').click();
  await button(page, 'Remove question 1').click();
  await field(page, 'Answers to choose from').fill('Dry');
  await button(page, 'Save').click();
  await expect(seen(page, 'Give at least two answers')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Answers to choose from').fill(' Dry\n\nWet\n');
  await button(page, 'Save').click();
  await expect(button(page, /^Feeding/)).toBeVisible();

  const { documents } = await bookVisit(practice, owner);
  expect(documents).toMatchObject([
    { title: 'Treatment contract' },
    { title: 'Medical history form' },
    {
      title: 'Feeding',
      fields: [
        { label: 'Main food', type: 'choice', required: true, options: ['Dry', 'Wet'] },
        { label: 'Meals a day', type: 'number', required: false },
      ],
    },
  ]);
});
