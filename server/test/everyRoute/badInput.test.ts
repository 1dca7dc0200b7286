import { errorSchema } from '@vetpractice/contract/api';
import { getMe } from '@vetpractice/contract/auth';
import { getHome } from '@vetpractice/contract/home';
import { CLOSE_UNAUTHORIZED, LIVE_PATH } from '@vetpractice/contract/live';
import { updatePractice } from '@vetpractice/contract/practice';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import WebSocket from 'ws';

import { pathOf } from '../httpClient';
import { openWorld } from '../localWorld';
import { SAMPLES, sendSample, type SampleRequest } from '.';
import { fieldsOf, withValueAt, type Place } from './fields';
import { sceneIn } from './worldScene';
import { edgeValues, encodedFor, WRONG_BODIES, wrongValues } from './wrongValues';

const SEED = Number(process.env.FUZZ_SEED ?? 2027);
const RANDOM_VALUES_A_FIELD = Number(process.env.FUZZ_VALUES ?? 1);
const GAP = 'GAP-FOR-A-VALUE';

const world = await openWorld({ settings: { trustedProxies: ['127.0.0.1'] } });
const shared = await sceneIn(world, await world.practice());

/** Puts `text` into the request as it is, so that it need not be anything JavaScript can write. */
async function sendWith(endpoint, request: SampleRequest, place: Place, text: string) {
  const gapped = withValueAt(request, place, GAP);
  const path = pathOf(endpoint, gapped).replace(GAP, () => text);
  const body = JSON.stringify(gapped.body)?.replace(`"${GAP}"`, () => text);
  const answer = await request.as.send(endpoint.method, path, body, request.headers);
  // A run of wrong codes must not end in 429s, behind which nothing would be tried.
  if (answer.body?.code === 'invalid_code') await world.sql('delete from rate_counters');
  return answer;
}

function expectExplained({ status, body }, what: string) {
  const explained = Boolean(errorSchema.safeParse(body).data?.message);
  const refused = status >= 400 && status < 500 && status !== 429;
  expect.soft(refused && explained, `${what}: ${status} ${body?.message}`).toBe(true);
}

function randomValues(field, seed: number) {
  const arbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.double(), fc.jsonValue());
  const values = fc.sample(arbitrary, { seed, numRuns: RANDOM_VALUES_A_FIELD });
  const sendable = (value) => (field.place[0] === 'body' ? value : JSON.stringify(value));
  return encodedFor(field, values.map(sendable));
}

const takingInput = SAMPLES.filter(
  ({ endpoint }) => endpoint.params ?? endpoint.query ?? endpoint.body,
);

test.for(
  takingInput.map((sample, index) => [sample.endpoint.method, sample.endpoint.path, sample, index]),
)('%s %s explains wrong input, and bears odd input', async ([, , { endpoint, build }, index]) => {
  // Odd settings would spoil the other routes' samples.
  const scene = endpoint === updatePractice ? await sceneIn(world, await world.practice()) : shared;
  let request = await build(scene);
  const fields = fieldsOf(endpoint, request);

  for (const [name, text] of Object.entries(endpoint.body ? WRONG_BODIES : {})) {
    expectExplained(await sendWith(endpoint, request, ['body'], text), `body as ${name}`);
  }
  for (const field of fields) {
    for (const [name, text] of Object.entries(wrongValues(field))) {
      const answer = await sendWith(endpoint, request, field.place, text);
      expectExplained(answer, `${field.place.join('.')} = ${name}`);
    }
  }
  // None of that has used the sample up, or did anything but the wrong value refuse it.
  expect((await sendSample(endpoint, request)).status).toBeLessThan(300);

  let used = endpoint.method !== 'GET';
  for (const [position, field] of fields.entries()) {
    if (field.place[0] === 'params') continue;
    const odd = { ...edgeValues(field), ...randomValues(field, SEED + index * 100 + position) };
    for (const [name, text] of Object.entries(odd)) {
      let answer = await sendWith(endpoint, request, field.place, text);
      if (used && answer.status >= 400 && answer.body.code !== 'invalid_input') {
        [request, used] = [await build(scene), false];
        answer = await sendWith(endpoint, request, field.place, text);
      }
      if (answer.status >= 300) expectExplained(answer, `${field.place.join('.')} = ${name}`);
      else used = endpoint.method !== 'GET';
    }
  }
});

test('what was accepted of it can be read again, and its mail is sent', async () => {
  for (const { endpoint, build } of SAMPLES) {
    if (endpoint.method !== 'GET' || endpoint.params) continue;
    const { status } = await sendSample(endpoint, await build(shared));
    expect.soft(status, endpoint.path).toBe(200);
  }
  await world.runJobs();
  expect(await world.sql('select kind from outbox where attempts > 0')).toEqual([]);
});

test('wrong headers are refused or ignored', async () => {
  const { owner } = shared;
  for (const authorization of ['Bearer', 'Basic YTpi', `Bearer ${'ÿ'.repeat(4000)}`, owner.token]) {
    expect((await owner.attempt(getMe, {}, { authorization })).status).toBe(401);
  }
  for (const type of ['text/plain', 'application/xml', 'multipart/form-data', ';;']) {
    expectExplained(await owner.send('PATCH', '/me', '{}', { 'content-type': type }), type);
  }
  const odd = { 'accept-encoding': 'ÿ;q=x', 'x-forwarded-for': ',,ÿ', range: 'bytes=-' };
  expect((await owner.attempt(getHome, {}, odd)).status).toBe(200);
});

test('the live channel closes on any first frame but a token', async () => {
  const TOO_BIG = 1009;
  for (const [frame, code] of [
    ['', CLOSE_UNAUTHORIZED],
    ['null', CLOSE_UNAUTHORIZED],
    ['{"token":{"length":1}}', CLOSE_UNAUTHORIZED],
    ['{"token":"\\u0000\\ud800"}', CLOSE_UNAUTHORIZED],
    [Buffer.from([0xff, 0]), CLOSE_UNAUTHORIZED],
    ['['.repeat(2000), TOO_BIG],
  ]) {
    const socket = new WebSocket(`${world.url.replace('http', 'ws')}/api${LIVE_PATH}`);
    socket.on('open', () => socket.send(frame));
    expect(await new Promise((resolve) => socket.on('close', resolve))).toBe(code);
  }
});
