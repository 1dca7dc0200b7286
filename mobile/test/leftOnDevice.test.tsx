import AsyncStorage from '@react-native-async-storage/async-storage';
import { detachAccount } from '@vetpractice/contract/auth';
import { getHome } from '@vetpractice/contract/home';
import { createRecord } from '@vetpractice/contract/records';
import { disk, File } from 'expo-file-system';
import { centre } from 'expo-notifications';
import { keychain } from 'expo-secure-store';

import { queryClient, readKey } from '@/services/queries';
import { endSession, startSession } from '@/services/session';

import { pdfSaying, upload } from '../../server/test/fixtures/files';
import { vaccinatedDog } from '../../server/test/fixtures/vaccinations';
import { act, openApp, press, restartApp, screen, waitFor, world } from './app';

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

async function recordOfADog(practice, owner) {
  const { id } = await vaccinatedDog(practice, owner, [{ validUntil: '2027-06-30' }]);
  const fileUrl = (await upload(practice.manager, pdfSaying('Blood count'))).body.url;
  const body = { type: 'blood', title: 'Blood count', date: '2027-01-04', fileUrl } as const;
  return practice.manager.call(createRecord, { params: { id }, body });
}

async function ownerWhoReadAFile() {
  const practice = await world.practice();
  const owner = await practice.owner();
  const record = await recordOfADog(practice, owner);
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

test("a vet who keeps pets does not lose a patient's open file to the sweep of their own", async () => {
  const practice = await world.practice();
  const vet = await practice.owner({ email: (await practice.staff({}, 'vet')).email });
  await recordOfADog(practice, vet);
  const record = await recordOfADog(practice, await practice.owner());
  await openApp(vet, `/record/${record.id}`);
  await waitFor(async () => expect(await leftOnDevice()).toMatchObject({ files: 1, reminders: 1 }));

  await act(() => queryClient.refetchQueries({ queryKey: readKey(getHome, {}) }));
  await act(() => new Promise(setImmediate));
  expect(disk.size).toBe(1);
});

test('a question that is open when the session ends does not stay over Welcome', async () => {
  await openApp(await (await world.practice()).owner(), '/settings');
  await press('Sign out');
  await screen.findByRole('button', { name: 'Cancel' });
  await act(() => endSession());
  await screen.findByLabelText('E-mail address');
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('staff keep no copy of a file, whether they close it before or after it has arrived', async () => {
  const practice = await world.practice();
  const record = await recordOfADog(practice, await practice.owner());
  await openApp(practice.manager, `/record/${record.id}`);
  await screen.findByLabelText('Blood count');
  expect(disk.size).toBe(1);
  await press('Back');
  await waitFor(() => expect(disk.size).toBe(0));

  let arrive;
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementationOnce(
      (_url, target) => new Promise((resolve) => (arrive = () => resolve(target.write('%PDF')))),
    );
  await restartApp(`/record/${record.id}`);
  await waitFor(() => expect(arrive).toBeDefined());
  await press('Back');
  await waitFor(() => expect(screen.queryByText('Blood count')).toBeNull());
  arrive();
  expect(disk.size).toBe(1);
  await waitFor(() => expect(disk.size).toBe(0));
});
