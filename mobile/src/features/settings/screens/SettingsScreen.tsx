import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonAvatar, Row, RowGroup } from '@/components/common';
import { FormPage } from '@/components/layout';
import { confirm } from '@/components/modal';
import { FileLockSetting } from '@/features/records/components/FileLockSetting';
import { RemindersRow } from '@/features/reminders/components/RemindersRow';
import { useOwnerPractices, useUser } from '@/hooks';
import { signOut } from '@/services/signOut';

import { LanguageRow } from '../components/LanguageRow';
import { WorkRows } from '../components/WorkRows';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const isClient = useOwnerPractices().length > 0;

  const askToSignOut = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('settings.signOutQuestion'),
      message: t('settings.signOutEffect'),
      confirmLabel: t('settings.signOut'),
    });
    if (agreed) await signOut();
  };

  return (
    <FormPage title={t('common.settings')}>
      <RowGroup>
        <Row
          leading={<PersonAvatar name={user.name} size={56} />}
          title={user.name}
          subtitle={user.email}
          onPress={() => router.push('/settings/profile')}
        />
      </RowGroup>
      <WorkRows />
      <RowGroup title={t('settings.preferences')}>
        <Row
          icon="business-outline"
          title={t('settings.practices.title')}
          subtitle={
            user.links.map((link) => link.practice.name).join(', ') || t('settings.practices.none')
          }
          onPress={() => router.push('/settings/practices')}
        />
        <LanguageRow />
        {isClient && <RemindersRow />}
      </RowGroup>
      <FileLockSetting />
      <RowGroup title={t('settings.account')}>
        <Row
          icon="log-out-outline"
          title={t('settings.signOut')}
          onPress={() => void askToSignOut()}
        />
        <Row
          icon="trash-outline"
          tone="bad"
          title={t('settings.delete.title')}
          onPress={() => router.push('/settings/delete')}
        />
      </RowGroup>
    </FormPage>
  );
}
