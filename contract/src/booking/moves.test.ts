import { expect, test } from 'vitest';

import { APPOINTMENT_STATES } from './appointment';
import { moveRefusal, MOVES, type Move } from './moves';

const practice = { cancelHours: 24, offsets: [{ from: '2015-01-01T00:00:00.000Z', minutes: 60 }] };
const visit = { start: '2027-01-20T09:00:00.000Z', stateChangedAt: '2027-01-11T08:00:00.000Z' };

function allowed(actor) {
  return APPOINTMENT_STATES.flatMap((state) =>
    (Object.keys(MOVES) as Move[])
      .filter((move) => MOVES[move].to)
      .filter(
        (move) => !moveRefusal(move, actor, { ...visit, state }, practice, visit.stateChangedAt),
      )
      .map((move) => `${state} > ${MOVES[move].to}`),
  );
}

test('owners and staff may make these moves and no others', () => {
  expect(allowed('owner')).toEqual([
    'requested > cancelled',
    'confirmed > cancelled',
    'confirmed > checked_in',
  ]);
  expect(allowed('staff')).toEqual([
    'requested > confirmed',
    'requested > declined',
    'requested > cancelled',
    'confirmed > cancelled',
    'confirmed > checked_in',
    'confirmed > no_show',
    'checked_in > cancelled',
    'checked_in > called',
    'called > called',
    'called > checked_in',
    'called > completed',
    'completed > called',
    'no_show > confirmed',
  ]);
});

test("an undo ends at the practice's midnight", () => {
  const at = (now) =>
    moveRefusal('undo_no_show', 'staff', { ...visit, state: 'no_show' }, practice, now);
  expect(at('2027-01-11T22:59:59.999Z')).toBeNull();
  expect(at('2027-01-11T23:00:00.000Z')).toBe('undo_too_late');
});
