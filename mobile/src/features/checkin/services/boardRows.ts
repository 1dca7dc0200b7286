import type { Appointment } from '@vetpractice/contract/booking';
import { type Lane, laneOf, LANES, queueOf } from '@vetpractice/contract/checkin';
import type { Instant } from '@vetpractice/contract/time';

export type BoardRow =
  | { id: string; lane: Lane; count: number; visit?: undefined }
  | { id: string; lane: Lane; visit: Appointment; position: number | undefined };

/** Each lane's heading and its visits. Positions are worked out here, so one row's news moves all. */
export function boardRows(visits: Appointment[], now: Instant): BoardRow[] {
  const positions = new Map(queueOf(visits, now).map(({ id }, index) => [id, index + 1]));
  const rank = ({ id }: Appointment): number => positions.get(id) ?? visits.length + 1;
  const sorted = [...new Map(visits.map((visit) => [visit.id, visit])).values()].sort(
    (a, b) => rank(a) - rank(b) || (a.start + a.id < b.start + b.id ? -1 : 1),
  );
  return LANES.flatMap((lane): BoardRow[] => {
    const rows = sorted
      .filter((visit) => laneOf(visit, now) === lane)
      .map((visit) => ({ id: visit.id, lane, visit, position: positions.get(visit.id) }));
    return rows.length > 0 ? [{ id: lane, lane, count: rows.length }, ...rows] : [];
  });
}
