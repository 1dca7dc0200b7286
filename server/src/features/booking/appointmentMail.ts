import type { Language } from '@vetpractice/contract/api';
import type { AppointmentState, Move } from '@vetpractice/contract/booking';
import type { Instant } from '@vetpractice/contract/time';
import { eq } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { mailJob } from '../../platform/mail/mail';
import { enqueueAll, type Job } from '../../platform/outbox/jobs';
import { mailboxOf } from '../auth/clients';
import { pets } from '../pets/tables';
import { practices } from '../practice/tables';
import { appointments } from './tables';

type News =
  Extract<AppointmentState, 'requested' | 'confirmed' | 'declined' | 'cancelled'> | 'moved';

/** What was true when the news arose; the rest is read when the mail is written. */
interface Notice {
  appointmentId: string;
  news: News;
  start: Instant;
}

const NEWS_OF: Partial<Record<Move, News>> = {
  confirm: 'confirmed',
  decline: 'declined',
  cancel: 'cancelled',
  reschedule: 'moved',
};

const WORDING = {
  en: {
    locale: 'en-GB',
    requested: 'Appointment requested',
    confirmed: 'Appointment confirmed',
    declined: 'Appointment declined',
    cancelled: 'Appointment cancelled',
    moved: 'Appointment moved',
    awaiting: 'The practice has yet to confirm this appointment.',
    why: 'Reason',
    details: 'Details and documents',
  },
  de: {
    locale: 'de-DE',
    requested: 'Termin angefragt',
    confirmed: 'Termin bestätigt',
    declined: 'Termin abgelehnt',
    cancelled: 'Termin abgesagt',
    moved: 'Termin verschoben',
    awaiting: 'Die Praxis muss diesen Termin noch bestätigen.',
    why: 'Grund',
    details: 'Einzelheiten und Dokumente',
  },
} satisfies Record<Language, Record<string, string>>;

const formats = new Map<string, Intl.DateTimeFormat>();

function spellOut(start: Instant, locale: string, timeZone: string): string {
  const key = `${locale} ${timeZone}`;
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat(locale, { dateStyle: 'full', timeStyle: 'short', timeZone });
  formats.set(key, format);
  return format.format(new Date(start));
}

export const appointmentMailJob: Job<Notice> = {
  kind: 'appointment_mail',
  async run(context, { appointmentId, news, start }) {
    const [found] = await context.db
      .select({ visit: appointments, petName: pets.name, practice: practices })
      .from(appointments)
      .innerJoin(pets, eq(pets.id, appointments.petId))
      .innerJoin(practices, eq(practices.id, appointments.practiceId))
      .where(eq(appointments.id, appointmentId));
    const mailbox = found && (await mailboxOf(context, found.visit.clientId));
    if (!found || !mailbox) return;

    const { visit, petName, practice } = found;
    const words = WORDING[mailbox.language];
    const when = spellOut(start, words.locale, practice.timezone);
    const calledOff = news === 'declined' || news === 'cancelled';
    const paragraphs = [
      `${words[news]}: ${petName}, ${visit.reason}\n${when}`,
      !calledOff && visit.state === 'requested' && words.awaiting,
      calledOff && visit.stateReason && `${words.why}: ${visit.stateReason}`,
      !calledOff && `${words.details}:\n${context.settings.publicUrl}/appointment/${visit.id}`,
      [practice.name, practice.address, practice.phone].filter(Boolean).join('\n'),
    ];
    await mailJob.run(context, {
      ...mailbox,
      subject: `${words[news]}: ${petName}, ${when}`,
      text: paragraphs.filter(Boolean).join('\n\n'),
    });
  },
};

/** Queues the mails that a move calls for, if any. */
export async function mailOwners(
  context: Context,
  visits: { id: string; start: Instant }[],
  move: Move,
): Promise<void> {
  const news = NEWS_OF[move];
  if (!news) return;
  const notices = visits.map(({ id, start }) => ({ appointmentId: id, news, start }));
  await enqueueAll(context, appointmentMailJob, notices);
}
