import {
  cancelAppointment,
  cancelDeadline,
  moveRefusal,
  type Appointment,
} from '@vetpractice/contract/booking';
import type { Practice } from '@vetpractice/contract/practice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, Text } from '@/components/common';
import { confirm, showToast } from '@/components/modal';
import { requireOnline, useFormat, useNow, useWrite } from '@/hooks';

import { BookButton } from '../BookButton';
import { PhoneButton } from '../PhoneButton';

/** Move and Cancel or, past the limit, why not and whom to ring. */
export function OwnerChanges({
  visit,
  practice,
}: {
  visit: Appointment;
  practice: Practice;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const cancel = useWrite(cancelAppointment);
  const refusal = moveRefusal('cancel', 'owner', visit, practice, useNow());

  if (refusal === 'cancel_too_late') {
    return (
      <>
        <Callout
          title={t('booking.limit.passed')}
          message={t('booking.limit.callUs', { count: practice.cancelHours })}
        />
        <PhoneButton phone={practice.phone} />
      </>
    );
  }
  if (refusal) return null;

  const askAndCancel = async (): Promise<void> => {
    if (!requireOnline()) return;
    const sure = await confirm({
      title: t('booking.cancel.ask'),
      message: `${visit.petName}, ${format.dateTime(visit.start, practice)}`,
      cancelLabel: t('booking.cancel.keep'),
      confirmLabel: t('booking.cancel.yes'),
      destructive: true,
    });
    if (sure && (await cancel.run({ params: { id: visit.id }, body: {} })).ok) {
      showToast(t('booking.cancel.done'), 'good');
    }
  };
  const deadline = format.dateTime(cancelDeadline(visit.start, practice.cancelHours), practice);
  return (
    <>
      <BookButton
        variant="outline"
        icon="swap-horizontal-outline"
        label={t('booking.move.title')}
        params={{ moveId: visit.id }}
      />
      <Button
        variant="quietDanger"
        label={t('booking.cancel.action')}
        busy={cancel.busy}
        onPress={() => void askAndCancel()}
      />
      <Text variant="caption" centered>
        {t('booking.limit.until', { when: deadline })}
      </Text>
    </>
  );
}
