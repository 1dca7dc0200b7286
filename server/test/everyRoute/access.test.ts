import { randomUUID } from 'node:crypto';

import { redeemInvitation } from '@vetpractice/contract/auth';
import { getCheckinSecret } from '@vetpractice/contract/checkin';
import { createArticle } from '@vetpractice/contract/knowledge';
import { CLOSE_UNAUTHORIZED } from '@vetpractice/contract/live';
import { describe, expect, test } from 'vitest';

import { FEATURES } from '../../src/features';
import { publishChange } from '../../src/platform/live/publish';
import { openWorld } from '../localWorld';
import { SAMPLES, sendSample, type Sample, type SampleRequest } from '.';
import { assembleCast, type Intruder } from './cast';
import { fieldsOf, valueAt, withValueAt } from './fields';
import { ANY_ID, fingerprint, idsBelongingTo, idsIn } from './storedRows';

const world = await openWorld({ settings: { trustedProxies: ['127.0.0.1'] } });
const { home, nextDoor, away, managerOfBoth, intruders, sockets } = await assembleCast(world);

const nameOf = ({ endpoint }) => `${endpoint.method} ${endpoint.path}`;
const inputOf = ({ params, query, body }: SampleRequest) => ({ params, query, body });
const RANKS = ['user', 'staff', 'manager'];
/** How routes say "not yours" of what is not an id: an upload, an invitation, the day's code. */
const NOT_YOURS = ['not_found', 'file_unavailable', 'invalid_invitation', 'invalid_code'];

/** Every answer that each intruder got. */
const told = new Map(intruders.map((intruder) => [intruder, [] as unknown[]]));

/** How this intruder must be refused. Undefined if they may send it, or it names nobody's things. */
function refusalFor({ rank, here }: Intruder, sample: Sample, request: SampleRequest) {
  const { endpoint, practiceWide } = sample;
  const needed = endpoint.access === 'display' ? 'staff' : endpoint.access;
  if (needed === 'public') return undefined;
  if (rank === 'nobody') return 'unauthorized';
  if (rank === 'display' && endpoint.access !== 'display') return 'forbidden';
  if (rank !== 'display' && RANKS.indexOf(rank) < RANKS.indexOf(needed)) return 'forbidden';

  if (idsIn(inputOf(request)).length === 0 && endpoint !== redeemInvitation) return undefined;
  if (here === 'display') return undefined;
  if (here === 'staff' && needed !== 'manager') return undefined;
  if (here && needed !== 'user') return 'forbidden or absent';
  return here === 'victim' || (here === 'owner' && practiceWide) ? undefined : 'absent';
}

/** The same request about things that don't exist, but for a practice that the intruder knows. */
function aboutNothing(request: SampleRequest, { here }: Intruder) {
  const invent = (id) => (here && id === home.practiceId ? id : randomUUID());
  return { ...request, ...JSON.parse(JSON.stringify(inputOf(request)).replace(ANY_ID, invent)) };
}

async function expectRefused(intruder: Intruder, sample: Sample, rightful: SampleRequest) {
  const refusal = refusalFor(intruder, sample, rightful);
  if (!refusal) return;
  const request = { ...rightful, as: intruder.actor };
  const { status, body } = await sendSample(sample.endpoint, request);
  told.get(intruder).push(body);
  const check = (actual) => expect.soft(actual, intruder.name);
  if (refusal === 'unauthorized') check(status).toBe(401);
  else if (refusal === 'forbidden') check(status).toBe(403);
  else if (refusal === 'forbidden or absent') check(status).toBeOneOf([403, 404]);
  else {
    check(body?.code).toBeOneOf(NOT_YOURS);
    check(body).toEqual((await sendSample(sample.endpoint, aboutNothing(request, intruder))).body);
  }
}

/** Requests about the sender's own things, each with one id of the victim's in place of theirs. */
async function mixedRequests({ endpoint, build }: Sample, victims: SampleRequest) {
  const places = fieldsOf(endpoint)
    .map(({ place }) => place)
    .filter((place) => idsIn(valueAt(victims, place)).length > 0);
  if (places.length < 2) return [];
  const rivals = await build(away);
  const senders = [rivals, { ...rivals, as: away.manager }, { ...rivals, as: managerOfBoth }];
  if (victims.as === home.owner) senders.push(await build(nextDoor));
  // The slots and the day's code are a neighbour's as much as the victim's.
  const isShared = (own, place) =>
    own.as === nextDoor.owner && ['practiceId', 'slotId', 'payload'].includes(place.at(-1));
  return senders.flatMap((own) =>
    places
      .filter((place) => !isShared(own, place))
      .map((place) => ({ place, request: withValueAt(own, place, valueAt(victims, place)) })),
  );
}

