import type { Appointment } from '@vetpractice/contract/booking';
import { bareRoom } from '@vetpractice/contract/checkin';

import { i18n } from '@/locales';

export function comeIn({ room }: Pick<Appointment, 'room'>): string {
  return i18n.t('checkin.call.comeIn', { room: bareRoom(room) });
}

/** Where a visit that is waiting or called stands, in one line. */
export function standing(visit: Appointment): string {
  if (visit.state === 'called') return comeIn(visit);
  if (visit.queuePos === null) return i18n.t('checkin.waiting.checkedIn');
  if (visit.queuePos === 1) return i18n.t('checkin.waiting.next');
  return i18n.t('checkin.waiting.position', { position: visit.queuePos });
}

export function petNames(visits: readonly Appointment[]): string {
  return [...new Set(visits.map((visit) => visit.petName))].join(', ');
}

/** "Room 2" and "Room B", but "Surgery" as the practice named it. */
export function roomName(room: string | null): string {
  const bare = bareRoom(room);
  return /^(\d|.\d*$)/u.test(bare) ? i18n.t('checkin.board.room', { room: bare }) : (room ?? '');
}
