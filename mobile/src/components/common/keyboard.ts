import type { RefObject } from 'react';
import type { View } from 'react-native';

// A phone moves focus and handles a plugged-in keyboard itself. The web twin does that by hand.

/** On a phone the return key sends a form only from its last field. */
export const ENTER_ALWAYS_SUBMITS: boolean = false;

export function useControlKeys(): void {}

export function usePageFocus(_page: RefObject<View | null>): void {}

export function useReturnFocus(): void {}
