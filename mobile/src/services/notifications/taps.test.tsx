import { createPlanItem } from '@vetpractice/contract/plans';
import {
  addNotificationResponseReceivedListener,
  centre,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications';

import { vaccinatedDog } from '../../../../server/test/fixtures/vaccinations';
import { act, openApp, restartApp, screen, waitFor, world } from '../../../test/app';

test('a tapped reminder opens its page, from a cold start and while the app runs', async () => {
  const practice = await world.practice();
  const owner = await practice.owner();
  const { id } = await vaccinatedDog(practice, owner, [{}]);
  await practice.manager.call(createPlanItem, {
    params: { id },
    body: { kind: 'home_task', title: 'Ear drops', dueAt: '2027-02-11T11:00:00Z' },
  });
  const tapOn = (title: string) => ({
    notification: {
      request: [...centre.scheduled.values()].find(({ content }) => content.title === title),
    },
  });
  await openApp(owner);
  await waitFor(() => expect(centre.scheduled.size).toBe(3));

  jest.mocked(getLastNotificationResponse).mockReturnValueOnce(tapOn('Bruno: vaccination due'));
  const app = await restartApp();
  await screen.findByText('Vaccination certificate');
  expect(app.getPathnameWithParams()).toBe(`/pet/${id}?tab=vaccinations`);
  // Or the next start would open it again.
  expect(clearLastNotificationResponse).toHaveBeenCalledTimes(1);

  const [onTap] = jest.mocked(addNotificationResponseReceivedListener).mock.lastCall;
  act(() => onTap(tapOn('Bruno: Ear drops')));
  await screen.findByRole('checkbox', { name: 'Mark done: Ear drops' });
});
