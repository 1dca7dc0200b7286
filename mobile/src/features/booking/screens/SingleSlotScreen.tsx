import { because } from '@vetpractice/contract/api';
import { capacitySchema, createSlot, durationSchema } from '@vetpractice/contract/booking';
import {
  dateAt,
  dateSchema,
  instantAt,
  timeOfDaySchema,
  type ZoneOffsets,
} from '@vetpractice/contract/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SubmitButton, useSchemaForm } from '@/components/form';
import { FormPage, goBack } from '@/components/layout';
import { showToast } from '@/components/modal';
import { useStaffPractice, useWrite } from '@/hooks';
import { now } from '@/utils/clock';

import { CapacityField, DurationField, USUAL_SLOT } from '../components/SlotFields';

/** A day and a time on the practice's clock become the slot's start. */
function slotFormSchema(offsets: ZoneOffsets): z.ZodType<z.input<typeof createSlot.body>> {
  return z
    .object({
      date: dateSchema,
      time: timeOfDaySchema,
      durationMin: durationSchema,
      capacity: capacitySchema,
    })
    .transform(({ date, time, ...slot }) => ({
      ...slot,
      start: instantAt(date, time, offsets) ?? '',
    }))
    .refine(({ start }) => start !== '', {
      ...because('time_skipped', 'The clocks skip this time'),
      path: ['time'],
      abort: true,
    })
    .refine(({ start }) => start > now(), {
      ...because('time_passed', 'That time has already passed'),
      path: ['time'],
    });
}

export function SingleSlotScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: practiceId, offsets } = useStaffPractice();
  const create = useWrite(createSlot);
  const [today] = useState(() => dateAt(now(), offsets));
  const form = useSchemaForm({
    schema: slotFormSchema(offsets),
    defaultValues: {
      date: today,
      time: undefined as string | undefined,
      ...USUAL_SLOT,
    },
    submit: (slot) => create.run({ body: { ...slot, practiceId } }),
    errorFields: { practice_closed: 'date' },
    onSaved: () => {
      showToast(t('booking.single.published'), 'good');
      goBack('/staff/hours');
    },
  });
  return (
    <FormPage
      title={t('booking.single.add')}
      footer={<SubmitButton form={form} label={t('booking.single.publish')} />}
    >
      <form.AppField name="date">
        {(field) => <field.DateField label={t('booking.field.date')} />}
      </form.AppField>
      <form.AppField name="time">
        {(field) => <field.TimeField label={t('booking.field.time')} />}
      </form.AppField>
      <form.AppField name="durationMin">{() => <DurationField />}</form.AppField>
      <form.AppField name="capacity">{() => <CapacityField />}</form.AppField>
    </FormPage>
  );
}
