import AsyncStorage from '@react-native-async-storage/async-storage';

import {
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
