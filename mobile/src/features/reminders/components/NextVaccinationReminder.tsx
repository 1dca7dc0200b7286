import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/common';
import { useFormat } from '@/hooks';

import { useComingReminders } from '../hooks/useComingReminders';

export function NextVaccinationReminder({ petId }: { petId: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const next = useComingReminders()?.find(
    (reminder) => reminder.kind === 'vaccination' && reminder.petId === petId,
  );
  if (!next) return null;
  return (
    <RowGroup>
      <Row
        icon="notifications-outline"
        title={t('reminders.next', { when: format.stamp(next.at) })}
        onPress={() => router.push('/settings/reminders')}
      />
    </RowGroup>
  );
}
