import {
  cancelAppointment,
  confirmAppointment,
  declineAppointment,
  isOneOf,
  MOVES,
  type Appointment,
  type Move,
} from '@vetpractice/contract/booking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { Cells } from '@/components/layout';
import { showToast } from '@/components/modal';
import { requireOnline, useWrite } from '@/hooks';

import { useWhen } from '../hooks/useWhen';
import { openBooking } from '../services/links';
import { ReasonSheet } from './ReasonSheet';

const CALLING_OFF = { decline: declineAppointment, cancel: cancelAppointment };

/** The desk's answers to a request, and Move and Cancel, as far as the state allows them. */
export function StaffActions({ visit }: { visit: Appointment }): ReactElement | null {
  const { t } = useTranslation();
  const may = (move: Move): boolean => isOneOf(visit.state, MOVES[move].staff);
  const ending = may('decline') ? 'decline' : 'cancel';
  const accept = useWrite(confirmAppointment);
  const callOff = useWrite(CALLING_OFF[ending]);
  const [asking, setAsking] = useState(false);
  const subject = `${visit.petName}, ${useWhen(visit)}`;
  const params = { id: visit.id };
  if (!may(ending)) return null;

  const confirmRequest = async (): Promise<void> => {
    if ((await accept.run({ params, body: {} })).ok)
      showToast(t('booking.requests.confirmed'), 'good');
  };
  return (
    <>
      <Cells minWidth={136}>
        {may('confirm') && (
          <Button
            compact
            label={t('booking.requests.confirm')}
            busy={accept.busy}
            onPress={() => void confirmRequest()}
          />
        )}
        {may('reschedule') && (
          <Button
            compact
            variant="outline"
            label={t('booking.move.short')}
            onPress={() => requireOnline() && openBooking({ moveId: visit.id })}
          />
        )}
        <Button
          compact
          variant="quietDanger"
          label={t(`booking.${ending}.short`)}
          onPress={() => setAsking(requireOnline())}
        />
      </Cells>
      {asking && (
        <ReasonSheet
          title={t(`booking.${ending}.ask`)}
          subject={subject}
          label={t(`booking.${ending}.action`)}
          submit={(body) => callOff.run({ params, body })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
