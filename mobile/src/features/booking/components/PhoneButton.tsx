import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { dial } from '@/utils/dial';

/** Shows nothing without a number. */
export function PhoneButton({ phone }: { phone: string | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!phone) return null;
  const label = t('booking.phone', { phone });
  return (
    <Button
      compact
      variant="outline"
      icon="call-outline"
      label={label}
      onPress={() => dial(phone)}
    />
  );
}
