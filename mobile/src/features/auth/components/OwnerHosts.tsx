import { Suspense, useEffect, useState } from 'react';
import type { ComponentType, ReactNode } from 'react';

import { afterHome } from '@/services/afterHome';
import { pushGateway } from '@/services/live';
import { ownerLinks, useSession } from '@/services/session';

const AFTER_FIRST_PAINT_MS = 400;

function LateHosts({ hosts }: { hosts: readonly ComponentType[] }): ReactNode {
  const [due, setDue] = useState(false);
  useEffect(
    () =>
      afterHome(AFTER_FIRST_PAINT_MS, () => {
        setDue(true);
        // Offline this fails, and the next start tries again.
        void Promise.allSettled([pushGateway.register()]);
      }),
    [],
  );

  if (!due) return null;
  return hosts.map((Host, index) => (
    <Suspense key={index}>
      <Host />
    </Suspense>
  ));
}

/** Mounts what runs for a pet owner whichever page is open, in either mode. */
export function OwnerHosts({ hosts }: { hosts: readonly ComponentType[] }): ReactNode {
  const ownerId = useSession(({ user }) => (user && ownerLinks(user).length > 0 ? user.id : null));
  return ownerId && <LateHosts key={ownerId} hosts={hosts} />;
}
