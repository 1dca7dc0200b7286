import {
  bookAppointment,
  bookingInputSchema,
  MAX_NOTE_LENGTH,
  type Slot,
} from '@vetpractice/contract/booking';
import type { Pet } from '@vetpractice/contract/pets';
import type { Practice } from '@vetpractice/contract/practice';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common';
import { OnlineButton } from '@/components/common/OnlineButton';
import { ChoiceBoxes, TextBox } from '@/components/form';
import { StepPage } from '@/components/layout';
import { showToast } from '@/components/modal';
import { useMode, useStored, useWrite } from '@/hooks';
import { issueText } from '@/services/api';

import { useSlotRefusal } from '../../hooks/useSlotRefusal';
import { appointmentLink } from '../../services/links';
import { BookingSummary } from './BookingSummary';
import { SlotPicker } from './SlotPicker';

type Step = 'reason' | 'time' | 'confirm';

interface BookingStepsProps {
  pet: Pet;
  practice: Practice;
  /** From a link such as "Book vaccination". */
  suggestedReason?: string;
  /** Where a step for the pet came before these. */
  onBackToPet?: () => void;
}

/** The reason, where it has only one possible answer or came with the link. */
function givenReason({ reasons }: Practice, suggested?: string): string | undefined {
  if (reasons.length === 1) return reasons[0];
  return reasons.find((reason) => reason.toLowerCase() === suggested?.toLowerCase());
}

export function stepsAfterPet(practice: Practice, suggestedReason?: string): Step[] {
  return givenReason(practice, suggestedReason)
    ? ['time', 'confirm']
    : ['reason', 'time', 'confirm'];
}

/** From the reason to the booking, for an owner and for the desk. */
export function BookingSteps({
  pet,
  practice,
  suggestedReason,
  onBackToPet,
}: BookingStepsProps): ReactElement {
  const { t } = useTranslation();
  const forStaff = useMode() === 'staff';
  const draft = useStored<{ reason?: string; note?: string }>(`booking.${pet.id}`);
  const book = useWrite(bookAppointment, { quiet: true });
  const refusal = useSlotRefusal();
  const [reached, setReached] = useState<Step>('reason');
  // Not only in the draft, which is cleared while this page still slides away.
  const [chosenReason, setChosenReason] = useState<string>();
  const [slot, setSlot] = useState<Slot>();

  const steps = stepsAfterPet(practice, suggestedReason);
  const reason =
    givenReason(practice, suggestedReason) ??
    practice.reasons.find((each) => each === (chosenReason ?? draft.value?.reason));
  const note = draft.value?.note ?? '';
  const noteIssue = bookingInputSchema.shape.note.safeParse(note).error?.issues[0];
  const index = reason ? Math.max(steps.indexOf(reached), 0) : 0;
  const previous = steps[index - 1];
  const before = onBackToPet ? 1 : 0;
  const page = {
    title: t('booking.book'),
    step: index + 1 + before,
    steps: steps.length + before,
    onBack: previous ? () => setReached(previous) : onBackToPet,
  };

  if (steps[index] === 'reason' || !reason) {
    return (
      <StepPage key="reason" {...page} prompt={t('booking.ask.reason', { name: pet.name })}>
        <ChoiceBoxes
          stacked
          label={t('booking.reason')}
          options={practice.reasons.map((each) => ({ value: each, label: each }))}
          value={reason}
          disabled={!draft.loaded}
          onChange={(chosen) => {
            draft.save({ reason: chosen, note });
            setChosenReason(chosen);
            setReached('time');
          }}
        />
      </StepPage>
    );
  }

  if (steps[index] === 'time' || !slot) {
    return (
      <StepPage key="time" {...page} prompt={t('booking.ask.time')}>
        <SlotPicker
          practice={practice}
          chosen={slot}
          notice={refusal.notice}
          onPick={(picked) => {
            refusal.clear();
            setSlot(picked);
            setReached('confirm');
          }}
        />
      </StepPage>
    );
  }

  const send = async (): Promise<void> => {
    const result = await book.run({ body: { petId: pet.id, slotId: slot.id, reason, note } });
    if (result.ok) {
      showToast(
        t(result.reply.state === 'requested' ? 'booking.requested' : 'booking.booked'),
        'good',
      );
      router.replace(appointmentLink(result.reply.id));
      draft.clear();
    } else if (refusal.handle(result.error)) {
      setReached('time');
    }
  };
  const asRequest = !forStaff && !practice.autoAccept;
  const label = t(asRequest ? 'booking.sendRequest' : 'booking.confirmBooking');
  return (
    <StepPage
      key="confirm"
      {...page}
      prompt={t('booking.ask.confirm')}
      footer={
        <OnlineButton
          label={label}
          busy={book.busy}
          disabled={Boolean(noteIssue)}
          onPress={() => void send()}
        />
      }
    >
      <BookingSummary pet={pet} practice={practice} reason={reason} slot={slot} />
      <TextBox
        multiline
        optional
        lines={3}
        label={t('booking.note')}
        help={t('booking.noteLength', { length: note.length, limit: MAX_NOTE_LENGTH })}
        error={noteIssue && issueText(noteIssue)}
        value={note}
        onChange={(typed) => draft.save({ reason, note: typed })}
      />
      {asRequest && <Text variant="secondary">{t('booking.needsConfirming')}</Text>}
    </StepPage>
  );
}
