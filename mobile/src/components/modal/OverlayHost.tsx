import { type ReactElement, useEffect, useId } from 'react';
import { create } from 'zustand';

import { ConfirmDialog } from './ConfirmDialog';
import { loadAnimatedParts, useAnimatedParts } from './useAnimatedParts';

/** Late enough not to compete with the first screen, soon enough to be there when offline. */
const PRELOAD_AFTER_MS = 1000;

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Shows toasts and dialogs. A modal covers everything outside it, so each one mounts a host of its
 * own, and the newest takes over.
 */
export function OverlayHost({ inModal = false }: { inModal?: boolean }): ReactElement | null {
  const id = useId();
  const onTop = useHosts(({ ids }) => ids.at(-1) === id);
  const { ToastStack } = useAnimatedParts();

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    const preload = setTimeout(() => loadAnimatedParts(), PRELOAD_AFTER_MS);
    return () => {
      clearTimeout(preload);
      useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    };
  }, [id]);

  if (!onTop) return null;
  return (
    <>
      <ConfirmDialog />
      {ToastStack && <ToastStack inModal={inModal} />}
    </>
  );
}
