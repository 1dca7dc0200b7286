import { dateAt } from '@vetpractice/contract/time';
import { arrangeDoses, type Certificate } from '@vetpractice/contract/vaccinations';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { isStaffOf } from '../../platform/caller';
import type { CallerContext, Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { firstOrNotFound } from '../../platform/refusal';
import { zoneOffsets } from '../../platform/zones';
import { pets } from '../pets/tables';
import { practices } from '../practice/tables';
import { issueTokens, verifyUrlOf } from './certificateLinks';
import { certificateLinks, vaccinations } from './tables';

type Dose = typeof vaccinations.$inferSelect;

interface Row {
  pet: typeof pets.$inferSelect;
  practice: Certificate['practice'] & { timezone: string };
  token: string | null;
  dose: Dose | null;
}

type Statement = (db: Context['db']) => {
  execute(values: Record<string, unknown>): Promise<Row[]>;
};

function rowsWhere(name: string, condition: SQL | undefined): Statement {
  const { id, name: practiceName, address, phone, timezone } = practices;
  return prepared(name, (db) =>
    db
      .select({
        pet: pets,
        practice: { id, name: practiceName, address, phone, timezone },
        token: certificateLinks.token,
        dose: vaccinations,
      })
      .from(pets)
      .innerJoin(practices, eq(practices.id, pets.practiceId))
      .leftJoin(certificateLinks, eq(certificateLinks.petId, pets.id))
      .leftJoin(vaccinations, eq(vaccinations.petId, pets.id))
      .where(condition)
      .orderBy(pets.name, pets.id),
  );
}

const isOwn = and(
  sql`${pets.clientId} = any(${sql.placeholder('clientIds')}::uuid[])`,
  isNull(pets.deletedAt),
);
const isPatient = sql`${pets.practiceId} = any(${sql.placeholder('staffPracticeIds')}::uuid[])`;

const ownRows = rowsWhere('own_certificates', isOwn);
const rowsOfPet = rowsWhere(
  'certificate_of_pet',
  and(eq(pets.id, sql.placeholder('id')), sql`(${isOwn} or ${isPatient})`),
);
const rowsOfToken = rowsWhere(
  'certificate_of_token',
  and(eq(certificateLinks.token, sql.placeholder('token')), isNull(pets.deletedAt)),
);

async function toCertificates(
  context: Context,
  rows: Row[],
  showsVoided: (practiceId: string) => boolean = () => false,
): Promise<Certificate[]> {
  const byPet = new Map<string, Row & { doses: Dose[] }>();
  for (const row of rows) {
    const group = byPet.get(row.pet.id) ?? { ...row, doses: [] };
    if (row.dose && (!row.dose.voidedAt || showsVoided(row.practice.id))) {
      group.doses.push(row.dose);
    }
    byPet.set(row.pet.id, group);
  }
  const groups = [...byPet.values()];
  const unlinked = groups.filter(({ token }) => !token).map(({ pet }) => pet.id);
  const issued = await issueTokens(context, unlinked);
  return groups.map(({ pet, practice, token, doses }) => {
    const asOf = dateAt(context.clock.now(), zoneOffsets(practice.timezone));
    const verifyUrl = verifyUrlOf(context, token ?? issued.get(pet.id) ?? '');
    return { pet, practice, asOf, verifyUrl, ...arrangeDoses(doses, asOf) };
  });
}

export async function ownCertificates(context: CallerContext): Promise<Certificate[]> {
  const { clientIds } = context.caller;
  return toCertificates(context, await ownRows(context.db).execute({ clientIds }));
}

export async function readCertificate(context: CallerContext, id: string): Promise<Certificate> {
  const { db, caller } = context;
  const rows = await rowsOfPet(db).execute({ ...caller, id });
  const found = await toCertificates(context, rows, (practiceId) => isStaffOf(caller, practiceId));
  return firstOrNotFound(found, 'Pet');
}

export async function certificateOfToken(
  context: Context,
  token: string,
): Promise<Certificate | undefined> {
  const [certificate] = await toCertificates(
    context,
    await rowsOfToken(context.db).execute({ token }),
  );
  return certificate;
}
