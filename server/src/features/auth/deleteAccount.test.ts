import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  createInvitation,
  deleteAccount,
  getMe,
  requestCode,
  updateMe,
} from '@vetpractice/contract/auth';
import { getAppointment } from '@vetpractice/contract/booking';
import { CLOSE_UNAUTHORIZED } from '@vetpractice/contract/live';
import { createClient, listPets } from '@vetpractice/contract/pets';
import { updateTeamMember } from '@vetpractice/contract/practice';
import { listRecords } from '@vetpractice/contract/records';
import { addMs, DAY_MS } from '@vetpractice/contract/time';
import { simpleParser } from 'mailparser';
import { beforeEach, expect, test } from 'vitest';

import { buildHistory } from '../../../test/fixtures/history';
import { openLive } from '../../../test/liveClient';
import { openWorld } from '../../../test/localWorld';
import { mailDir } from '../../platform/settings';

const world = await openWorld();
const start = await world.now();
beforeEach(() => world.setNow(start));

async function daysLater(days: number, ms = 0) {
  await world.runJobs();
  await world.setNow(addMs(start, days * DAY_MS + ms));
  await world.runJobs();
}

/** Every table, and "mail" for the mail folder, that holds `text`. */
async function placesHolding(text: string) {
  const places = [];
  const tables = await world.sql(`select tablename from pg_tables where schemaname = 'public'`);
  for (const { tablename } of tables) {
    const query = `select 1 from "${tablename}" as held where held::text ilike $1`;
    if ((await world.sql(query, [`%${text}%`])).length > 0) places.push(tablename);
  }
  const folder = mailDir(world.settings);
  for (const file of readdirSync(folder)) {
    const mail = await simpleParser(readFileSync(path.join(folder, file)));
    if (`${mail.to.text} ${mail.subject} ${mail.text}`.includes(text)) places.push('mail');
  }
  return [...new Set(places)].sort();
}

test('deleting signs out everywhere and cancels visits; signing in within 30 days undoes it', async () => {
  const practice = await world.practice();
  const phone = await practice.owner();
  const tablet = await world.signIn(phone.email);
  const { appointment } = await buildHistory(practice, phone, { petName: 'Bruno' });
  const live = await openLive(world.url, tablet.token);

  await phone.call(deleteAccount);
  expect(await live.closed).toBe(CLOSE_UNAUTHORIZED);
  expect((await tablet.attempt(getMe)).status).toBe(401);
  const visit = await practice.manager.call(getAppointment, { params: { id: appointment.id } });
  expect(visit.state).toBe('cancelled');

  await daysLater(30, -1);
  const back = await world.signIn(phone.email);
  await daysLater(31);
  expect((await back.call(listPets)).items).toMatchObject([{ name: 'Bruno' }]);
});

test('a second deletion has its own 30 days', async () => {
  const owner = await (await world.practice()).owner();
  await owner.call(deleteAccount);
  await daysLater(20);
  await (await world.signIn(owner.email)).call(deleteAccount);
  await daysLater(49);
  expect(await placesHolding(owner.email)).toContain('users');
  await daysLater(50);
  expect(await placesHolding(owner.email)).toEqual([]);
});

test("30 days after a deletion the person's details are only in what the practice must keep", async () => {
  const [practice, second, third] = [
    await world.practice(),
    await world.practice(),
    await world.practice(),
  ];
  const person = {
    name: 'Ottilie Quastenfloss',
    phone: '0171 90817263',
    address: 'Zirbelgasse 77',
  };
  const owner = await practice.owner({ email: 'ottilie.q@example.com' });
  const { email } = owner;
  await owner.call(updateMe, { body: person });
  const { id: clientId } = await second.manager.call(createClient, { body: { ...person, email } });
  await second.owner({ email, clientId });
  await third.manager.call(createInvitation, { body: { email } });
  const note = `Please ring ${person.phone}`;
  const { appointment, verifyUrl } = await buildHistory(practice, owner, { petName: 'Rex', note });

  await owner.call(deleteAccount);
  await daysLater(30, -1);
  await world.anonymous.call(requestCode, { body: { email } });
  await world.runJobs();
  expect(await placesHolding(email)).toEqual(expect.arrayContaining(['mail', 'users']));
  expect((await fetch(verifyUrl)).status).toBe(200);

  await daysLater(30);
  expect(await placesHolding(email)).toEqual([]);
  expect(await placesHolding('90817263')).toEqual([]);
  expect(await placesHolding('Zirbelgasse')).toEqual(['invoices']);
  expect(await placesHolding('Quastenfloss')).toEqual(['documents', 'invoices']);
  expect((await fetch(verifyUrl)).status).toBe(404);
  await expect(world.signIn(email)).rejects.toThrow('422');

  const manager = await world.signIn(practice.manager.email);
  const records = await manager.call(listRecords, { params: { id: appointment.petId } });
  expect(records.items).toMatchObject([{ title: 'Of Rex' }]);
});

test('the last manager cannot delete their account, and a deleted manager does not count', async () => {
  const practice = await world.practice();
  const { id, manager } = practice;
  expect((await manager.attempt(deleteAccount)).body.code).toBe('last_manager');

  const second = await practice.staff();
  await manager.call(updateTeamMember, {
    params: { id, userId: second.id },
    body: { manager: true },
  });
  await manager.call(deleteAccount);
  expect((await second.attempt(deleteAccount)).body.code).toBe('last_manager');

  await daysLater(30);
  expect(await placesHolding(manager.email)).toEqual([]);
});
