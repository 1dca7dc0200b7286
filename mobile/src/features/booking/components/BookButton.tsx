import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/common';
import { OnlineButton } from '@/components/common/OnlineButton';

import { openBooking, type BookingParams } from '../services/links';

type BookButtonProps = Partial<Omit<ButtonProps, 'onPress' | 'disabled'>> & {
  params?: BookingParams;
};

export function BookButton({ params, ...button }: BookButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OnlineButton
      label={t('booking.book')}
      icon="calendar-outline"
      {...button}
      onPress={() => openBooking(params)}
    />
  );
}