test('every route has a sample, and says who may call it', () => {
  const routes = FEATURES.flatMap((feature) => feature.routes);
  expect(SAMPLES.map(nameOf).sort()).toEqual(routes.map(nameOf).sort());
  expect(routes.filter(({ endpoint }) => endpoint.access === 'public').map(nameOf)).toEqual([
    'POST /auth/code',
    'POST /auth/verify',
    'POST /auth/revoke',
    'GET /files/:id/signed',
  ]);
});

test.for(SAMPLES.map((sample) => [nameOf(sample), sample] as const))(
  '%s refuses all others, changes nothing for them, and serves its rightful caller',
  async ([, sample]) => {
    const { endpoint } = sample;
    const rightful = await sample.build(home);
    const mixed = await mixedRequests(sample, rightful);
    const before = endpoint.method !== 'GET' && (await fingerprint(world));

    for (const intruder of intruders) await expectRefused(intruder, sample, rightful);
    for (const { place, request } of mixed) {
      const { status } = await sendSample(endpoint, request);
      expect.soft(status, `with the victim's ${place.join('.')}`).toBeOneOf([400, 403, 404, 409]);
    }
    if (before) expect(await fingerprint(world)).toEqual(before);

    const { status, body } = await sendSample(endpoint, rightful);
    expect(status, JSON.stringify(body)).toBeLessThan(300);
  },
);

describe('once the practice holds one of everything', () => {
  /** Each list bare and with each option, for no named practice and for the victim's. */
  function listRequests() {
    const { practiceId, pet, owner } = home;
    const named = { petId: [pet.id], clientId: [owner.clientId], q: ['Anna', 'Bruno', 'Ticks'] };
    const reads = SAMPLES.map(({ endpoint }) => endpoint).filter(({ method }) => method === 'GET');
    return reads.flatMap((endpoint) => {
      const options = fieldsOf(endpoint).flatMap(({ place: [, key], schemas: [schema] }) =>
        (named[key] ?? schema.enum ?? [schema.const ?? []].flat()).map((value) => ({
          [key]: value,
        })),
      );
      const queries = [{}, ...options].flatMap((query) => [query, { ...query, practiceId }]);
      return endpoint.params ? [] : queries.map((query) => ({ endpoint, query }));
    });
  }

  /** What each kind of intruder must never learn, by what they are to the practice. */
  async function secrets() {
    const { manager, owner, practiceId } = home;
    const params = { id: practiceId };
    const { checkinSecret } = await manager.call(getCheckinSecret, { params });
    const unsent = await world.sql(
      `select id from invoices where practice_id = $1 and state = 'draft'
       union select id from articles where practice_id = $1 and published_at is null`,
      [practiceId],
    );
    const victim = [checkinSecret, ...unsent.map(({ id }) => id)];
    const owners = await idsBelongingTo(world, [owner.id, owner.clientId]);
    const neighbour = [...victim, ...owners, owner.email, 'Anna Berg'];
    const outsider = [...neighbour, ...(await idsBelongingTo(world, [practiceId]))];
    const display = outsider.filter((secret) => ![practiceId, checkinSecret].includes(secret));
    return { staff: [], victim, owner: neighbour, display, outsider };
  }

  function leaks(heard: unknown, secret: string[]) {
    const text = JSON.stringify(heard);
    return [...new Set(secret)].filter((each) => text.includes(each));
  }

  test('no list and no refusal tells anybody what is not theirs', async () => {
    const draft = { title: 'Ticks', category: 'Drafts', body: 'Not ready' };
    await home.manager.call(createArticle, { body: draft });
    const requests = listRequests();
    const secret = await secrets();
    for (const intruder of intruders.filter(({ rank }) => rank !== 'nobody')) {
      const answers = told.get(intruder);
      for (const { endpoint, query } of requests) {
        answers.push((await intruder.actor.attempt(endpoint, { query })).body);
      }
      expect.soft(leaks(answers, secret[intruder.here ?? 'outsider']), intruder.name).toEqual([]);
    }
    // The search does find these things where they may be.
    const staff = intruders.find(({ here }) => here === 'staff');
    expect(leaks(told.get(staff), secret.owner).length).toBeGreaterThan(100);
  });

  test('the live channel has told each listener only of their own things', async () => {
    const secret = await secrets();
    const last = randomUUID();
    const everyone = await world.sql('select id from sessions');
    await publishChange(
      world.context,
      everyone.map(({ id }) => `session:${id}`),
      'account',
      last,
    );

    for (const [{ name, rank, here }, live] of sockets) {
      if (rank === 'nobody') {
        expect([await live.closed, live.events]).toEqual([CLOSE_UNAUTHORIZED, []]);
        continue;
      }
      await live.waitFor({ id: last });
      expect.soft(leaks(live.events, secret[here ?? 'outsider']), name).toEqual([]);
      if (here === 'victim') await live.waitFor({ type: 'called' });
      live.close();
    }
  });
});
