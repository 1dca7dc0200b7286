import type { Appointment } from '@vetpractice/contract/booking';
import { callIn, callSchema } from '@vetpractice/contract/checkin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { Cells } from '@/components/layout';
import { Sheet, showToast } from '@/components/modal';
import { useStaffPractice, useStored, useWrite, type WriteResult } from '@/hooks';
import { errorText, hasCode } from '@/services/api';

import { roomName } from '../../services/visitWords';

const RECENT_ROOMS = 4;

interface CallSheetProps {
  /** As it was when the sheet opened, so that another desk's call in between is noticed. */
  visit: Appointment;
  onClose: () => void;
}

export function CallSheet({ visit, onClose }: CallSheetProps): ReactElement {
  const { t } = useTranslation();
  const practice = useStaffPractice();
  const { value: recent = [], save } = useStored<string[]>(`rooms/${practice.id}`);
  const { run, busy } = useWrite(callIn, { refresh: false, quiet: true });

  async function call(room: string): Promise<WriteResult<Appointment>> {
    const body = { room, callsSeen: visit.callCount };
    const result = await run({ params: { id: visit.id }, body });
    if (result.ok) save([...new Set([room, ...recent])].slice(0, RECENT_ROOMS));
    if (result.ok || result.error?.status === 409) onClose();
    if (!result.ok && result.error && !hasCode(result.error, 'offline')) {
      showToast(errorText(result.error), 'bad');
    }
    return result;
  }

  const form = useSchemaForm({
    schema: callSchema,
    defaultValues: { room: '' },
    submit: ({ room }) => call(room),
    warnOnLeave: false,
  });

  // The practice's rooms keep their places, so that the hand learns them.
  const rooms = [...new Set([...practice.rooms, ...recent, ...(visit.room ? [visit.room] : [])])];
  const usual = visit.room ?? recent[0];
  return (
    <Sheet title={t('checkin.desk.callTitle', { pet: visit.petName })} onClose={onClose}>
      {!visit.ownerHasApp && (
        <Callout icon="megaphone-outline" message={t('checkin.desk.noAppText')} />
      )}
      <Cells minWidth={100}>
        {rooms.map((room) => (
          <Button
            key={room}
            variant={room === usual ? 'primary' : 'secondary'}
            label={roomName(room)}
            disabled={busy}
            onPress={() => void call(room)}
          />
        ))}
      </Cells>
      <form.AppField name="room">
        {(field) => <field.TextField submits label={t('checkin.desk.otherRoom')} />}
      </form.AppField>
      <SubmitButton form={form} compact variant="outline" label={t('checkin.actions.call')} />
    </Sheet>
  );
}
