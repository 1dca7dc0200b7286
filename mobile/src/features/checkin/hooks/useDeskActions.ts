import { type Appointment, confirmAppointment } from '@vetpractice/contract/booking';
import {
  checkIn,
  completeVisit,
  markNoShow,
  reopenVisit,
  undoCall,
  updateWaiting,
  windowRefusal,
} from '@vetpractice/contract/checkin';
import { acceptDocument } from '@vetpractice/contract/documents';
import type { Practice } from '@vetpractice/contract/practice';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm, showToast } from '@/components/modal';
import { requireOnline, useFormat, useStableCallback } from '@/hooks';
import { callEndpoint, errorText } from '@/services/api';
import { now } from '@/utils/clock';

const PLAIN_MOVES = {
  confirm: confirmAppointment,
  undoCall,
  complete: completeVisit,
  noShow: markNoShow,
  reopen: reopenVisit,
};

export type DeskAction = keyof typeof PLAIN_MOVES | 'checkIn' | 'emergency' | 'notEmergency';

/** One write at a time for each row, where `useWrite` would drop a quick tap on the next row. */
export function useDeskActions(
  practice: Practice,
  reloadRow: (id: string) => void,
): (action: DeskAction, visit: Appointment) => void {
  const { t } = useTranslation();
  const format = useFormat();
  const sending = useRef(new Set<string>());

  function send(id: string, write: () => Promise<unknown>): void {
    if (sending.current.has(id) || !requireOnline()) return;
    sending.current.add(id);
    void write()
      .catch((error: unknown) => showToast(errorText(error), 'bad'))
      .finally(() => {
        sending.current.delete(id);
        reloadRow(id);
      });
  }

  async function checkInAtDesk(visit: Appointment): Promise<void> {
    const { id, petName: pet, start, pendingDocuments } = visit;
    const early = {
      title: t('checkin.desk.earlyTitle', { pet }),
      message: t('checkin.desk.earlyText', { when: format.dateTime(start, practice) }),
      confirmLabel: t('checkin.checkIn'),
    };
    const documents = pendingDocuments.map(({ title }) => title).join(', ');
    const onPaper = {
      title: t('checkin.desk.documentsTitle'),
      message: t('checkin.desk.documentsText', { pet, documents }),
      confirmLabel: t('checkin.desk.signedOnPaper'),
    };
    if (windowRefusal(start, now()) === 'too_early' && !(await confirm(early))) return;
    if (pendingDocuments.length > 0 && !(await confirm(onPaper))) return;
    send(id, async () => {
      for (const document of pendingDocuments) {
        await callEndpoint(acceptDocument, { params: { id: document.id }, body: {} });
      }
      await callEndpoint(checkIn, { params: { id }, body: { waitLocation: 'room' } });
    });
  }

  return useStableCallback((action: DeskAction, visit: Appointment) => {
    const params = { id: visit.id };
    if (action === 'checkIn') return void checkInAtDesk(visit);
    send(visit.id, () =>
      action === 'emergency' || action === 'notEmergency'
        ? callEndpoint(updateWaiting, { params, body: { emergency: action === 'emergency' } })
        : callEndpoint(PLAIN_MOVES[action], { params, body: {} }),
    );
  });
}
