import { randomInt, randomUUID } from 'node:crypto';

import { createInvitation, getMe, requestCode, verifyCode } from '@vetpractice/contract/auth';
import type { Role } from '@vetpractice/contract/auth';
import { createPet, type Pet } from '@vetpractice/contract/pets';
import { getPractice, type Practice } from '@vetpractice/contract/practice';
import { addDays, dateAt, type CalendarDate, type Instant } from '@vetpractice/contract/time';

import { httpClient } from '../httpClient';

export type Actor = ReturnType<typeof httpClient> & { token?: string };
export type Member = Actor & { token: string; id: string; email: string; clientId: string };

export interface SceneParts {
  url: string;
  /** Of a practice that accepts bookings by itself, and is not closed now or in three days. */
  manager: { token: string };
  owner: { token: string };
  /** The owner's. Reads go to this pet, and writes to new ones. */
  pet: Pick<Pet, 'id' | 'practiceId'>;
  now(): Promise<Instant>;
  /** Waits for the sign-in code that was asked for. No address is asked for twice. */
  mailedCode(email: string): Promise<string>;
}

export interface Scene extends SceneParts {
  practice: Practice;
  practiceId: string;
  anonymous: Actor;
  manager: Member;
  owner: Member;
}

export function actorWith(url: string, token?: string): Actor {
  return { ...httpClient(url, token), token };
}

async function memberWith(url: string, token: string, practiceId: string): Promise<Member> {
  const actor = actorWith(url, token);
  const { id, email, links } = await actor.call(getMe);
  const clientId = links.find((link) => link.practiceId === practiceId)?.clientId ?? '';
  return { ...actor, token, id, email, clientId };
}

/** All that the samples need of a server. It is reached over HTTP alone. */
export async function openScene(parts: SceneParts): Promise<Scene> {
  const { url } = parts;
  const { practiceId } = parts.pet;
  const manager = await memberWith(url, parts.manager.token, practiceId);
  const owner = await memberWith(url, parts.owner.token, practiceId);
  const practice = await manager.call(getPractice, { params: { id: practiceId } });
  return { ...parts, practice, practiceId, manager, owner, anonymous: actorWith(url) };
}

/** The practice's date, `days` from today. */
export async function dayIn(scene: Scene, days: number): Promise<CalendarDate> {
  return addDays(dateAt(await scene.now(), scene.practice.offsets), days);
}

export function newAddress(): string {
  return `sample-${randomUUID().replaceAll('-', '')}@example.com`;
}

/** Behind a trusted proxy, this keeps many sign-ins from meeting the limit for one network. */
export function fromAnotherNetwork(): Record<string, string> {
  return { 'x-forwarded-for': `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}` };
}

export function newPet({ owner, practiceId }: Scene): Promise<Pet> {
  return owner.call(createPet, { body: { practiceId, name: 'Sample', species: 'dog' } });
}

export function newInvitation(scene: Scene, email = newAddress(), role: Role = 'owner') {
  const { manager, practiceId } = scene;
  return manager.call(createInvitation, { body: { practiceId, email, role } });
}

/** What an invited person sends to sign in for the first time. */
export async function firstSignIn(scene: Scene, role: Role = 'owner') {
  const { email, code: invitationCode } = await newInvitation(scene, newAddress(), role);
  await scene.anonymous.call(requestCode, { body: { email } }, fromAnotherNetwork());
  return { email, code: await scene.mailedCode(email), invitationCode, name: 'Sam Sample' };
}

export async function newMember(scene: Scene, role: Role = 'owner'): Promise<Member> {
  const body = await firstSignIn(scene, role);
  const { token } = await scene.anonymous.call(verifyCode, { body }, fromAnotherNetwork());
  return memberWith(scene.url, token, scene.practiceId);
}
