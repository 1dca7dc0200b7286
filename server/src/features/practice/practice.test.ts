import {
  createInvitation,
  getMe,
  listInvitations,
  redeemInvitation,
} from '@vetpractice/contract/auth';
import { createDisplay, getDisplayedPractice } from '@vetpractice/contract/checkin';
import { listPets } from '@vetpractice/contract/pets';
import {
  getPractice,
  listTeam,
  removeTeamMember,
  renewCheckinSecret,
  updatePractice,
  updateTeamMember,
} from '@vetpractice/contract/practice';
import { expect, test } from 'vitest';

import { httpClient } from '../../../test/httpClient';
import { openLive } from '../../../test/liveClient';
import { openWorld } from '../../../test/localWorld';

const world = await openWorld();

async function secretOf(id: string) {
  const [row] = await world.sql('select checkin_secret from practices where id = $1', [id]);
  return row.checkin_secret;
}

test('a manager changes the settings, which owners hear of and read without the secret', async () => {
  const practice = await world.practice();
  const params = { id: practice.id };
  const owner = await practice.owner();
  const live = await openLive(world.url, owner.token);
  const body = { autoAccept: false, cancelHours: 48, taxNumber: '12/345/678', rooms: ['Blue'] };

  await practice.manager.call(updatePractice, {
    params,
    body: { ...body, timezone: 'america/new york', phone: '' },
  });
  await live.waitFor({ subject: 'practice' });
  live.close();
  const read = await owner.call(getPractice, { params });
  expect(read).toMatchObject({ ...body, timezone: 'America/New_York', phone: null });
  expect(JSON.stringify(read)).not.toContain(await secretOf(practice.id));
});

test.each([
  [{ timezone: 'Mars/Olympus' }, 'timezone'],
  [{ bookingDays: 366 }, 'bookingDays'],
  [{ cancelHours: -1 }, 'cancelHours'],
  [{ reasons: [] }, 'reasons'],
  [{ reasons: ['Dental', 'dental '] }, 'reasons'],
])('%j is refused beside its field, and nothing changes', async (bad, path) => {
  const { id, manager } = await world.practice();
  const answer = await manager.attempt(updatePractice, {
    params: { id },
    body: { name: 'Renamed', ...bad },
  });
  expect(answer).toMatchObject({ status: 400, body: { fields: [{ path }] } });
  expect((await manager.call(getPractice, { params: { id } })).name).not.toBe('Renamed');
});

test("a manager's routes answer 403 to others of the practice, and 404 to strangers", async () => {
  const practice = await world.practice();
  const [desk, owner] = [await practice.staff(), await practice.owner()];
  const stranger = (await world.practice()).manager;
  // A role belongs to one link: managing another practice counts for nothing here.
  const ownerHere = await practice.owner({ email: (await world.practice()).manager.email });
  const request = { params: { id: practice.id, userId: desk.id }, body: {} };

  for (const endpoint of [
    updatePractice,
    renewCheckinSecret,
    listTeam,
    updateTeamMember,
    removeTeamMember,
  ]) {
    const input = endpoint.method === 'PATCH' ? request : { params: request.params };
    const answers = await Promise.all(
      [desk, owner, ownerHere, stranger].map((person) => person.attempt(endpoint, input)),
    );
    expect(
      answers.map(({ status }) => status),
      endpoint.summary,
    ).toEqual([403, 403, 403, 404]);
  }
  expect((await stranger.attempt(getPractice, { params: request.params })).status).toBe(404);
});

test('removing staff takes effect at once, and changes the check-in secret as asking does', async () => {
  const practice = await world.practice();
  const { id, manager } = practice;
  const desk = await practice.staff();
  const spare = await manager.call(createInvitation, { body: { email: desk.email, role: 'vet' } });
  const live = await openLive(world.url, desk.token);
  const secrets = [await secretOf(id)];

  await manager.call(removeTeamMember, { params: { id, userId: desk.id } });
  await live.waitFor({ subject: 'account' });
  live.close();
  expect((await desk.attempt(createInvitation, { body: { email: desk.email } })).status).toBe(403);
  const back = await desk.attempt(redeemInvitation, { body: { invitationCode: spare.code } });
  expect(back.status).toBe(422);
  expect((await manager.call(listTeam, { params: { id } })).items).toMatchObject([
    { id: manager.id },
  ]);

  secrets.push(await secretOf(id));
  await manager.call(renewCheckinSecret, { params: { id } });
  secrets.push(await secretOf(id));
  expect(new Set(secrets).size).toBe(3);
});

