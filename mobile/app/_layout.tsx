import { lazy, type ComponentType } from 'react';

import { PageStack } from '@/components/layout/PageStack';
import { OwnerHosts } from '@/features/auth/components/OwnerHosts';
import { CallHost } from '@/features/checkin/components/CallHost';
import { CheckinRoot } from '@/features/checkin/components/CheckinRoot';
import { AppRoot } from '@/providers/AppRoot';

const ReminderHost = lazy(async () => ({
  default: (await import('@/features/reminders/components/ReminderHost')).ReminderHost,
}));

const OWNER_HOSTS: ComponentType[] = [ReminderHost, CallHost];

export default function RootLayout(): React.JSX.Element {
  return (
    <AppRoot>
      <PageStack />
      <CheckinRoot />
      <OwnerHosts hosts={OWNER_HOSTS} />
    </AppRoot>
  );
}
