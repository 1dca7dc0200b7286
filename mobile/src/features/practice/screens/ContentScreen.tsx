import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/common';
import { Cells, TabPage } from '@/components/layout';
import { useStaffLink } from '@/hooks';

import { MENU_ICONS } from '../services/menu';

const MENU = [
  { group: 'calendar', pages: ['hours', 'closures', 'requests'] },
  { group: 'owners', pages: ['invite', 'templates', 'articles'] },
  { group: 'practice', pages: ['displays', 'practice', 'team'] },
] as const;
const FOR_MANAGERS = ['practice', 'team'];

export function ContentScreen(): ReactElement {
  const { t } = useTranslation();
  const { manager } = useStaffLink();
  return (
    <TabPage title={t('app.tabs.content')}>
      <Cells minWidth={320}>
        {MENU.map(({ group, pages }) => (
          <RowGroup key={group} title={t(`practice.menuGroups.${group}`)}>
            {pages
              .filter((page) => manager || !FOR_MANAGERS.includes(page))
              .map((page) => (
                <Row
                  key={page}
                  icon={MENU_ICONS[page]}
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
