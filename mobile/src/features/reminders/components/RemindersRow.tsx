import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common';

export function RemindersRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      icon="notifications-outline"
      title={t('reminders.title')}
      subtitle={t('reminders.summary')}
      onPress={() => router.push('/settings/reminders')}
    />
  );
}
