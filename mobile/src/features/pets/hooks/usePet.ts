import { getHome } from '@vetpractice/contract/home';
import { getPet, type Pet } from '@vetpractice/contract/pets';
import { useLocalSearchParams } from 'expo-router';

import type { ReadState } from '@/components/common';
import { useMode, useRead } from '@/hooks';
import { hasCode } from '@/services/api';

/** The route's pet. An owner's comes with Home too, so it opens at once, and offline. */
export function usePet(): ReadState<Pet & { identityLocked?: boolean }> {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getPet, { params: { id } });
  const home = useRead(getHome, {}, { enabled: useMode() === 'owner' });
  const listed = home.data?.pets.find((pet) => pet.id === id);
  const { data, error, dataUpdatedAt, refetch } = query;
  if (!listed || dataUpdatedAt >= home.dataUpdatedAt || hasCode(error, 'not_found')) return query;
  return { data: { ...data, ...listed }, dataUpdatedAt: home.dataUpdatedAt, error, refetch };
}
