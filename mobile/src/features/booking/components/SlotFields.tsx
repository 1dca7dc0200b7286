import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField } from '@/components/form/NumberFields';

export const USUAL_SLOT = { durationMin: 20, capacity: 1 };

export function DurationField(): ReactElement {
  const { t } = useTranslation();
  return <NumberField label={t('booking.field.durationMin')} />;
}

export function CapacityField(): ReactElement {
  const { t } = useTranslation();
  return <NumberField label={t('booking.field.capacity')} help={t('booking.field.capacityHelp')} />;
}
