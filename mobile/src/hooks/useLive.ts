import type { LiveEvent } from '@vetpractice/contract/live';
import { useEffect } from 'react';

import { connectLive, pushGateway, useLiveStatus } from '@/services/live';

import { useStableCallback } from './useStableCallback';

export function useLiveEvent<Type extends LiveEvent['type']>(
  type: Type,
  handler: (event: Extract<LiveEvent, { type: Type }>) => void,
): void {
  const handle = useStableCallback((event: LiveEvent) => {
    if (event.type === type) handler(event as Extract<LiveEvent, { type: Type }>);
  });
  useEffect(() => pushGateway.onMessage(handle), [handle]);
}

/** True while no live message can arrive, so a screen that depends on them has to poll. */
export function useGatewaySilent(): boolean {
  return useLiveStatus((status) => status.silent);
}

/** Holds the live channel open for a token. The app does it for the user; a display for itself. */
export function useLiveConnection(token: string | null, onUnauthorized: () => void): void {
  const refused = useStableCallback(onUnauthorized);
  useEffect(() => (token ? connectLive(token, refused) : undefined), [token, refused]);
}
