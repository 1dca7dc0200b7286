import { createHash, randomUUID } from 'node:crypto';

import { createInvitation, requestCode, verifyCode, type Role } from '@vetpractice/contract/auth';

import type { NewPractice } from '../src/features/practice/createPractice';
import type { Settings } from '../src/platform/settings';
import type { Controls } from './backstage';
import { httpClient } from './httpClient';

export const newEmail = () => `person-${randomUUID().slice(0, 8)}@example.com`;

/** Practices and people, made through the real API. Each test takes a practice of its own. */
export function createWorld(url: string, settings: Settings, controls: Controls) {
  const anonymous = httpClient(url);

  async function latestCode(email: string) {
    const mails = await controls.mails(email);
    // A test may have set the clock back, so the newest mail is not always the last.
    const [stored] = await controls.sql('select code_hash from sign_in_codes where email = $1', [
      email,
    ]);
    const codes = mails.flatMap(({ subject }) => /^\d{6}/.exec(subject) ?? []);
    return codes.find(
      (code) => createHash('sha256').update(code).digest('hex') === stored?.code_hash,
    )!;
  }

  /** Staff tokens end after 14 days unused, so sign in again after moving the clock that far. */
  async function signIn(
    email: string,
    details: { invitationCode?: string; name?: string; phone?: string } = {},
  ) {
    // The clock may stand still, and then no limit would ever lapse.
    await controls.sql(`delete from rate_counters where key ~ '^sign_in_(ip|codes)'`);
    await anonymous.call(requestCode, { body: { email } });
    const body = { email, code: await latestCode(email), ...details };
    const { token, user } = await anonymous.call(verifyCode, { body });
    return {
      ...httpClient(url, token),
      token,
      user,
      id: user.id,
      email,
      clientId: user.links.at(-1)?.clientId as string,
    };
  }

  async function practice(details: Partial<NewPractice> = {}) {
    const managerEmail = details.managerEmail ?? newEmail();
    const { practiceId } = await controls.createPractice({
      name: 'Linden Veterinary Practice',
      timezone: 'Europe/Berlin',
      language: 'en',
      phone: '+49 30 5550100',
      address: 'Lindenweg 4, 10115 Berlin',
      managerName: 'Petra Lang',
      ...details,
      managerEmail,
    });
    const manager = await signIn(managerEmail);

    async function join(role: Role, { email = newEmail(), clientId, ...person }: Newcomer) {
      const { code } = await manager.call(createInvitation, {
        body: { practiceId, email, role, clientId },
      });
      const joined = await signIn(email, { invitationCode: code, ...person });
      const link = joined.user.links.find((each) => each.practiceId === practiceId)!;
      return { ...joined, clientId: link.clientId as string };
    }

    return {
      id: practiceId,
      manager,
      owner: (person: Newcomer = {}) => join('owner', { name: 'Anna Berg', ...person }),
      staff: (person: Newcomer = {}, role: Role = 'staff') =>
        join(role, { name: 'Jonas Roth', ...person }),
    };
  }

  return { ...controls, url, settings, anonymous, latestCode, signIn, practice };
}

interface Newcomer {
  email?: string;
  name?: string;
  phone?: string;
  clientId?: string;
}

export type World = ReturnType<typeof createWorld>;
export type TestPractice = Awaited<ReturnType<World['practice']>>;
export type Person = Awaited<ReturnType<World['signIn']>>;
