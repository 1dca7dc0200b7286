import type { ComponentType } from 'react';

import { PageStack } from '@/components/layout/PageStack';
import { OwnerHosts } from '@/features/auth/components/OwnerHosts';
import { AppRoot } from '@/providers/AppRoot';

const OWNER_HOSTS: ComponentType[] = [];

export default function RootLayout(): React.JSX.Element {
  return (
    <AppRoot>
      <PageStack />
      <OwnerHosts hosts={OWNER_HOSTS} />
    </AppRoot>
  );
}
