import { createInvitation, redeemInvitation, signOut } from '@vetpractice/contract/auth';
import { removeTeamMember } from '@vetpractice/contract/practice';

import { openLive } from '../liveClient';
import type { World } from '../world';
import { asNewDisplay } from './samples/checkin';
import { actorWith, type Actor } from './scene';
import { sceneIn } from './worldScene';

export interface Intruder {
  name: string;
  actor: Actor;
  /** Their widest role anywhere. */
  rank: 'nobody' | 'display' | 'user' | 'staff' | 'manager';
  /** What they are to the practice whose objects they ask for. */
  here?: 'display' | 'victim' | 'owner' | 'staff';
}

/** One practice and owner to be protected, and all those who must not get at their things. */
export async function assembleCast(world: World) {
  const [practice, rival] = [await world.practice(), await world.practice()];
  const home = await sceneIn(world, practice);
  const nextDoor = await sceneIn(world, practice, await practice.owner({ name: 'Ben Ott' }));
  const away = await sceneIn(world, rival, await rival.owner({ name: 'Carl Weiss' }));

  // A role belongs to one practice, so being a manager elsewhere must gain these nothing here.
  const [busyNeighbour, busyStaff] = [
    await practice.owner({ name: 'Eva Lutz' }),
    await practice.staff(),
  ];
  for (const { email } of [home.owner, busyNeighbour, busyStaff]) {
    await world.practice({ managerEmail: email });
  }

  const managerOfBoth = await rival.staff();
  for (const { manager, id: practiceId } of [practice, rival]) {
    const body = { practiceId, email: managerOfBoth.email, role: 'vet', manager: true } as const;
    const { code } = await manager.call(createInvitation, { body });
    await managerOfBoth.call(redeemInvitation, { body: { invitationCode: code } });
  }

  const signedOut = await world.signIn(home.manager.email);
  await signedOut.call(signOut);
  const removed = await practice.staff();

  const intruders: Intruder[] = [
    { name: 'no token', actor: home.anonymous, rank: 'nobody' },
    { name: 'a signed-out manager', actor: actorWith(world.url, signedOut.token), rank: 'nobody' },
    { name: 'its display', actor: (await asNewDisplay(home)).as, rank: 'display', here: 'display' },
    { name: 'the owner', actor: home.owner, rank: 'manager', here: 'victim' },
    { name: 'another owner', actor: nextDoor.owner, rank: 'user', here: 'owner' },
    {
      name: 'an owner who manages elsewhere',
      actor: busyNeighbour,
      rank: 'manager',
      here: 'owner',
    },
    { name: 'staff', actor: await practice.staff(), rank: 'staff', here: 'staff' },
    { name: 'staff who manage elsewhere', actor: busyStaff, rank: 'manager', here: 'staff' },
    { name: 'removed staff', actor: removed, rank: 'user' },
    { name: "another practice's display", actor: (await asNewDisplay(away)).as, rank: 'display' },
    { name: "another practice's owner", actor: away.owner, rank: 'user' },
    { name: "another practice's staff", actor: await rival.staff(), rank: 'staff' },
    { name: "another practice's manager", actor: away.manager, rank: 'manager' },
  ];

  const sockets = new Map<Intruder, Awaited<ReturnType<typeof openLive>>>();
  for (const each of intruders)
    sockets.set(each, await openLive(world.url, each.actor.token ?? ''));
  // With their socket already open.
  await home.manager.call(removeTeamMember, { params: { id: practice.id, userId: removed.id } });

  return { home, nextDoor, away, managerOfBoth, intruders, sockets };
}
