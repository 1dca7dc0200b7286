import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Button, type ButtonProps } from '@/components/common';
import { requireOnline, useOnline } from '@/hooks';

import { openBooking, type BookingParams } from '../services/links';

type BookButtonProps = Partial<Omit<ButtonProps, 'onPress' | 'disabled'>> & {
  params?: BookingParams;
};

/** Offline it is disabled, and a tap on it says why. */
export function BookButton({ params, ...button }: BookButtonProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={requireOnline}>
      <Button
        label={t('booking.book')}
        icon="calendar-outline"
        {...button}
        disabled={!online}
        onPress={() => openBooking(params)}
      />
    </Pressable>
  );
}
