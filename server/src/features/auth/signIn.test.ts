import {
  createInvitation,
  getMe,
  requestCode,
  signOut,
  verifyCode,
} from '@vetpractice/contract/auth';
import { CLOSE_UNAUTHORIZED } from '@vetpractice/contract/live';
import { addMs, DAY_MS, MINUTE_MS } from '@vetpractice/contract/time';
import { expect, test } from 'vitest';

import { httpClient } from '../../../test/httpClient';
import { openLive } from '../../../test/liveClient';
import { openWorld } from '../../../test/localWorld';
import { newEmail } from '../../../test/world';

const world = await openWorld();

const wait = async (ms: number) => world.setNow(addMs(await world.now(), ms));
const ask = (email: string) => world.anonymous.attempt(requestCode, { body: { email } });
const verify = (email: string, code: string, more = {}) =>
  world.anonymous.attempt(verifyCode, { body: { email, code, ...more } });
const another = (code: string) => (code === '000000' ? '000001' : '000000');

async function mailedCode(email: string) {
  await ask(email);
  return world.latestCode(email);
}

async function knownAddress() {
  const { email } = await (await world.practice()).owner();
  await wait(15 * MINUTE_MS);
  return email;
}

test('an address is read without case or outer spaces, and its code works once', async () => {
  const email = await knownAddress();
  await ask(` ${email.toUpperCase()} `);
  const code = await world.latestCode(email);
  expect(code).toMatch(/^\d{6}$/);

  const answers = await Promise.all([verify(email, code), verify(email.toUpperCase(), code)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  const { token, user } = answers.find(({ status }) => status === 200)!.body;
  expect(user.email).toBe(email);
  expect((await httpClient(world.url, token).call(getMe)).id).toBe(user.id);
  expect(JSON.stringify(await world.sql('select * from sessions'))).not.toContain(token);
});

test('a code lasts 10 minutes', async () => {
  const email = await knownAddress();
  const inTime = await mailedCode(email);
  await wait(10 * MINUTE_MS - 1);
  expect((await verify(email, inTime)).status).toBe(200);

  const late = await mailedCode(email);
  await wait(10 * MINUTE_MS);
  expect((await verify(email, late)).body.code).toBe('wrong_code');
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code answers %i', async (tries, status) => {
  const email = await knownAddress();
  const code = await mailedCode(email);
  await Promise.all(Array.from({ length: tries }, () => verify(email, another(code))));
  expect((await verify(email, code)).status).toBe(status);
});

test('an address gets 5 codes in 15 minutes, and no answer tells whether it is known', async () => {
  const answersFor = async (email: string) => {
    const answers = [];
    for (let count = 0; count < 6; count++) answers.push(await ask(email));
    answers.push(await verify(email, another(await world.latestCode(email))));
    return answers.map(({ status, body }) => ({ status, body }));
  };
  const email = await knownAddress();
  const known = await answersFor(email);
  expect(known.map(({ status }) => status)).toEqual([204, 204, 204, 204, 204, 429, 400]);
  expect(await answersFor(newEmail())).toEqual(known);

  await wait(15 * MINUTE_MS);
  expect((await ask(email)).status).toBe(204);
});

test('a waiting room on one IP address gets 120 sign-in requests a minute', async () => {
  await wait(MINUTE_MS);
  for (let count = 0; count < 120; count++) {
    expect((await verify(newEmail(), '123456')).status).toBe(400);
  }
});

test('after 20 wrong tries in a day the address gets a link that guessing cannot end', async () => {
  const email = await knownAddress();
  for (let round = 0; round < 4; round++) {
    const code = await mailedCode(email);
    for (let guess = 0; guess < 5; guess++) await verify(email, another(code));
  }
  await wait(1000);
  await ask(email);
  const { subject, text } = (await world.mails(email)).at(-1)!;
  expect(subject).toBe('Your sign-in link');
  const link = new URL(/http\S+/.exec(text)![0]);
  expect(link.pathname).toBe('/sign-in');

  for (let guess = 0; guess < 6; guess++) await verify(email, '123456');
  const { email: address, code } = Object.fromEntries(link.searchParams);
  expect((await verify(address, code)).status).toBe(200);

  await wait(DAY_MS);
  expect(await mailedCode(email)).toMatch(/^\d{6}$/);
});

test('a new user needs an invitation, and a 422 leaves the code usable', async () => {
  const practice = await world.practice();
  const email = newEmail();
  const invitation = await practice.manager.call(createInvitation, { body: { email } });
  const code = await mailedCode(email);

  for (const more of [{}, { invitationCode: 'TYPO' }]) {
    expect(await verify(email, code, more)).toMatchObject({
      status: 422,
      body: { message: 'Invitation not valid, ask your practice' },
    });
  }
  const typed = ` ${invitation.code.slice(0, 4)} - ${invitation.code.slice(4)}`.toLowerCase();
  const details = { name: 'Zoë Łatka', phone: '0171 555 01' };
  const { body } = await verify(email, code, { invitationCode: typed, ...details });
  expect(body.user).toMatchObject({ ...details, role: 'owner', practiceIds: [practice.id] });
});

test('signing out ends that token and its live channel, and no other', async () => {
  const phone = await (await world.practice()).owner();
  const tablet = await world.signIn(phone.email);
  const live = await openLive(world.url, phone.token);

  await phone.call(signOut);
  expect(await live.closed).toBe(CLOSE_UNAUTHORIZED);
  expect((await phone.attempt(getMe)).status).toBe(401);
  expect((await tablet.attempt(getMe)).status).toBe(200);
});

test.each([
  ['owner', 180],
  ['staff', 14],
] as const)('the token of %s ends after %i days unused', async (role, days) => {
  const person = await (await world.practice())[role]();
  for (const [idleMs, status] of [
    [days * DAY_MS, 200],
    [days * DAY_MS, 200],
    [days * DAY_MS + 1, 401],
  ]) {
    await wait(idleMs);
    expect((await person.attempt(getMe)).status).toBe(status);
  }
});
