import type { NavigationAction } from '@react-navigation/native';

/** Android's button, or the swipe from an iPhone's edge. */
export function isGoingBack({ type }: NavigationAction): boolean {
  return type === 'GO_BACK' || type === 'POP';
}

export function undoBrowserBack(_prevented: NavigationAction): void {}
