import { lazy, type ComponentType } from 'react';

import { PageStack } from '@/components/layout/PageStack';
import { OwnerHosts } from '@/features/auth/components/OwnerHosts';
import { CallHost } from '@/features/checkin/components/CallHost';
import { CheckinRoot } from '@/features/checkin/components/CheckinRoot';
// These two wipe what they keep at sign-out, also in a run that never opened a file.
import '@/features/files/services/keptFiles';
import '@/features/records/services/fileLock';
import { AppRoot } from '@/providers/AppRoot';

const ReminderHost = lazy(async () => ({
  default: (await import('@/features/reminders/components/ReminderHost')).ReminderHost,
}));

export { CrashScreen as ErrorBoundary } from '@/providers/CrashScreen';

const OWNER_HOSTS: ComponentType[] = [
  lazy(async () => ({
    default: (await import('@/features/records/components/FileKeeper')).FileKeeper,
  })),
  ReminderHost,
  CallHost,
];

export default function AppFrame(): React.JSX.Element {
  return (
    <AppRoot>
      <PageStack />
      <CheckinRoot />
      <OwnerHosts hosts={OWNER_HOSTS} />
    </AppRoot>
  );
}
