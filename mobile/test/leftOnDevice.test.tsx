import AsyncStorage from '@react-native-async-storage/async-storage';
import { detachAccount } from '@vetpractice/contract/auth';
import { createRecord } from '@vetpractice/contract/records';
import { disk } from 'expo-file-system';
import { centre } from 'expo-notifications';
import { keychain } from 'expo-secure-store';

import { startSession } from '@/services/session';

import { pdfSaying, upload } from '../../server/test/fixtures/files';
import { vaccinatedDog } from '../../server/test/fixtures/vaccinations';
import { act, openApp, restartApp, screen, waitFor, world } from './app';

jest.mock('sharp', () => ({}));

async function leftOnDevice() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return {
    files: disk.size,
    reminders: centre.scheduled.size,
    namesThePet: JSON.stringify(rows).includes('Bruno'),
  };
}

const NOTHING = { files: 0, reminders: 0, namesThePet: false };

async function ownerWhoReadAFile() {
  const practice = await world.practice();
  const owner = await practice.owner();
  const { id } = await vaccinatedDog(practice, owner, [{ validUntil: '2027-06-30' }]);
  const fileUrl = (await upload(practice.manager, pdfSaying('Blood count'))).body.url;
  const body = { type: 'blood', title: 'Blood count', date: '2027-01-04', fileUrl } as const;
  const record = await practice.manager.call(createRecord, { params: { id }, body });
  await openApp(owner, `/record/${record.id}`);
  await waitFor(async () =>
    expect(await leftOnDevice()).toEqual({ files: 1, reminders: 1, namesThePet: true }),
  );
  return { practice, owner };
}

test("an account that the practice detaches keeps none of the pet's files or reminders", async () => {
  const { practice, owner } = await ownerWhoReadAFile();
  await practice.manager.call(detachAccount, { params: { id: owner.clientId } });
  await waitFor(async () => expect(await leftOnDevice()).toEqual(NOTHING));
});

test('the next user to sign in wipes what a user left whose token the phone lost', async () => {
  const { practice } = await ownerWhoReadAFile();
  keychain.clear();
  await restartApp();
  await screen.findByLabelText('E-mail address');

  const { token, user } = await practice.owner();
  await act(() => startSession(token, user));
  await screen.findByText('Add your first pet');
  expect(await leftOnDevice()).toEqual(NOTHING);
});
