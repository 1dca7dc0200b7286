import {
  getAppointment,
  moveAppointment,
  type Appointment,
  type Slot,
} from '@vetpractice/contract/booking';
import type { Practice } from '@vetpractice/contract/practice';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, NoDataView, Text } from '@/components/common';
import { FormPage, goBack, StepPage } from '@/components/layout';
import { showToast } from '@/components/modal';
import { usePractice, useRead, useWrite } from '@/hooks';

import { useSlotRefusal } from '../../hooks/useSlotRefusal';
import { useWhen } from '../../hooks/useWhen';
import { appointmentLink } from '../../services/links';
import { BookingSummary } from './BookingSummary';
import { SlotPicker } from './SlotPicker';

function Steps({ visit, practice }: { visit: Appointment; practice: Practice }): ReactElement {
  const { t } = useTranslation();
  const move = useWrite(moveAppointment, { quiet: true });
  const refusal = useSlotRefusal();
  const [slot, setSlot] = useState<Slot>();
  const [confirming, setConfirming] = useState(false);
  const [moved, setMoved] = useState(false);
  // Only once there is no step to return to does going back leave the page.
  useEffect(() => (moved ? goBack(appointmentLink(visit.id)) : undefined), [moved, visit.id]);
  const page = { title: t('booking.move.title'), steps: 2 };
  const present = t('booking.move.present', { name: visit.petName, when: useWhen(visit) });

  if (!slot || !confirming) {
    return (
      <StepPage key="time" {...page} step={1} prompt={t('booking.move.ask')}>
        <Text variant="secondary" centered>
          {present}
        </Text>
        <SlotPicker
          practice={practice}
          chosen={slot}
          leaving={visit.slotId}
          notice={refusal.notice}
          onPick={(picked) => {
            refusal.clear();
            setSlot(picked);
            setConfirming(true);
          }}
        />
      </StepPage>
    );
  }

  const send = async (): Promise<void> => {
    const result = await move.run({ params: { id: visit.id }, body: { slotId: slot.id } });
    if (result.ok) {
      showToast(t('booking.move.done'), 'good');
      setMoved(true);
    } else if (refusal.handle(result.error)) {
      setConfirming(false);
    }
  };
  const pet = { ...visit, name: visit.petName, photoUrl: visit.petPhotoUrl };
  return (
    <StepPage
      key="confirm"
      {...page}
      step={2}
      prompt={t('booking.ask.confirm')}
      onBack={moved ? undefined : () => setConfirming(false)}
      footer={
        <Button label={t('booking.move.confirm')} busy={move.busy} onPress={() => void send()} />
      }
    >
      <BookingSummary pet={pet} practice={practice} reason={visit.reason} slot={slot} />
      <Text variant="secondary">{t('booking.move.keeps')}</Text>
    </StepPage>
  );
}

export function MoveSteps({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useRead(getAppointment, { params: { id } });
  const practice = usePractice(query.data?.practiceId);
  if (query.data && practice) return <Steps visit={query.data} practice={practice} />;
  return (
    <FormPage title={t('booking.move.title')}>
      <NoDataView query={query} />
    </FormPage>
  );
}
