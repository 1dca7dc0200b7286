import { getHome } from '@vetpractice/contract/home';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, IconDisc, ListCard, MessageView, NoDataView, Section } from '@/components/common';
import { FormPage } from '@/components/layout';
import { useFormat, useMode, useOwnerPractices, useRead } from '@/hooks';
import { askToNotify, useNotificationPermission } from '@/services/notifications';
import { openSystemSettings } from '@/services/systemSettings';

import { KIND_ICONS } from '../components/kindIcons';
import { ReminderTimes } from '../components/ReminderTimes';
import { useComingReminders } from '../hooks/useComingReminders';
import { useReminderSettings } from '../hooks/useReminderSettings';
import { DELIVERS_WHEN_CLOSED } from '../services/delivery';

function DeliveryNote(): ReactElement | null {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const blocked = permission !== undefined && permission !== 'granted';
  if (DELIVERS_WHEN_CLOSED && !blocked) return null;
  const allow = permission === 'undecided' ? askToNotify : openSystemSettings;
  return (
    <Callout
      message={t(DELIVERS_WHEN_CLOSED ? 'reminders.blocked' : 'reminders.browser')}
      action={
        blocked && allow ? { label: t('reminders.allow'), onPress: () => void allow() } : undefined
      }
    />
  );
}

function ComingList(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useRead(getHome);
  const coming = useComingReminders();
  const opensTargets = useMode() === 'owner';
  const isClient = useOwnerPractices().length > 0;
  if (!coming && isClient) return <NoDataView query={home} />;
  if (!coming?.length) {
    return (
      <MessageView
        icon="notifications-outline"
        title={t('reminders.noneTitle')}
        message={t('reminders.none')}
      />
    );
  }
  return (
    <Section title={t('reminders.coming')}>
      {coming.map(({ id, kind, at, title, body, target }) => (
        <ListCard
          key={id}
          overline={format.stamp(at)}
          leading={<IconDisc name={KIND_ICONS[kind]} />}
          title={title}
          summary={body}
          onPress={opensTargets ? () => router.push(target as Href) : undefined}
        />
      ))}
    </Section>
  );
}

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings, save } = useReminderSettings();
  return (
    <FormPage title={t('reminders.title')}>
      <DeliveryNote />
      {settings && <ReminderTimes settings={settings} onChange={save} />}
      <ComingList />
    </FormPage>
  );
}
