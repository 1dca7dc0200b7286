import { listAppointments } from '@vetpractice/contract/booking';
import { createPet } from '@vetpractice/contract/pets';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { publishSlot } from '../../../../server/test/fixtures/booking';
import { act, fill, openApp, press, restartApp, screen, waitFor, world } from '../../../test/app';

test("a draft outlasts a restart, and the booked visit goes into the phone's calendar", async () => {
  const practice = await world.practice({ address: 'Hofweg 1, Hof; links' });
  const owner = await practice.owner();
  await owner.call(createPet, { body: { name: 'Bruno', species: 'dog' } });
  await publishSlot(practice, { start: '2027-07-01T10:00:00+02:00' });

  await openApp(owner, '/book?reason=vaccination');
  await press(/Earliest free time/);
  await fill('Note', 'Afraid of needles');
  await screen.findByText('17 of 500 characters');

  await restartApp('/appointments');
  await press('Book appointment');
  await screen.findByRole('radio', { name: /Vaccination/, checked: true });
  await press(/Vaccination/, 'radio');
  await press('10:00', 'radio');
  // What Android's back button and an iPhone's swipe do.
  await screen.findByText('Is this right?');
  act(() => router.back());
  await press('10:00', 'radio');
  await press('Confirm booking');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('16.7');
  await press(/Add to calendar/);

  await waitFor(() =>
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        startDate: new Date('2027-07-01T08:00:00Z'),
        endDate: new Date('2027-07-01T08:20:00Z'),
        location: 'Hofweg 1, Hof; links',
      }),
    ),
  );
  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  expect((await owner.call(listAppointments, { query: {} })).items).toMatchObject([
    { reason: 'Vaccination', note: 'Afraid of needles' },
  ]);
});
