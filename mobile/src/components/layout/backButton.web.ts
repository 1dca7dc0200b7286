import type { NavigationAction } from '@react-navigation/native';

/** The router answers the browser's button by resetting to the state of the page before. */
export function isGoingBack({ type }: NavigationAction): boolean {
  return type === 'RESET';
}

/** By the time a page refuses to be left, the browser has already changed the address. */
export function undoBrowserBack(prevented: NavigationAction): void {
  if (isGoingBack(prevented)) history.forward();
}
