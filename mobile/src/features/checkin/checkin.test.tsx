import { getAppointment } from '@vetpractice/contract/booking';
import { callIn, completeVisit } from '@vetpractice/contract/checkin';
import { player } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { locks } from 'expo-keep-awake';
import { centre } from 'expo-notifications';
import { Platform, Vibration } from 'react-native';
import notifee from 'react-native-notify-kit';

import { pushGateway } from '@/services/live';

import { dayCode, readyVisit, waitingVisit } from '../../../../server/test/fixtures/checkin';
import {
  act,
  fireEvent,
  openApp,
  press,
  screen,
  setAppState,
  waitFor,
  world,
} from '../../../test/app';

beforeEach(() => void jest.clearAllMocks());

test('the scanner lights the torch, refuses a foreign QR and sends a code once', async () => {
  const practice = await world.practice();
  const owner = await practice.owner();
  await readyVisit(practice, owner);
  const { payload } = await dayCode(practice);
  await openApp(owner, '/checkin');
  const camera = await screen.findByTestId('camera');
  await press('Torch', 'switch');
  expect(screen.getByTestId('camera').props.torch).toBe('on');

  fireEvent(camera, 'seeQr', 'https://example.com');
  await screen.findByText('Invalid code');
  for (let frame = 0; frame < 5; frame++) fireEvent(camera, 'seeQr', payload);
  await screen.findByText('You are next');
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
  await waitFor(() => expect(locks.size).toBe(1));
});

test('a call rings once, is seen only on a lit screen, and rings again when repeated', async () => {
  const practice = await world.practice();
  const owner = await practice.owner();
  const params = { id: (await waitingVisit(practice, owner)).id };
  const call = (room: string) => practice.manager.call(callIn, { params, body: { room } });
  const stored = () => practice.manager.call(getAppointment, { params });
  const shown = () => [...centre.shown.values()].map(({ content }) => content);
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  await openApp(owner, '/waiting');
  await screen.findByText('You are next');
  if (Platform.OS === 'android') {
    await waitFor(() =>
      expect(notifee.displayNotification).toHaveBeenCalledWith(
        expect.objectContaining({
          body: 'Bruno: You are next',
          android: expect.objectContaining({ asForegroundService: true }),
        }),
      ),
    );
  }

  setAppState('background');
  await call('2');
  await waitFor(() =>
    expect(shown()).toMatchObject([
      { title: 'Bruno', body: 'Please come in, room 2', interruptionLevel: 'timeSensitive' },
    ]),
  );
  expect((await stored()).callSeenAt).toBeNull();
  setAppState('active');
  await waitFor(async () => expect((await stored()).callSeenAt).not.toBeNull());

  await call('3');
  await waitFor(() => expect(player.play).toHaveBeenCalledTimes(1));
  act(() =>
    pushGateway.send(owner.id, {
      type: 'called',
      appointmentId: params.id,
      room: '3',
      callCount: 2,
    }),
  );
  await press('On my way');
  await waitFor(async () => expect((await stored()).callAnsweredAt).not.toBeNull());
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(shown()).toEqual([]);

  await practice.manager.call(completeVisit, { params, body: {} });
  await screen.findByText('Nobody is waiting');
  await waitFor(() =>
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0),
  );
});
