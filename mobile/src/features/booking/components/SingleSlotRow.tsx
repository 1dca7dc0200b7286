import { withdrawSlot, type Slot } from '@vetpractice/contract/booking';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, RowGroup } from '@/components/common';
import { confirm } from '@/components/modal';
import { useWrite } from '@/hooks';

import { useWhen } from '../hooks/useWhen';

export const SingleSlotRow = memo(function SingleSlotRow({ slot }: { slot: Slot }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen(slot);
  const withdraw = useWrite(withdrawSlot);
  const askAndWithdraw = async (): Promise<void> => {
    const sure = await confirm({
      title: t('booking.single.withdrawAsk'),
      message: t('booking.hours.bookingsStay'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (sure) await withdraw.run({ params: { id: slot.id } });
  };
  return (
    <RowGroup>
      <Row
        title={when}
        subtitle={t('booking.single.summary', { ...slot })}
        control={
          <IconButton
            icon="trash-outline"
            label={t('booking.single.withdraw', { when })}
            onPress={() => void askAndWithdraw()}
          />
        }
      />
    </RowGroup>
  );
});
