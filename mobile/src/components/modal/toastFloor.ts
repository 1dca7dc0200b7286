import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

/** How far up from the screen's edge the page in front has things pinned. Unset on other pages. */
export const useToastFloor = create<{ floor?: number }>(() => ({}));

/** Keeps toasts above a page's pinned buttons and the tabs. */
export function useToastsAbove(floor: number): void {
  useFocusEffect(
    useCallback(() => {
      useToastFloor.setState({ floor });
      return () => useToastFloor.setState({ floor: undefined });
    }, [floor]),
  );
}
