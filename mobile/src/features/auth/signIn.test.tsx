import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInvitation, detachAccount, getMe } from '@vetpractice/contract/auth';
import { createPet } from '@vetpractice/contract/pets';
import * as SecureStore from 'expo-secure-store';

import { useLiveStatus } from '@/services/live';
import { useSession } from '@/services/session';
import { signOut } from '@/services/signOut';

import { newEmail } from '../../../../server/test/world';
import {
  act,
  fill,
  openApp,
  press,
  restartApp,
  screen,
  setAirplaneMode,
  waitFor,
  world,
} from '../../../test/app';

test('a cold link leads through sign-in; offline keeps the user, and an ended token does not', async () => {
  const practice = await world.practice();
  const { email } = await practice.owner();

  await openApp(null, '/settings/practices');
  await fill('E-mail address', email);
  await press('Send code');
  await screen.findByText('Check your mail');
  await fill('One-time code', await world.latestCode(email));
  await screen.findByText('Linden Veterinary Practice');

  await setAirplaneMode(true);
  await restartApp('/settings/practices');
  await press('Enter an invitation');
  await fill('Invitation code', 'ABCD-EFGH');
  await press('Join the practice');
  await screen.findByText("You're offline");

  await world.sql('delete from sessions');
  await setAirplaneMode(false);
  await screen.findByText('Welcome');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});

test('an invitation link signs a new user up; a typo can be corrected; detaching empties the device', async () => {
  const practice = await world.practice();
  const email = newEmail();
  const { code } = await practice.manager.call(createInvitation, { body: { email } });

  await openApp(null, '/invite/TYPO');
  await fill('E-mail address', email);
  await press('Send code');
  await screen.findByText('Check your mail');
  await fill('One-time code', await world.latestCode(email));
  await fill('Your name', 'Ben Ott');
  await press('Join the practice');
  await screen.findByText('Invitation not valid, ask your practice');
  await fill('Invitation code', code.toLowerCase());
  await press('Join the practice');
  await screen.findByText('Add your first pet');

  const ben = await world.signIn(email);
  await waitFor(async () => expect((await ben.call(getMe)).pushToken).toBe(`live:${ben.id}`));
  await waitFor(() => expect(useLiveStatus.getState().silent).toBe(false));
  await ben.call(createPet, { body: { name: 'Bruno', species: 'dog' } });
  const stored = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await waitFor(async () => expect(await stored()).toContain('Bruno'));
  expect(await stored()).not.toContain(useSession.getState().token);

  await practice.manager.call(detachAccount, { params: { id: ben.clientId } });
  await waitFor(async () => expect(await stored()).not.toContain('Bruno'));
  await waitFor(() => expect(screen.queryByText(/Bruno/)).toBeNull());
});

test('a sign-out while offline keeps no token, and ends it once the server is back', async () => {
  const owner = await (await world.practice()).owner();
  await openApp(owner);
  await setAirplaneMode(true);
  await act(signOut);
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify([rows, [...SecureStore.keychain]])).not.toContain(owner.token);

  await restartApp();
  await setAirplaneMode(false);
  await waitFor(async () => expect((await owner.attempt(getMe)).status).toBe(401));
  await waitFor(async () =>
    expect(String(await AsyncStorage.getAllKeys())).not.toMatch('signed-out'),
  );
});
