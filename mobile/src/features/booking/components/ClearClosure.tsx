import { clearClosure, type Appointment, type Closure } from '@vetpractice/contract/booking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Button } from '@/components/common';
import { Cells } from '@/components/layout';
import { confirm, showToast } from '@/components/modal';
import { requireOnline, useWrite } from '@/hooks';

import { ReasonSheet } from './ReasonSheet';

interface ClearClosureProps {
  closure: Closure;
  /** Is given the changed visits whose owners have no app. */
  onCleared: (toPhone: Appointment[]) => void;
}

/** Moves or cancels all of a closure's appointments together. */
export function ClearClosure({ closure, onCleared }: ClearClosureProps): ReactElement {
  const { t } = useTranslation();
  const clear = useWrite(clearClosure);
  const [cancelling, setCancelling] = useState(false);
  const params = { id: closure.id };
  const count = closure.appointmentCount;

  const send = async (body: z.input<typeof clearClosure.body>): ReturnType<typeof clear.run> => {
    const result = await clear.run({ params, body });
    if (result.ok) onCleared(result.reply.toPhone);
    return result;
  };

  const moveAll = async (): Promise<void> => {
    const sure = await confirm({
      title: t('booking.closures.moveAsk', { count }),
      message: t('booking.closures.moveHow'),
      confirmLabel: t('booking.closures.moveYes'),
    });
    if (!sure) return;
    const result = await send({ action: 'move' });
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
          submit={(body) => send({ ...body, action: 'cancel' })}
          onClose={() => setCancelling(false)}
        />
      )}
    </>
  );
}
