import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { act, openApp, press, screen, waitFor, within, world } from '../../../test/app';
import { showToast } from './showToast';

test('a toast offers its action, and lays no gesture root over the page', async () => {
  const practice = await world.practice();
  await openApp(await practice.owner());
  await screen.findByRole('tab', { name: /Home/ });
  const onPress = jest.fn();

  act(() => showToast('Marked as given', 'good', { label: 'Undo', onPress }));
  await screen.findByText('Marked as given');

  for (const root of screen.UNSAFE_getAllByType(GestureHandlerRootView)) {
    expect(within(root).getByText('Marked as given')).toBeTruthy();
    expect(within(root).getByRole('tab', { name: /Home/ })).toBeTruthy();
  }
  await press('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
  await waitFor(() => expect(screen.queryByText('Marked as given')).toBeNull());
});
