import {
  createInvitation,
  detachAccount,
  getClientAccount,
  getMe,
  listInvitations,
  redeemInvitation,
  revokeInvitation,
  updateMe,
} from '@vetpractice/contract/auth';
import { createClient, createPet, getClient, getPet, listPets } from '@vetpractice/contract/pets';
import { addMs, DAY_MS } from '@vetpractice/contract/time';
import { getCertificate } from '@vetpractice/contract/vaccinations';
import { expect, test } from 'vitest';

import { openWorld } from '../../../test/localWorld';
import { newEmail, type Person } from '../../../test/world';

const world = await openWorld();

const redeem = (person: Person, invitationCode: string) =>
  person.attempt(redeemInvitation, { body: { invitationCode } });
const ownerElsewhere = async () => (await world.practice()).owner();

test('an invitation is mailed, and works once and only for its address', async () => {
  const { manager, id } = await world.practice();
  const [invited, stranger] = [await ownerElsewhere(), await ownerElsewhere()];
  const { code, link } = await manager.call(createInvitation, {
    body: { email: invited.email.toUpperCase() },
  });
  expect(code).toMatch(/^[^01ILO]{8}$/);
  expect(link).toBe(`${world.settings.publicUrl}/invite/${code}`);
  expect((await world.mails(invited.email)).some(({ text }) => text.includes(link))).toBe(true);

  expect((await redeem(stranger, code)).status).toBe(422);
  const answers = await Promise.all([redeem(invited, code), redeem(invited, code)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 422]);
  expect((await invited.call(getMe)).practiceIds).toContain(id);
});

test('an invitation lasts 14 days unless staff say otherwise', async () => {
  const { manager } = await world.practice();
  const person = await ownerElsewhere();
  const { email } = person;
  const now = await world.now();
  const usual = await manager.call(createInvitation, { body: { email } });
  const expiresAt = addMs(now, 20 * DAY_MS);
  const longer = await manager.call(createInvitation, { body: { email, expiresAt } });

  await world.setNow(addMs(now, 14 * DAY_MS));
  expect((await manager.call(listInvitations)).items).toEqual([longer]);
  expect((await redeem(person, usual.code)).status).toBe(422);
  expect((await redeem(person, longer.code)).status).toBe(201);
});

test("staff list and revoke their own practice's invitations; the team's are a manager's", async () => {
  const practice = await world.practice();
  const [desk, owner, other] = [
    await practice.staff(),
    await practice.owner(),
    await world.practice(),
  ];
  const person = await ownerElsewhere();
  const { email } = person;
  const forOwner = await desk.call(createInvitation, { body: { email } });
  const second = await desk.call(createInvitation, { body: { email: newEmail() } });
  const asVet = { body: { email, role: 'vet' } } as const;
  expect((await desk.attempt(createInvitation, asVet)).status).toBe(403);
  const forVet = await practice.manager.call(createInvitation, asVet);

  const first = await desk.call(listInvitations, { query: { limit: 1 } });
  const rest = await desk.call(listInvitations, { query: { cursor: first.next } });
  expect([...first.items, ...rest.items]).toEqual(expect.arrayContaining([forOwner, second]));
  expect(rest.items).toHaveLength(1);
  const team = { query: { for: 'team' } } as const;
  expect((await practice.manager.call(listInvitations, team)).items).toEqual([forVet]);
  expect((await desk.attempt(listInvitations, team)).status).toBe(403);

  const revoke = async (who: Person, { id }) =>
    (await who.attempt(revokeInvitation, { params: { id } })).status;
  expect(await revoke(owner, forOwner)).toBe(403);
  expect(await revoke(other.manager, forOwner)).toBe(404);
  expect(await revoke(desk, forVet)).toBe(403);
  expect(await revoke(desk, forOwner)).toBe(204);
  expect((await redeem(person, forOwner.code)).status).toBe(422);
  expect((await redeem(person, forVet.code)).body.role).toBe('vet');
  expect(await revoke(practice.manager, forVet)).toBe(409);
});

test('only an invitation for a client attaches an account, and detaching undoes it', async () => {
  const practice = await world.practice();
  const { manager } = practice;
  const desk = { name: 'Eva Müller', email: newEmail(), phone: null, address: 'Hofweg 1' };
  const { id: clientId } = await manager.call(createClient, { body: desk });
  const pet = await manager.call(createPet, { body: { clientId, name: 'Luna', species: 'cat' } });
  const [client, thePet] = [{ params: { id: clientId } }, { params: { id: pet.id } }];

  const sameAddress = await practice.owner({ email: desk.email });
  expect((await sameAddress.attempt(getPet, thePet)).status).toBe(404);

  const mistaken = await practice.owner({ clientId, phone: '0171 111' });
  await mistaken.call(updateMe, { body: { name: 'Tom Wrong', address: 'Elsewhere 9' } });
  const { verifyUrl } = await mistaken.call(getCertificate, thePet);
  expect(await manager.call(getClientAccount, client)).toMatchObject({
    attached: true,
    email: mistaken.email,
  });
  const again = await manager.attempt(createInvitation, { body: { email: newEmail(), clientId } });
  expect(again.body.code).toBe('client_has_account');

  expect((await (await world.practice()).manager.attempt(detachAccount, client)).status).toBe(404);
  await manager.call(detachAccount, client);
  expect((await mistaken.attempt(getPet, thePet)).status).toBe(404);
  expect((await mistaken.call(getMe)).links).toEqual([]);
  expect((await fetch(verifyUrl)).status).toBe(404);
  expect(await manager.call(getClient, client)).toMatchObject(desk);

  const right = await practice.owner({ clientId });
  expect((await right.call(listPets)).items).toMatchObject([{ name: 'Luna' }]);
});

test('a changed profile reaches the practice, and leaves alone what only the desk knows', async () => {
  const practice = await world.practice();
  const body = { name: 'Eva Müller', address: 'Hofweg 1' };
  const { id } = await practice.manager.call(createClient, { body });
  const owner = await practice.owner({ clientId: id, name: 'Eva' });

  await owner.call(updateMe, { body: { name: 'Eva', phone: ' 0171 555 ', address: '' } });
  expect(await practice.manager.call(getClient, { params: { id } })).toMatchObject({
    ...body,
    phone: '0171 555',
  });
  expect((await owner.attempt(updateMe, { body: { name: ' ' } })).status).toBe(400);
  expect((await owner.call(updateMe, { body: { pushToken: 'abc' } })).pushToken).toBe('abc');
});
