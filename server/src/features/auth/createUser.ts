import type { Language } from '@vetpractice/contract/api';

import type { Context } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { users } from './tables';

export type UserRow = typeof users.$inferSelect;

export interface NewUser {
  email: string;
  name?: string | null;
  phone?: string | null;
  language?: Language;
}

export async function createUser(
  { db, clock }: Context,
  { email, name, phone, language = 'en' }: NewUser,
): Promise<UserRow> {
  const user = {
    email,
    name: name ?? email.replace(/@.*/, ''),
    phone,
    language,
    createdAt: clock.now(),
  };
  return onlyRow(await db.insert(users).values(user).returning());
}
