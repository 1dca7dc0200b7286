import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

/** How far up from the screen's edge the page in front has things pinned. Unset on other pages. */
export const useToastFloor = create<{ floor?: number }>(() => ({}));

/** Keeps toasts above a page's pinned buttons and the tabs. */
export function useToastsAbove(floor: number): void {
  useFocusEffect(
    useCallback(() => {
      const own = { floor };
      useToastFloor.setState(own, true);
      return () => {
        // The next page may have come to the front before this one hears that it left.
        if (useToastFloor.getState() === own) useToastFloor.setState({}, true);
      };
    }, [floor]),
  );
}
