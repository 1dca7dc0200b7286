import type { AppointmentState, Move, WaitLocation } from '@vetpractice/contract/booking';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../../platform/database/columns';
import { clients, users } from '../auth/tables';
import { pets } from '../pets/tables';
import { practices } from '../practice/tables';

export const slotTemplates = pgTable(
  'slot_templates',
  {
    id: primaryId(),
    practiceId: uuid()
      .notNull()
      .references(() => practices.id),
    weekday: integer().notNull(),
    from: text().notNull(),
    to: text().notNull(),
    durationMin: integer().notNull(),
    capacity: integer().notNull(),
  },
  (table) => [index().on(table.practiceId)],
);

export const closures = pgTable(
  'closures',
  {
    id: primaryId(),
    practiceId: uuid()
      .notNull()
      .references(() => practices.id),
    start: instant().notNull(),
    end: instant().notNull(),
    reason: text(),
  },
  (table) => [index().on(table.practiceId, table.end, table.id)],
);

export const slots = pgTable(
  'slots',
  {
    id: primaryId(),
    practiceId: uuid()
      .notNull()
      .references(() => practices.id),
    start: instant().notNull(),
    durationMin: integer().notNull(),
    capacity: integer().notNull(),
    booked: integer().notNull().default(0),
    /** Made from the weekly hours, and kept in step with them. */
    weekly: boolean().notNull().default(false),
    /** No longer offered. The row stays for the appointments that point to it. */
    withdrawn: boolean().notNull().default(false),
    /** Inside a closure. */
    closed: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.practiceId, table.start, table.id),
    check('slots_booked_within_capacity', sql`${table.booked} between 0 and ${table.capacity}`),
  ],
);

export const appointments = pgTable(
  'appointments',
  {
    id: primaryId(),
    practiceId: uuid()
      .notNull()
      .references(() => practices.id),
    clientId: uuid()
      .notNull()
      .references(() => clients.id),
    petId: uuid()
      .notNull()
      .references(() => pets.id),
    slotId: uuid().references(() => slots.id),
    start: instant().notNull(),
    durationMin: integer().notNull(),
    reason: text().notNull(),
    note: text(),
    state: text().$type<AppointmentState>().notNull(),
    stateChangedAt: instant().notNull(),
    stateReason: text(),
    emergency: boolean().notNull().default(false),
    checkedInAt: instant(),
    waitLocation: text().$type<WaitLocation>(),
    room: text(),
    callCount: integer().notNull().default(0),
    calledAt: instant(),
    callSeenAt: instant(),
    callAnsweredAt: instant(),
    callMailedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('appointments_one_place_a_pet')
      .on(table.slotId, table.petId)
      .where(sql`${table.state} not in ('declined', 'cancelled')`),
    index().on(table.practiceId, table.start, table.id),
    index().on(table.clientId, table.start),
    index().on(table.petId, table.start),
    index('appointments_requested')
      .on(table.practiceId, table.start, table.id)
      .where(sql`${table.state} = 'requested'`),
    index('appointments_present')
      .on(table.practiceId, table.checkedInAt)
      .where(sql`${table.state} in ('checked_in', 'called')`),
  ],
);

/** Who did what to an appointment, and when. */
export const appointmentMoves = pgTable(
  'appointment_moves',
  {
    appointmentId: uuid()
      .notNull()
      .references(() => appointments.id),
    /** Counts this appointment's moves from 0. */
    position: integer().notNull(),
    move: text().$type<Move | 'book'>().notNull(),
    /** The state and the start that it led to. */
    state: text().$type<AppointmentState>().notNull(),
    start: instant().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.appointmentId, table.position] }),
    index().on(table.userId),
  ],
);
