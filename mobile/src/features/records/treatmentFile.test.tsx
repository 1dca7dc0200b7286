import { createPet } from '@vetpractice/contract/pets';
import { createPlanItem } from '@vetpractice/contract/plans';
import { createRecord, listRecords } from '@vetpractice/contract/records';
import { getDocumentAsync } from 'expo-document-picker';
import { disk } from 'expo-file-system';
import { createUploadTask } from 'expo-file-system/legacy';
import { authenticateAsync } from 'expo-local-authentication';

import { endSession } from '@/services/session';

import {
  act,
  fill,
  openApp,
  press,
  restartApp,
  screen,
  setAirplaneMode,
  setAppState,
  waitFor,
  world,
} from '../../../test/app';

jest.mock('expo-file-system/legacy', () => ({
  FileSystemUploadType: { BINARY_CONTENT: 0 },
  createUploadTask: jest.fn(),
}));

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

async function patient() {
  const { manager, ...practice } = await world.practice();
  const owner = await practice.owner();
  const { id } = await owner.call(createPet, { body: { name: 'Bruno', species: 'dog' } });
  return { manager, owner, id, params: { id } };
}

test('Acceptance check 10: offline, a viewed X-ray shows with its stamp and booking is off', async () => {
  const { manager, owner, id, params } = await patient();
  disk.set('file:///cache/DocumentPicker/hip.png', ONE_PIXEL_PNG);
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri: 'file:///cache/DocumentPicker/hip.png', name: 'hip.png' }],
  });
  createUploadTask.mockImplementation((_url, uri, { headers }) => ({
    cancelAsync: async () => undefined,
    async uploadAsync() {
      const { status, bytes } = await world.anonymous.send(
        'POST',
        '/files',
        disk.get(uri),
        headers,
      );
      return { status, body: bytes.toString() };
    },
  }));
  createUploadTask.mockReturnValueOnce({
    cancelAsync: async () => undefined,
    uploadAsync: async () => ({ status: 502, body: '<html>Bad Gateway</html>' }),
  });
  await openApp(manager, `/staff/pet/${id}?tab=file`);
  await press('Add record');
  await press('X-ray', 'radio');
  await fill('Title', 'Left hip');
  await press('Choose a file');
  await screen.findByText("You're offline");
  await press('Try again');
  await screen.findByText('Uploaded');
  await press('Save');
  await screen.findByRole('button', { name: /Left hip/ });
  await waitFor(() => expect([...disk.keys()]).toEqual([]));
  const [record] = (await owner.call(listRecords, { params, query: {} })).items;

  await openApp(owner, `/pet/${id}`);
  await press(/Left hip/);
  await screen.findByText('Saved on this device for offline reading');
  await setAirplaneMode(true);
  await restartApp(`/record/${record.id}`);
  const { uri } = (await screen.findByLabelText('Left hip')).props.source;
  expect(disk.get(uri).equals(ONE_PIXEL_PNG)).toBe(true);
  expect(screen.getByText(/^Last updated: /)).toBeVisible();

  await restartApp('/appointments');
  expect(await screen.findAllByRole('button', { name: /^Book/, disabled: true })).not.toEqual([]);
  await act(endSession);
  expect(disk.has(uri)).toBe(false);
});

test('Acceptance check 11: a weekly home task, once done, is due again 7 days later', async () => {
  const { manager, owner, id, params } = await patient();
  await manager.call(createPlanItem, {
    params,
    body: { kind: 'home_task', title: 'Ear drops', dueAt: '2027-01-08T08:00:00Z', repeatDays: 7 },
  });
  await openApp(owner, `/pet/${id}?tab=plan`);
  await screen.findByText('Overdue');
  await press('Mark done: Ear drops', 'checkbox');
  expect(await screen.findByText(/^Done 11 Jan 2027/)).toBeVisible();
  expect(screen.getByText(/^Due 18 Jan 2027/)).toBeVisible();
  const boxes = screen.getAllByRole('checkbox', { name: 'Mark done: Ear drops' });
  expect(boxes.map((box) => box.props.accessibilityState.checked).sort()).toEqual([false, true]);
});

test('the lock hides the file after the app was in the background, until it is passed', async () => {
  const { manager, owner, id, params } = await patient();
  const body = { type: 'finding', title: 'Lameness', date: '2027-01-04' } as const;
  const record = await manager.call(createRecord, { params, body });
  await openApp(owner, '/settings');
  const toggle = () => screen.getByLabelText('Lock the treatment file');
  await waitFor(() => expect(toggle().props.disabled).toBeFalsy());
  await act(async () => toggle().props.onChange({ nativeEvent: { value: true } }));
  await waitFor(() => expect(authenticateAsync).toHaveBeenCalled());

  await restartApp(`/pet/${id}`);
  await screen.findByText('Lameness');
  setAppState('background');
  setAppState('active');
  await screen.findByText('The file is locked');

  await restartApp(`/record/${record.id}`);
  authenticateAsync.mockResolvedValueOnce({ success: false });
  await press('Unlock');
  await waitFor(() => expect(authenticateAsync).toHaveBeenCalledTimes(2));
  expect(screen.queryByText('Lameness')).toBeNull();
  await press('Unlock');
  expect(await screen.findByText('Lameness')).toBeVisible();
});
