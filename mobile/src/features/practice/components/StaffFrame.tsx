import { router, useSegments } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Inline, SideBar, type Tab, TabFrame, useIsWide } from '@/components/layout';
import { PageStack } from '@/components/layout/PageStack';

const TABS = [
  { name: 'today', icon: 'today' },
  { name: 'patients', icon: 'paw' },
  { name: 'billing', icon: 'receipt' },
  { name: 'content', icon: 'albums' },
] as const;

type StaffTab = Tab & (typeof TABS)[number];

function useStaffTabs(): StaffTab[] {
  const { t } = useTranslation();
  return TABS.map((tab) => ({ ...tab, label: t(`app.tabs.${tab.name}`) }));
}

export function StaffTabs(): ReactElement {
  return <TabFrame tabs={useStaffTabs()} />;
}

function StaffSideBar(): ReactElement {
  const segments: string[] = useSegments();
  const shown = segments.includes('(tabs)') ? segments.at(-1) : undefined;
  // A pushed page belongs to the tab that it was opened from.
  const [origin, setOrigin] = useState('');
  if (shown && shown !== origin) setOrigin(shown);
  const open = ({ name }: StaffTab): void =>
    shown ? router.navigate(`/staff/${name}`) : router.dismissTo(`/staff/${name}`);
  return <SideBar tabs={useStaffTabs()} active={origin} onOpen={open} />;
}

/** On a PC, Today is one click away from every page. */
export function StaffFrame(): ReactElement {
  return (
    <Inline fill wrap={false} gap="none" align="stretch">
      {useIsWide() && <StaffSideBar />}
      <Column fill gap="none">
        <PageStack />
      </Column>
    </Inline>
  );
}
