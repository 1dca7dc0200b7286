import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, utimesSync } from 'node:fs';
import path from 'node:path';

import { bookAppointment, cancelAppointment } from '@vetpractice/contract/booking';
import { fileIdOf } from '@vetpractice/contract/files';
import { createPet } from '@vetpractice/contract/pets';
import { createRecord } from '@vetpractice/contract/records';
import { addMs, DAY_MS } from '@vetpractice/contract/time';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, vi } from 'vitest';

import { withDatabase } from '../src/cli/withDatabase';
import { sweepFiles } from '../src/features/files/sweepFiles';
import { filesDir, readSettings } from '../src/platform/settings';
import { PATIENTLY } from './cliProcess';
import { publishSlot, usualReason } from './fixtures/booking';
import { pdfSaying, upload } from './fixtures/files';
import { httpClient } from './httpClient';
import type { Person, TestPractice } from './world';

/** Each names the rows that a write would have left, had it been done by half. */
const HALF_DONE = {
  miscountedSlots: `select id from slots where booked <>
    (select count(*) from appointments where slot_id = slots.id and state <> 'cancelled')`,
  wrongDocuments: `select id from appointments where case state when 'cancelled' then 0 else 4 end <>
    (select count(*) from documents where appointment_id = appointments.id)`,
  unrecordedMoves: `select id from appointments where not exists
    (select from appointment_moves move where appointment_id = appointments.id and move.state = appointments.state)`,
  attachedByHalf: `select id from files where
    (pet_id is not null) <> exists (select from medical_records where file_id = files.id)`,
};

const inTwoDays = () => addMs(new Date().toISOString(), 2 * DAY_MS);

/** Bookings, cancellations and uploads from several clients at once, and a record of what was acknowledged. */
export async function steadyWrites(practice: TestPractice, owner: Person) {
  const slot = await publishSlot(practice, { start: inTwoDays(), capacity: 100_000 });
  const dog = { body: { name: 'Bruno', species: 'dog' } } as const;
  const patient = await owner.call(createPet, dog);
  const [booked, cancelled, recorded] = [[], [], []] as string[][];
  const uploaded = new Map<string, Buffer>();
  /** The status of every answer but success. A broken connection has none. */
  const failures: number[] = [];

  async function answer(sent: ReturnType<Person['send']>) {
    const { status, body } = await sent;
    if (status < 300) return body;
    failures.push(status);
    throw new Error(body.message);
  }

  async function book(url: string) {
    const { attempt } = httpClient(url, owner.token);
    const pet = await answer(attempt(createPet, dog));
    const body = { petId: pet.id, slotId: slot.id, reason: usualReason(practice) };
    const { id } = await answer(attempt(bookAppointment, { body }));
    if (booked.push(id) % 3) return;
    await answer(attempt(cancelAppointment, { params: { id }, body: {} }));
    cancelled.push(id);
  }

  async function addScan(url: string) {
    const desk = httpClient(url, practice.manager.token);
    const bytes = Buffer.concat([pdfSaying('Blood count'), randomBytes(200_000)]);
    const { url: fileUrl } = await answer(upload(desk, bytes));
    uploaded.set(fileIdOf(fileUrl), bytes);
    const body = { type: 'blood', title: 'Blood count', date: '2020-01-01', fileUrl } as const;
    const record = await answer(desk.attempt(createRecord, { params: { id: patient.id }, body }));
    recorded.push(record.id);
  }

  /** Keeps writing, through failures too, until the function that it gives is called. */
  function start(url: string) {
    let running = true;
    const clients = [book, book, book, addScan, addScan].map(async (write) => {
      while (running) await write(url).catch(() => {});
    });
    const stop = async () => {
      running = false;
      await Promise.all(clients);
    };
    onTestFinished(() => void (running = false));
    return stop;
  }

  /** Resolves once more writes of each kind have been acknowledged. */
  async function progress() {
    const lists = [booked, cancelled, recorded];
    const before = lists.map((list) => list.length);
    await vi.waitUntil(() => lists.every((list, at) => list.length > before[at]), PATIENTLY);
  }

  /** Opens the data itself: nothing acknowledged is lost, nothing is half done, and no debris stays. */
  function expectWhole(environment: NodeJS.ProcessEnv) {
    const settings = readSettings(environment);
    const folder = filesDir(settings);
    return withDatabase(
      async (context) => {
        const ids = async (query: string) =>
          (await context.db.execute(sql.raw(query))).rows.map(({ id }) => id);
        const lost = async (acknowledged: string[], from: string) => {
          const stored = new Set(await ids(`select id from ${from}`));
          return acknowledged.filter((id) => !stored.has(id));
        };
        expect(await lost(booked, 'appointments')).toEqual([]);
        expect(await lost(cancelled, `appointments where state = 'cancelled'`)).toEqual([]);
        expect(await lost(recorded, 'medical_records')).toEqual([]);
        expect(await lost([...uploaded.keys()], 'files')).toEqual([]);
        for (const [id, bytes] of uploaded) {
          expect(readFileSync(path.join(folder, id)).equals(bytes)).toBe(true);
        }
        for (const [name, query] of Object.entries(HALF_DONE)) {
          expect(await ids(query), name).toEqual([]);
        }

        for (const name of readdirSync(folder)) utimesSync(path.join(folder, name), 0, 0);
        await sweepFiles.run({ ...context, clock: { now: inTwoDays } }, {});
        const attached = await ids('select file_id as id from medical_records order by 1');
        expect(await ids('select id from files order by 1')).toEqual(attached);
        expect(readdirSync(folder).sort()).toEqual(attached);
      },
      { settings },
    );
  }

  return { failures, start, progress, expectWhole };
}
