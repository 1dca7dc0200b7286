import { cancelAppointment, getAppointment } from '@vetpractice/contract/booking';
import {
  acceptDocument,
  getDocument,
  getSignatureImage,
  listVisitDocuments,
  submitDocument,
} from '@vetpractice/contract/documents';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { bookVisit } from '../../../test/fixtures/booking';
import { HISTORY_ANSWERS, signatureOf } from '../../../test/fixtures/documents';
import { openLive } from '../../../test/liveClient';
import { openWorld } from '../../../test/localWorld';

const world = await openWorld();
const practice = await world.practice();
const owner = await practice.owner();
const signature = signatureOf();

async function newVisit(details = {}) {
  const visit = await bookVisit(practice, owner, details);
  const [contract, anaesthesia, , history] = visit.documents.map(({ id }) => ({ id }));
  return { visit, contract: contract!, anaesthesia: anaesthesia!, history: history! };
}

test('a signed form keeps its answers, signature and time, and staff hear of it and accept', async () => {
  const { visit, history: params } = await newVisit();
  const desk = await openLive(world.url, practice.manager.token);
  const answers = { ...HISTORY_ANSWERS, weight_kg: '12,5', medication: ' ' };

  const signed = await owner.call(submitDocument, { params, body: { answers, signature } });
  expect(signed).toMatchObject({
    state: 'submitted',
    submittedAt: await world.now(),
    signedBy: 'Anna Berg',
  });
  expect(signed.answers).toEqual({ ...HISTORY_ANSWERS, weight_kg: 12.5 });
  await desk.waitFor({ subject: 'appointment', id: visit.id });
  desk.close();

  const image = await practice.manager.send('GET', signed.signatureUrl!.replace('/api', ''));
  expect(image.headers['content-type']).toContain('image/svg+xml');
  const picture = sharp(image.bytes);
  expect(await picture.metadata()).toMatchObject({ width: 190, height: 43 });
  expect((await picture.stats()).channels[3]!.max).toBe(255);

  await practice.manager.call(acceptDocument, { params, body: {} });
  expect(await owner.call(getDocument, { params })).toMatchObject({
    ...signed,
    state: 'accepted',
    acceptedAt: await world.now(),
    acceptedBy: 'Petra Lang',
    petName: 'Bruno',
    signature: { width: 190, height: 43 },
  });
});

test('a refused submission names its fault and leaves the document pending', async () => {
  const { history: params } = await newVisit();
  const dots = (count: number) => [Array.from({ length: count }, () => ({ x: 1, y: 1 }))];
  const faults = async (body) => {
    const reply = await owner.attempt(submitDocument, { params, body });
    expect(reply.status).toBe(400);
    return reply.body.fields.map(({ path, code }) => `${path} ${code}`);
  };
  const answers = HISTORY_ANSWERS;

  expect(await faults({ signature })).toEqual([
    'answers.appetite answer_required',
    'answers.takes_medication answer_required',
  ]);
  expect(await faults({ signature, answers: { ...answers, colour: 'red' } })).toEqual([
    'answers unrecognized_keys',
  ]);
  expect(await faults({ answers, signature: dots(19) })).toEqual(['signature signature_too_short']);
  expect(await faults({ answers, signature: dots(20_001) })).toEqual([
    'signature signature_too_long',
  ]);
  expect((await owner.call(getDocument, { params })).state).toBe('pending');
  expect((await owner.attempt(getSignatureImage, { params })).status).toBe(404);
});

test('20 points over several strokes are enough, and 20,000 are not too many', async () => {
  const { contract, anaesthesia } = await newVisit();
  const twenty = [...signatureOf(19), [{ x: 5, y: 5 }]];
  const longest = [Array.from({ length: 20_000 }, (_, at) => ({ x: at % 300, y: at % 97 }))];
  await owner.call(submitDocument, { params: contract, body: { signature: twenty } });
  await owner.call(submitDocument, { params: anaesthesia, body: { signature: longest } });
  expect((await owner.attempt(getSignatureImage, { params: anaesthesia })).status).toBe(200);
});

test('a retry succeeds, but a second signature never replaces the first', async () => {
  const { contract: params } = await newVisit();
  const submit = (points: number) =>
    owner.attempt(submitDocument, { params, body: { signature: signatureOf(points) } });

  const race = await Promise.all([submit(30), submit(31)]);
  expect(race.map((reply) => reply.status).sort()).toEqual([200, 409]);
  const [winner, loser] = race[0].status === 200 ? [30, 31] : [31, 30];
  expect((await submit(winner)).status).toBe(200);
  expect((await submit(loser)).body.code).toBe('already_signed');
});

test('paper counts as signed, and cancelling removes only what is pending', async () => {
  const { visit, contract, anaesthesia } = await newVisit();
  await owner.call(submitDocument, { params: contract, body: { signature } });
  expect(
    await practice.manager.call(acceptDocument, { params: anaesthesia, body: {} }),
  ).toMatchObject({
    state: 'accepted',
    submittedAt: null,
    signatureUrl: null,
  });
  const late = await owner.attempt(submitDocument, { params: anaesthesia, body: { signature } });
  expect(late.status).toBe(409);

  await owner.call(cancelAppointment, { params: visit, body: {} });
  const { documents } = await owner.call(getAppointment, { params: visit });
  expect(documents.map(({ id }) => ({ id }))).toEqual([contract, anaesthesia]);
});

test('only its owner signs, only its staff accept, and nobody else finds it', async () => {
  const { visit, contract: params } = await newVisit();
  const submission = { params, body: { signature } };
  expect((await practice.manager.attempt(submitDocument, submission)).status).toBe(403);
  await owner.call(submitDocument, submission);
  expect((await owner.attempt(acceptDocument, { params, body: {} })).status).toBe(403);

  const elsewhere = await world.practice();
  for (const stranger of [await practice.owner(), elsewhere.manager]) {
    const replies = await Promise.all([
      stranger.attempt(getDocument, { params }),
      stranger.attempt(getSignatureImage, { params }),
      stranger.attempt(submitDocument, submission),
      stranger.attempt(listVisitDocuments, { params: visit }),
    ]);
    expect(replies.map((reply) => reply.status)).toEqual([404, 404, 404, 404]);
  }
  expect((await elsewhere.manager.attempt(acceptDocument, { params, body: {} })).status).toBe(404);
  const theirStaff = await elsewhere.staff({ email: owner.email });
  expect((await theirStaff.attempt(acceptDocument, { params, body: {} })).status).toBe(403);
});

test("the history starts from the same pet's latest answers", async () => {
  const lastAnswers = async ({ visit }) => {
    const { items } = await owner.call(listVisitDocuments, { params: visit });
    return items.map((each) => each.lastAnswers);
  };
  const first = await newVisit();
  const { petId } = first.visit;
  const [second, third] = [await newVisit({ petId }), await newVisit({ petId })];
  const older = { ...HISTORY_ANSWERS, medication: 'Meloxicam' };
  const newer = { ...HISTORY_ANSWERS, weight_kg: 14 };

  await owner.call(submitDocument, { params: second.history, body: { answers: older, signature } });
  await world.setNow('2027-01-11T09:00:00.000Z');
  await owner.call(submitDocument, { params: first.history, body: { answers: newer, signature } });

  expect(await lastAnswers(third)).toEqual([null, null, null, newer]);
  expect(await lastAnswers(await newVisit({ petName: 'Minka' }))).toEqual([null, null, null, null]);
});
