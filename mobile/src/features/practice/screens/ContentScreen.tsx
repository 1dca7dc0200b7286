import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/common';
import { Cells, TabPage } from '@/components/layout';
import { useStaffLink } from '@/hooks';

const MENU = [
  {
    group: 'calendar',
    rows: [
      { page: 'hours', icon: 'time-outline' },
      { page: 'closures', icon: 'calendar-clear-outline' },
      { page: 'requests', icon: 'file-tray-outline' },
    ],
  },
  {
    group: 'owners',
    rows: [
      { page: 'invite', icon: 'mail-outline' },
      { page: 'templates', icon: 'document-text-outline' },
      { page: 'articles', icon: 'book-outline' },
    ],
  },
  {
    group: 'practice',
    rows: [
      { page: 'displays', icon: 'qr-code-outline' },
      { page: 'practice', icon: 'options-outline', forManagers: true },
      { page: 'team', icon: 'people-outline', forManagers: true },
    ],
  },
] as const;

export function ContentScreen(): ReactElement {
  const { t } = useTranslation();
  const { manager } = useStaffLink();
  return (
    <TabPage title={t('app.tabs.content')}>
      <Cells minWidth={320}>
        {MENU.map(({ group, rows }) => (
          <RowGroup key={group} title={t(`practice.menuGroups.${group}`)}>
            {rows
              .filter((row) => manager || !('forManagers' in row))
              .map(({ page, icon }) => (
                <Row
                  key={page}
                  icon={icon}
                  title={t(`practice.menu.${page}.title`)}
                  subtitle={t(`practice.menu.${page}.hint`)}
                  onPress={() => router.push(`/staff/${page}`)}
                />
              ))}
          </RowGroup>
        ))}
      </Cells>
    </TabPage>
  );
}
