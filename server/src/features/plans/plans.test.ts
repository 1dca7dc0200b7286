import { getHome } from '@vetpractice/contract/home';
import { createPet } from '@vetpractice/contract/pets';
import {
  createPlanItem,
  finishPlanItem,
  listOpenPlanItems,
  listPlanItems,
  reopenPlanItem,
  skipPlanItem,
  updatePlanItem,
} from '@vetpractice/contract/plans';
import { expect, test } from 'vitest';

import { openWorld } from '../../../test/localWorld';

const world = await openWorld();
await world.setNow('2027-03-24T22:30:00.000Z');
const practice = await world.practice();
const { manager } = practice;
const on = ({ id }: { id: string }) => ({ params: { id }, body: {} });

async function patient() {
  const owner = await practice.owner();
  const { id } = await owner.call(createPet, { body: { name: 'Bruno', species: 'dog' } });
  const plan = (title: string, dueAt: string, more = {}) =>
    manager.call(createPlanItem, {
      params: { id },
      body: { kind: 'home_task', title, dueAt, ...more },
    });
  const list = (query = {}) => owner.call(listPlanItems, { params: { id }, query });
  return { owner, id, plan, list };
}

test('done five times at once, a weekly task gets one successor, 7 calendar days on', async () => {
  const { owner, plan, list } = await patient();
  const task = await plan('Ear drops', '2027-03-20T08:00:00Z', { repeatDays: 7 });
  await Promise.all(Array.from({ length: 5 }, () => owner.call(finishPlanItem, on(task))));
  // 23:30 in Berlin both times, though the clocks change on 28 March.
  expect((await list()).items).toMatchObject([
    { state: 'open', dueAt: '2027-03-31T21:30:00.000Z', dueOn: '2027-03-31', repeatDays: 7 },
    { id: task.id, state: 'done', doneAt: '2027-03-24T22:30:00.000Z' },
  ]);
});

test('a tick is taken back with its repeat, unless that has changed or the day is over', async () => {
  const { owner, plan, list } = await patient();
  const task = await plan('Ear drops', '2027-03-20T08:00:00Z', { repeatDays: 7 });
  const refusal = async (item) => (await owner.attempt(reopenPlanItem, on(item))).body.code;
  await owner.call(finishPlanItem, on(task));
  expect((await (await practice.owner()).attempt(reopenPlanItem, on(task))).status).toBe(404);
  await Promise.all([1, 2, 3].map(() => owner.call(reopenPlanItem, on(task))));
  expect((await list()).items).toEqual([task]);

  await owner.call(finishPlanItem, on(task));
  const [repeat] = (await list()).items;
  await manager.call(updatePlanItem, { ...on(repeat), body: { title: 'Ear drops, left only' } });
  expect(await refusal(task)).toBe('plan_repeat_changed');
  expect((await list()).items).toMatchObject([{ id: repeat.id }, { state: 'done' }]);

  const treatment = await plan('Stitches out', '2027-03-24T08:00:00Z', { kind: 'treatment' });
  await manager.call(finishPlanItem, on(treatment));
  expect(await refusal(treatment)).toBe('forbidden');

  await owner.call(finishPlanItem, on(repeat));
  await world.setNow('2027-03-24T23:00:00.000Z');
  expect(await refusal(repeat)).toBe('undo_too_late');
  await world.setNow('2027-03-24T22:30:00.000Z');
});

test('only staff close treatments, edit and skip; a skipped item is final', async () => {
  const { owner, plan, list } = await patient();
  const item = await plan('Stitches out', '2027-03-26T08:00:00Z', {
    kind: 'treatment',
    repeatDays: 3,
  });
  const later = await plan('Weigh', '2027-05-01T08:00:00Z');
  const rename = { ...on(item), body: { title: 'Check the wound' } };
  expect((await owner.attempt(finishPlanItem, on(item))).status).toBe(403);
  expect((await owner.attempt(skipPlanItem, on(later))).status).toBe(403);
  expect((await (await practice.owner()).attempt(finishPlanItem, on(later))).status).toBe(404);
  expect(await manager.call(updatePlanItem, rename)).toMatchObject(rename.body);

  await manager.call(skipPlanItem, on(item));
  expect((await manager.attempt(finishPlanItem, on(item))).status).toBe(409);
  expect((await manager.attempt(updatePlanItem, rename)).status).toBe(409);
  const { items, next } = await list({ limit: 1 });
  expect(items).toEqual([later]);
  expect((await list({ cursor: next })).items).toMatchObject([{ state: 'skipped', doneAt: null }]);
});

test("Home has what is due within 7 of the practice's days, and nothing for a dead pet", async () => {
  const { owner, id, plan } = await patient();
  await plan('Eighth day', '2027-03-31T22:00:00Z');
  await plan('Seventh day', '2027-03-31T21:59:00Z');
  await plan('Overdue', '2027-01-01T08:00:00Z');
  const { tasks } = await owner.call(getHome);
  expect(tasks.map(({ title }) => title)).toEqual(['Overdue', 'Seventh day']);

  expect((await owner.call(listOpenPlanItems)).items).toHaveLength(3);
  await world.sql(`update pets set deceased_on = '2027-03-24' where id = $1`, [id]);
  expect((await owner.call(listOpenPlanItems)).items).toEqual([]);
});
