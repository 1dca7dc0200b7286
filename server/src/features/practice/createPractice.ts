import type { Language } from '@vetpractice/contract/api';
import { eq } from 'drizzle-orm';

import { transact, type Context } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { publishAccessChange } from '../../platform/live/publish';
import { randomSecret } from '../../platform/secrets';
import { createUser } from '../auth/createUser';
import { practiceLinks, users } from '../auth/tables';
import { addSampleTemplates } from '../documents/addSampleTemplates';
import { practices } from './tables';

export interface NewPractice {
  name: string;
  timezone: string;
  language: Language;
  phone?: string;
  address?: string;
  managerEmail: string;
  managerName?: string;
}

const USUAL_REASONS: Record<Language, string[]> = {
  en: [
    'Check-up',
    'Vaccination',
    'Illness or injury',
    'Dental care',
    'Surgery',
    'Follow-up',
    'Other',
  ],
  de: [
    'Vorsorge',
    'Impfung',
    'Krankheit oder Verletzung',
    'Zahnbehandlung',
    'Operation',
    'Nachkontrolle',
    'Sonstiges',
  ],
};

export function createPractice(
  context: Context,
  { managerEmail, managerName, ...details }: NewPractice,
): Promise<{ practiceId: string; managerId: string }> {
  return transact(context, async (tx) => {
    const { db } = tx;
    const { language } = details;
    const createdAt = tx.clock.now();
    const defaults = {
      checkinSecret: randomSecret(),
      reasons: USUAL_REASONS[language],
      rooms: ['1', '2', '3'],
      createdAt,
    };
    const { id: practiceId } = onlyRow(
      await db
        .insert(practices)
        .values({ ...details, ...defaults })
        .returning(),
    );
    const [known] = await db.select().from(users).where(eq(users.email, managerEmail));
    const { id: userId } =
      known ?? (await createUser(tx, { email: managerEmail, name: managerName, language }));
    await db
      .insert(practiceLinks)
      .values({ userId, practiceId, role: 'staff', manager: true, createdAt });
    await addSampleTemplates(tx, { id: practiceId, language });
    await publishAccessChange(tx, [`user:${userId}`]);
    return { practiceId, managerId: userId };
  });
}
