import { createPet } from '@vetpractice/contract/pets';
import {
  createMedication,
  createRecord,
  listMedications,
  listRecords,
  updateMedication,
  withdrawMedication,
  withdrawRecord,
} from '@vetpractice/contract/records';
import { expect, test } from 'vitest';

import { openWorld } from '../../../test/localWorld';

const world = await openWorld();
const practice = await world.practice();
const { manager } = practice;
const owner = await practice.owner();
const pet = await owner.call(createPet, { body: { name: 'Luna', species: 'horse' } });
const params = { id: pet.id };

test('records page newest first, filter by type and leave out the withdrawn', async () => {
  const add = (type, date: string) =>
    manager.attempt(createRecord, { params, body: { type, title: date, date } });
  await add('blood', '2026-05-01');
  await add('xray', '2027-01-11');
  await add('xray', '2025-01-01');
  const misfiled = (await add('other', '2026-12-01')).body;
  await manager.call(withdrawRecord, { params: { id: misfiled.id }, body: {} });
  expect((await add('xray', '2027-01-12')).body.code).toBe('record_in_future');

  const dates = async (query) =>
    (await owner.call(listRecords, { params, query })).items.map(({ date }) => date);
  const { next } = await owner.call(listRecords, { params, query: { limit: 2 } });
  expect(await dates({ limit: 2 })).toEqual(['2027-01-11', '2026-05-01']);
  expect(await dates({ cursor: next })).toEqual(['2025-01-01']);
  expect(await dates({ type: 'blood' })).toEqual(['2026-05-01']);
});

test('staff add, end and withdraw medications, and another practice sees none', async () => {
  const body = { name: 'Meloxicam', dose: '15 mg', frequency: 'daily', startDate: '2027-01-04' };
  const first = await manager.call(createMedication, { params, body });
  const second = await manager.call(createMedication, { params, body });
  const end = (endDate: string) =>
    manager.attempt(updateMedication, { params: { id: first.id }, body: { ...body, endDate } });
  expect((await end('2027-01-03')).status).toBe(400);
  await end('2027-01-08');

  const list = (query = {}) => owner.call(listMedications, { params, query });
  const { items, next } = await list({ limit: 1 });
  expect(items).toEqual([second]);
  expect((await list({ cursor: next })).items).toEqual([{ ...first, endDate: '2027-01-08' }]);
  await manager.call(withdrawMedication, { params: { id: first.id }, body: {} });
  expect((await list()).items).toEqual([second]);

  const rival = (await world.practice()).manager;
  expect((await rival.attempt(listMedications, { params, query: {} })).status).toBe(404);
  expect((await rival.attempt(createMedication, { params, body })).status).toBe(404);
  expect((await owner.attempt(createMedication, { params, body })).status).toBe(403);
});
