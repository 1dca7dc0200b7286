import { cancelAppointment } from '@vetpractice/contract/booking';
import { markDeceased } from '@vetpractice/contract/vaccinations';
import { centre } from 'expo-notifications';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { bookVisit } from '../../../../server/test/fixtures/booking';
import { vaccinate, vaccinatedDog } from '../../../../server/test/fixtures/vaccinations';
import {
  openApp,
  press,
  restartApp,
  screen,
  setAirplaneMode,
  setTime,
  waitFor,
  world,
} from '../../../test/app';

/** A time on the phone's own clock, whatever zone the tests run in. */
const onThePhone = (wallClock: string) => new Date(wallClock).toISOString();
const scheduled = () =>
  [...centre.scheduled.values()].map(({ content, trigger }) => ({
    at: trigger.date.toISOString(),
    body: content.body,
    target: content.data.target,
  }));

test('Acceptance check 12: a vaccination valid for 20 more days is Due soon, with a reminder', async () => {
  await setTime(onThePhone('2027-01-11T12:00'));
  const practice = await world.practice();
  const owner = await practice.owner();
  const pet = await vaccinatedDog(practice, owner, [{ validUntil: '2027-01-31' }]);
  const target = `/pet/${pet.id}?tab=vaccinations`;
  await openApp(owner, target);
  expect(await screen.findByText('Due soon')).toBeTruthy();
  await waitFor(() =>
    expect(scheduled()).toEqual([
      { at: onThePhone('2027-01-12T09:00'), body: 'Rabies: valid until 31 Jan 2027', target },
    ]),
  );

  await vaccinate(practice, pet.id, { givenAt: '2027-01-04', validUntil: '2028-01-04' });
  await restartApp(target);
  await screen.findByText('Earlier doses (1)');
  await waitFor(() => expect(scheduled()).toMatchObject([{ at: onThePhone('2027-12-05T09:00') }]));

  await setAirplaneMode(true);
  await press('Share PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(decodeURI(shareAsync.mock.lastCall[0])).toMatch(/Vaccination certificate Bruno\.pdf$/);
  expect(printToFileAsync.mock.lastCall[0].html).toContain('4 Jan 2028');
});

test("a cancelled visit and a pet's death end their reminders", async () => {
  const practice = await world.practice();
  const owner = await practice.owner();
  const pet = await vaccinatedDog(practice, owner, [{ validUntil: '2027-02-20' }]);
  const visit = await bookVisit(practice, owner, { petId: pet.id, start: '2027-01-15T09:00:00Z' });
  const vaccination = { at: onThePhone('2027-01-21T09:00') };
  await openApp(owner, '/settings/reminders');
  await waitFor(() =>
    expect(scheduled()).toMatchObject([
      {
        at: onThePhone('2027-01-14T09:00'),
        body: expect.stringContaining(visit.pendingDocuments[0].title),
      },
      vaccination,
    ]),
  );
  await practice.manager.call(cancelAppointment, { params: { id: visit.id }, body: {} });
  await restartApp('/settings/reminders');
  await waitFor(() => expect(scheduled()).toMatchObject([vaccination]));
  await practice.manager.call(markDeceased, { params: { id: pet.id }, body: {} });
  await restartApp('/settings/reminders');
  await screen.findByText('Nothing to remind you of');
  await waitFor(() => expect(scheduled()).toEqual([]));
});
