import { type Appointment, type Move, moveRefusal } from '@vetpractice/contract/booking';
import { isPresent } from '@vetpractice/contract/checkin';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, Row, RowGroup } from '@/components/common';
import { Sheet } from '@/components/modal';
import { openBooking } from '@/features/booking/services/links';
import { useNow, useStaffPractice } from '@/hooks';
import { dial } from '@/utils/dial';

import type { DeskAction } from '../../hooks/useDeskActions';

interface MoreSheetProps {
  visit: Appointment;
  onAction: (action: DeskAction, visit: Appointment) => void;
  onClose: () => void;
}

export function MoreSheet({ visit, onAction, onClose }: MoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const practice = useStaffPractice();
  const now = useNow();
  const { id, petId, clientId, state, ownerPhone: phone } = visit;
  const treated = isPresent(visit) || state === 'completed';
  const may = (move: Move): boolean => !moveRefusal(move, 'staff', visit, practice, now);

  const row = (icon: IconName, title: string, step: () => void): ReactElement => (
    <Row
      icon={icon}
      title={title}
      onPress={() => {
        onClose();
        step();
      }}
    />
  );
  const action = (icon: IconName, name: DeskAction): ReactElement =>
    row(icon, t(`checkin.actions.${name}`), () => onAction(name, visit));

  return (
    <Sheet title={visit.petName} onClose={onClose}>
      <RowGroup>
        {may('undo_call') && action('arrow-undo-outline', 'undoCall')}
        {may('no_show') && action('close-circle-outline', 'noShow')}
        {(may('undo_complete') || may('undo_no_show')) && action('arrow-undo-outline', 'reopen')}
        {state === 'checked_in' &&
          action('medkit-outline', visit.emergency ? 'notEmergency' : 'emergency')}
        {treated &&
          row('shield-checkmark-outline', t('vaccinations.add'), () =>
            router.push(`/staff/vaccinate/${petId}`),
          )}
        {treated &&
          row('receipt-outline', t('billing.staff.new'), () =>
            router.push(`/staff/invoice/new?clientId=${clientId}&petId=${petId}`),
          )}
        {treated && row('add-circle-outline', t('booking.bookAgain'), () => openBooking({ petId }))}
        {row('calendar-outline', t('checkin.desk.openVisit'), () =>
          router.push(`/staff/appointment/${id}`),
        )}
        {row('folder-open-outline', t('booking.openFile'), () =>
          router.push(`/staff/pet/${petId}`),
        )}
        {phone !== null && row('call-outline', t('booking.phone', { phone }), () => dial(phone))}
      </RowGroup>
    </Sheet>
  );
}
