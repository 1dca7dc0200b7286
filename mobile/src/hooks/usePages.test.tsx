import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { createClient, listClients, updateClient } from '@vetpractice/contract/pets';

import { queryClient } from '@/services/queries';

import { act, waitFor, world } from '../../test/app';
import { usePages } from './useRead';

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

test('reaching the end of a list while it refreshes loses neither the change nor the next page', async () => {
  const { manager } = await world.practice();
  const params = await manager.call(createClient, { body: { name: 'Ada' } });
  await manager.call(createClient, { body: { name: 'Ben' } });
  const { result, rerender } = renderHook(
    () => usePages(listClients, { query: { limit: 1 } }, { token: manager.token }),
    { wrapper },
  );
  const names = () => result.current.items.map(({ name }) => name);
  await waitFor(() => expect(names()).toEqual(['Ada']));

  await manager.call(updateClient, { params, body: { phone: '030 5550123' } });
  act(() => void result.current.refetch());
  rerender({});
  act(() => result.current.loadMore());

  await waitFor(() => expect(names()).toEqual(['Ada', 'Ben']));
  expect(result.current.items[0].phone).toBe('030 5550123');
});
