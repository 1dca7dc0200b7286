import { updateMe } from '@vetpractice/contract/auth';
import { recordDeskPayment } from '@vetpractice/contract/billing';
import { createSlotTemplate } from '@vetpractice/contract/booking';
import { checkIn } from '@vetpractice/contract/checkin';
import { submitDocument, type DocumentRequest } from '@vetpractice/contract/documents';
import { createArticle } from '@vetpractice/contract/knowledge';
import { createPet, type Species } from '@vetpractice/contract/pets';
import { createPlanItem, finishPlanItem } from '@vetpractice/contract/plans';
import { updatePractice } from '@vetpractice/contract/practice';
import { createMedication, createRecord } from '@vetpractice/contract/records';

import { CONSULTATION, sendBill } from '../../server/test/fixtures/billing';
import { bookVisit } from '../../server/test/fixtures/booking';
import { SOON } from '../../server/test/fixtures/checkin';
import { signatureOf } from '../../server/test/fixtures/documents';
import { pdfSaying, picture, upload } from '../../server/test/fixtures/files';
import { vaccinate } from '../../server/test/fixtures/vaccinations';
import type { Person, TestPractice, World } from '../../server/test/world';

const PROSE =
  'Die Röntgenkontrolluntersuchung zeigt keine Veränderung. Bitte weiterhin nur kurze Spaziergänge an der Leine.';

async function sign(owner: Person, documents: DocumentRequest[]) {
  for (const { id, fields } of documents) {
    const required = fields.filter((field) => field.required);
    const answers = Object.fromEntries(required.map((f) => [f.key, f.options?.[0] ?? false]));
    await owner.call(submitDocument, {
      params: { id },
      body: { answers, signature: signatureOf() },
    });
  }
}

async function fillFile(practice: TestPractice, vet: Person, petId: string) {
  const params = { id: petId };
  const record = async (type, title: string, file?: Buffer) => {
    const fileUrl = file && (await upload(vet, file)).body.url;
    const body = { type, title, date: '2027-01-04', text: PROSE, fileUrl };
    return vet.call(createRecord, { params, body });
  };
  const plan = (kind, title: string, day: string, repeatDays?: number) =>
    vet.call(createPlanItem, {
      params,
      body: { kind, title, dueAt: `${day}T11:00:00.000Z`, repeatDays },
    });

  const vetName = vet.user.name;
  for (const [vaccine, givenAt, validUntil] of [
    ['Rabies', '2027-01-04', '2030-01-04'],
    ['Leptospirosis', '2025-02-01', '2026-02-01'],
    ['Leptospirosis', '2026-01-31', '2027-01-31'],
    ['Parvovirus', '2023-12-01', '2026-12-01'],
  ]) {
    await vaccinate(practice, petId, { vaccine, givenAt, validUntil, vetName });
  }
  const done = await plan('home_task', 'Ohren reinigen', '2027-01-08');
  await vet.call(finishPlanItem, { params: { id: done.id }, body: {} });
  await plan('treatment', 'Fäden ziehen und Wundkontrolle', '2027-01-09');
  return {
    records: {
      text: await record('finding', 'Lahmheitsuntersuchung hinten links'),
      pdf: await record('blood', 'Großes Blutbild', pdfSaying('Blutbild')),
      image: await record(
        'xray',
        'Kniegelenk links, zwei Ebenen',
        await picture().jpeg().toBuffer(),
      ),
    },
    medication: await vet.call(createMedication, {
      params,
      body: {
        name: 'Amoxicillin-Clavulansäure',
        dose: '250 mg',
        frequency: 'Zweimal täglich mit dem Futter',
        startDate: '2027-01-04',
        endDate: '2027-01-18',
      },
    }),
    task: await plan('home_task', 'Gewichtskontrolle zu Hause', '2027-01-12', 7),
  };
}

async function sendBills(practice: TestPractice, owner: Person, petId: string) {
  const surgery = {
    text: 'Kreuzbandoperation mit Inhalationsnarkose',
    qty: 1,
    unitCents: 184_950,
    vatPct: 19,
  };
  const bills = {
    open: await sendBill(practice, owner, { petId, lines: [CONSULTATION, surgery] }),
    overdue: await sendBill(practice, owner, { petId, dueAt: '2027-01-10' }),
    paid: await sendBill(practice, owner, { petId }),
  };
  await practice.manager.call(recordDeskPayment, {
    params: bills.paid.params,
    body: { method: 'card' },
  });
  return bills;
}

/** A practice on Monday at 09:00 with one of everything, and names as long as real ones get. */
export async function furnish(world: World, language: 'en' | 'de') {
  const practice = await world.practice({
    name: 'Tierärztliche Gemeinschaftspraxis am Schlosspark',
    address: 'Friedrich-Wilhelm-Straße 128a, 14467 Potsdam',
    managerName: 'Annegret Müller-Lüdenscheidt',
    language,
  });
  const speaking = async (joining: Person | Promise<Person>) => {
    const person = await joining;
    return { ...person, user: await person.call(updateMe, { body: { language } }) };
  };
  const manager = await speaking(practice.manager);
  const vet = await speaking(
    practice.staff({ name: 'Dr. Konstantin Oberhauser-Weißenfels' }, 'vet'),
  );
  const newOwner = (name: string) => speaking(practice.owner({ name, phone: '+49 171 5550123' }));
  const owner = await newOwner('Maximiliane von Hohenberg-Schönwalde');

  await manager.call(updatePractice, {
    params: { id: practice.id },
    body: { taxNumber: '12/345/67890', bankDetails: 'IBAN DE02 1203 0000 0000 2020 51' },
  });
  const hours = await manager.call(createSlotTemplate, {
    body: { weekday: 2, from: '09:00', to: '12:00', durationMin: 20, capacity: 2 },
  });

  const addPet = (name: string, species: Species, details = {}) =>
    owner.call(createPet, { body: { name, species, ...details } });
  const pets = {
    dog: await addPet('Sir Archibald Wuschelkopf der Dritte', 'dog', {
      breed: 'Rhodesian Ridgeback',
      sex: 'm',
      birthDate: '2020-01-01',
      microchip: '276098106543210',
    }),
    cat: await addPet('Mimi', 'cat'),
  };

  /** A visit in half an hour, with its documents signed. */
  async function readyVisit(of: Person, details = {}) {
    const visit = await bookVisit(practice, of, { start: SOON, ...details });
    await sign(of, visit.documents);
    return visit;
  }
  async function waitingVisit(of: Person, details = {}) {
    const { id } = await readyVisit(of, details);
    return manager.call(checkIn, { params: { id }, body: { waitLocation: 'car' } });
  }
  const visits = {
    today: await bookVisit(practice, owner, { petId: pets.dog.id, start: SOON, note: PROSE }),
    later: await bookVisit(practice, owner, { petId: pets.cat.id }),
  };
  await sign(owner, visits.later.documents);

  return {
    world,
    language,
    practice: { ...practice, manager },
    vet,
    owner,
    hours,
    pets,
    /** Today's has its documents still to sign. The later one's are signed. */
    visits,
    ...(await fillFile(practice, vet, pets.dog.id)),
    bills: await sendBills(practice, owner, pets.dog.id),
    article: await vet.call(createArticle, {
      body: {
        title: 'Magendrehung beim Hund: Warnzeichen und Sofortmaßnahmen',
        category: 'Erste Hilfe',
        species: ['dog'],
        published: true,
        body: `${PROSE}\n\n${PROSE}`,
      },
    }),
    newOwner,
    readyVisit,
    waitingVisit,
  };
}

export type Scene = Awaited<ReturnType<typeof furnish>>;
