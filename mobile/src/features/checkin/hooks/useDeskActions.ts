import type { Endpoint, EndpointRequest } from '@vetpractice/contract/api';
import type { Appointment } from '@vetpractice/contract/booking';
import {
  checkIn,
  completeVisit,
  markNoShow,
  reopenVisit,
  undoCall,
  updateWaiting,
  windowRefusal,
} from '@vetpractice/contract/checkin';
import type { Practice } from '@vetpractice/contract/practice';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm, showToast } from '@/components/modal';
import { requireOnline, useFormat, useStableCallback } from '@/hooks';
import { callEndpoint, errorText } from '@/services/api';
import { now } from '@/utils/clock';

const PLAIN_MOVES = { undoCall, complete: completeVisit, noShow: markNoShow, reopen: reopenVisit };

export type DeskAction = keyof typeof PLAIN_MOVES | 'checkIn' | 'emergency' | 'notEmergency';

/** One write at a time for each row, where `useWrite` would drop a quick tap on the next row. */
export function useDeskActions(
  practice: Practice,
  reloadRow: (id: string) => void,
): (action: DeskAction, visit: Appointment) => void {
  const { t } = useTranslation();
  const format = useFormat();
  const sending = useRef(new Set<string>());

  function send<E extends Endpoint>(id: string, endpoint: E, request: EndpointRequest<E>): void {
    if (sending.current.has(id) || !requireOnline()) return;
    sending.current.add(id);
    void callEndpoint(endpoint, request)
      .catch((error: unknown) => showToast(errorText(error), 'bad'))
      .finally(() => {
        sending.current.delete(id);
        reloadRow(id);
      });
  }

  async function checkInAtDesk({
    id,
    petName: pet,
    start,
    pendingDocuments,
  }: Appointment): Promise<void> {
    if (pendingDocuments.length > 0) {
      const open = await confirm({
        title: t('checkin.desk.documentsTitle'),
        message: t('checkin.desk.documentsText', { pet }),
        confirmLabel: t('checkin.desk.openDocuments'),
      });
      return open ? router.push(`/staff/appointment/${id}`) : undefined;
    }
    const agreed =
      windowRefusal(start, now()) !== 'too_early' ||
      (await confirm({
        title: t('checkin.desk.earlyTitle', { pet }),
        message: t('checkin.desk.earlyText', { when: format.dateTime(start, practice) }),
        confirmLabel: t('checkin.checkIn'),
      }));
    if (agreed) send(id, checkIn, { params: { id }, body: { waitLocation: 'room' } });
  }

  return useStableCallback((action: DeskAction, visit: Appointment) => {
    const params = { id: visit.id };
    if (action === 'checkIn') return void checkInAtDesk(visit);
    if (action === 'emergency' || action === 'notEmergency') {
      return send(visit.id, updateWaiting, { params, body: { emergency: action === 'emergency' } });
    }
    send(visit.id, PLAIN_MOVES[action], { params, body: {} });
  });
}
