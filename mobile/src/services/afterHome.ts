import { getHome } from '@vetpractice/contract/home';

import { queryClient, readKey } from './queries';

const LOOK_EVERY_MS = 100;

function homeIsLoading(): boolean {
  const home = queryClient.getQueryState(readKey(getHome, undefined));
  return home?.fetchStatus === 'fetching' && home.data === undefined;
}

/**
 * Runs `step` `ms` after Home has stopped waiting for its data, so that on a slow line it does not
 * compete with the first screen. The returned function calls it off.
 */
export function afterHome(ms: number, step: () => void): () => void {
  let timer = setTimeout(look, LOOK_EVERY_MS);
  function look(): void {
    timer = homeIsLoading() ? setTimeout(look, LOOK_EVERY_MS) : setTimeout(step, ms);
  }
  return () => clearTimeout(timer);
}
