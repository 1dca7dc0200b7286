import { create } from 'zustand';

type AnimatedParts = typeof import('./animated');

/** The sheet and the toasts, once loaded. */
export const useAnimatedParts = create<Partial<AnimatedParts>>(() => ({}));

export function loadAnimatedParts(onLoaded?: (parts: AnimatedParts) => void): void {
  import('./animated').then(
    (parts) => {
      useAnimatedParts.setState({ SheetSurface: parts.SheetSurface, ToastStack: parts.ToastStack });
      onLoaded?.(parts);
    },
    // The connection dropped during a first visit; the next sheet or toast asks again.
    () => undefined,
  );
}