test('removed staff who keep pets at the practice stay owners there', async () => {
  const practice = await world.practice();
  const { email, id: userId } = await practice.staff({}, 'vet');
  const both = await practice.owner({ email });
  expect(both.user.links).toMatchObject([{ role: 'vet', clientId: expect.any(String) }]);

  await practice.manager.call(removeTeamMember, { params: { id: practice.id, userId } });
  expect((await both.call(getMe)).links).toMatchObject([
    { role: 'owner', clientId: both.clientId },
  ]);
  expect((await both.attempt(listPets)).status).toBe(200);
});

test('the last manager can be neither removed nor demoted, even by two at once', async () => {
  const practice = await world.practice();
  const { id, manager } = practice;
  const second = await practice.staff();
  const member = (userId: string) => ({ params: { id, userId } });

  for (const answer of [
    await manager.attempt(removeTeamMember, member(manager.id)),
    await manager.attempt(updateTeamMember, { ...member(manager.id), body: { manager: false } }),
  ]) {
    expect(answer).toMatchObject({ status: 409, body: { code: 'last_manager' } });
  }

  await manager.call(updateTeamMember, { ...member(second.id), body: { manager: true } });
  const answers = await Promise.all([
    manager.attempt(removeTeamMember, member(second.id)),
    second.attempt(removeTeamMember, member(manager.id)),
  ]);
  expect(answers.filter(({ status }) => status === 204)).toHaveLength(1);
  expect(
    await world.sql('select 1 from practice_links where practice_id = $1 and manager', [id]),
  ).toHaveLength(1);
});

test("removal revives no lapsed token, and ends an invitation to a client's file", async () => {
  const practice = await world.practice();
  const staff = await practice.staff();
  const { body: client } = await staff.send('POST', '/clients', { name: 'Eva Winter' });
  const { code } = await staff.call(createInvitation, {
    body: { email: staff.email, clientId: client.id },
  });
  await world.sql(
    `update sessions set last_used_at = last_used_at - interval '20 days' where user_id = $1`,
    [staff.id],
  );
  await practice.manager.call(removeTeamMember, { params: { id: practice.id, userId: staff.id } });

  expect((await staff.attempt(getMe)).status).toBe(401);
  const again = await world.signIn(staff.email);
  expect((await again.attempt(redeemInvitation, { body: { invitationCode: code } })).status).toBe(
    422,
  );
});

test('a member leaves behind no display and no invitation that would let them back in', async () => {
  const practice = await world.practice();
  const { manager } = practice;
  const leaver = await practice.staff();
  const params = { id: practice.id, userId: leaver.id };
  const openInvitations = async (whom) =>
    (await manager.call(listInvitations, { query: { for: whom } })).items.map(({ email }) => email);
  await manager.call(updateTeamMember, { params, body: { manager: true } });

  const { body: client } = await leaver.send('POST', '/clients', { name: 'Eva Winter' });
  await leaver.call(createInvitation, { body: { email: 'team@example.com', role: 'vet' } });
  await leaver.call(createInvitation, { body: { email: 'file@example.com', clientId: client.id } });
  await leaver.call(createInvitation, { body: { email: 'new@example.com' } });
  await manager.call(createInvitation, { body: { email: 'vet@example.com', role: 'vet' } });
  const theirs = await leaver.call(createDisplay, { body: { name: 'At home' } });
  const ours = await manager.call(createDisplay, { body: { name: 'Hall' } });

  await manager.call(updateTeamMember, { params, body: { manager: false } });
  expect(await openInvitations('team')).toEqual(['vet@example.com']);
  expect(await openInvitations('owners')).toHaveLength(2);

  await manager.call(removeTeamMember, { params });
  expect(await openInvitations('owners')).toEqual(['new@example.com']);
  const statusOf = async ({ token }) =>
    (await httpClient(world.url, token).attempt(getDisplayedPractice)).status;
  expect([await statusOf(theirs), await statusOf(ours)]).toEqual([401, 200]);
});
