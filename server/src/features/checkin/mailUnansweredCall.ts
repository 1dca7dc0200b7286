import type { Language } from '@vetpractice/contract/api';
import { bareRoom } from '@vetpractice/contract/checkin';
import { wallClock } from '@vetpractice/contract/time';
import { and, eq, isNull } from 'drizzle-orm';

import { transact } from '../../platform/context';
import { type Mail, sendMail } from '../../platform/mail/mail';
import type { Job } from '../../platform/outbox/jobs';
import { mailboxOf } from '../auth/clients';
import { readAppointments } from '../booking/readAppointments';
import { appointments } from '../booking/tables';
import { readPractice } from '../practice/readPractice';
import { amend } from './updateVisit';

type Facts = Record<'pet' | 'room' | 'time' | 'practice', string>;

const WORDING: Record<Language, (facts: Facts) => Pick<Mail, 'subject' | 'text'>> = {
  en: ({ pet, room, time, practice }) => ({
    subject: `${pet}: Please come in, room ${room}`,
    text: `It is ${pet}'s turn. Please come in, room ${room}.\n\n${practice} called you at ${time}.`,
  }),
  de: ({ pet, room, time, practice }) => ({
    subject: `${pet}: Bitte kommen Sie herein, Raum ${room}`,
    text: `${pet} ist an der Reihe. Bitte kommen Sie herein, Raum ${room}.\n\n${practice} hat Sie um ${time} Uhr aufgerufen.`,
  }),
};

/** Mail is the one thing that reaches a locked iPhone. Only a call that still stands is sent. */
export const mailUnansweredCall: Job<{ appointmentId: string; callCount: number }> = {
  kind: 'mail_unanswered_call',
  run: (outer, { appointmentId, callCount }) =>
    transact(outer, async (context) => {
      const where = and(
        eq(appointments.id, appointmentId),
        eq(appointments.state, 'called'),
        eq(appointments.callCount, callCount),
        isNull(appointments.callAnsweredAt),
        isNull(appointments.callMailedAt),
      );
      const [visit] = await readAppointments(context, { where, limit: 1 });
      const mailbox = visit && (await mailboxOf(context, visit.clientId));
      if (!visit?.calledAt || !mailbox) return;

      const { language, ...envelope } = mailbox;
      const { name, phone, offsets } = await readPractice(context, visit.practiceId);
      const { subject, text } = WORDING[language]({
        pet: visit.petName,
        room: bareRoom(visit.room),
        time: wallClock(visit.calledAt, offsets).time,
        practice: name,
      });
      await sendMail(context, { ...envelope, subject, text: `${text}\n${phone ?? ''}` });
      await amend(context, visit, { callMailedAt: context.clock.now() });
    }),
};
