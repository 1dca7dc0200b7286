import { clearClosure, type Closure } from '@vetpractice/contract/booking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { Cells } from '@/components/layout';
import { confirm, showToast } from '@/components/modal';
import { requireOnline, useWrite } from '@/hooks';

import { ReasonSheet } from './ReasonSheet';

/** Moves or cancels all of a closure's appointments together. */
export function ClearClosure({ closure }: { closure: Closure }): ReactElement {
  const { t } = useTranslation();
  const clear = useWrite(clearClosure);
  const [cancelling, setCancelling] = useState(false);
  const params = { id: closure.id };
  const count = closure.appointmentCount;

  const moveAll = async (): Promise<void> => {
    const sure = await confirm({
      title: t('booking.closures.moveAsk', { count }),
      message: t('booking.closures.moveHow'),
      confirmLabel: t('booking.closures.moveYes'),
    });
    if (!sure) return;
    const result = await clear.run({ params, body: { action: 'move' } });
    if (!result.ok) return;
    const { done, left } = result.reply;
    if (left > 0) showToast(t('booking.closures.left', { count: left }), 'bad');
    else showToast(t('booking.closures.moved', { count: done }), 'good');
  };
  return (
    <>
      <Cells>
        <Button
          label={t('booking.closures.moveAll')}
          busy={clear.busy}
          onPress={() => void moveAll()}
        />
        <Button
          variant="outline"
          label={t('booking.closures.cancelAll')}
          onPress={() => setCancelling(requireOnline())}
        />
      </Cells>
      {cancelling && (
        <ReasonSheet
          title={t('booking.closures.cancelAsk', { count })}
          subject={t('booking.closures.cancelHow')}
          label={t('booking.closures.cancelYes')}
          submit={(body) => clear.run({ params, body: { ...body, action: 'cancel' } })}
          onClose={() => setCancelling(false)}
        />
      )}
    </>
  );
}
