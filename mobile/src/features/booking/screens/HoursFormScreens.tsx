import {
  createSlotTemplate,
  deleteSlotTemplate,
  END_OF_DAY,
  listSlotTemplates,
  openingSchema,
  replaceSlotTemplate,
  weekdaySchema,
  type SlotTemplate,
  type WeeklyHours,
} from '@vetpractice/contract/booking';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, MessageView, QueryView, Text } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { Cells, FormPage, goBack } from '@/components/layout';
import { confirm, showToast } from '@/components/modal';
import { useFormat, useRead, useStaffPractice, useWrite, type WriteResult } from '@/hooks';

import { CapacityField, DurationField, USUAL_SLOT } from '../components/SlotFields';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const USUAL = {
  weekdays: [1, 2, 3, 4, 5],
  from: '09:00',
  to: '12:00',
  ...USUAL_SLOT,
};
const hoursFormSchema = openingSchema.safeExtend({ weekdays: z.array(weekdaySchema).min(1) });

const leave = (): void => goBack('/staff/hours');

function RemoveHours({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const remove = useWrite(deleteSlotTemplate);
  const askAndRemove = async (): Promise<void> => {
    const sure = await confirm({
      title: t('booking.hours.removeAsk'),
      message: t('booking.hours.bookingsStay'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (sure && (await remove.run({ params: { id } })).ok) leave();
  };
  return (
    <Button
      variant="quietDanger"
      label={t('booking.hours.remove')}
      busy={remove.busy}
      onPress={() => void askAndRemove()}
    />
  );
}

function HoursForm({ template }: { template?: SlotTemplate }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const practiceId = useStaffPractice().id;
  const create = useWrite(createSlotTemplate);
  const replace = useWrite(replaceSlotTemplate);

  const saveDay = (body: WeeklyHours, replaces: boolean): Promise<WriteResult<SlotTemplate>> =>
    template && replaces
      ? replace.run({ params: { id: template.id }, body })
      : create.run({ body: { ...body, practiceId } });

  const form = useSchemaForm({
    schema: hoursFormSchema,
    defaultValues: template
      ? { ...template, weekdays: [template.weekday], to: template.to.replace(END_OF_DAY, '00:00') }
      : USUAL,
    // Sending a day again after a failure is harmless: equal hours are stored once.
    submit: async ({ weekdays, ...opening }) => {
      const replacing = weekdays.find((day) => day === template?.weekday) ?? weekdays[0];
      let result;
      for (const weekday of weekdays) {
        result = await saveDay({ ...opening, weekday }, weekday === replacing);
        if (!result.ok) break;
      }
      return result;
    },
    onSaved: () => {
      showToast(t('booking.hours.published'), 'good');
      leave();
    },
  });

  const days = WEEKDAYS.map((value) => ({ value, label: format.weekday(value) }));
  return (
    <FormPage
      title={t(template ? 'booking.hours.edit' : 'booking.hours.add')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <form.AppField name="weekdays">
        {(field) => <field.MultiChoiceField label={t('booking.field.weekdays')} options={days} />}
      </form.AppField>
      <Cells>
        <form.AppField name="from">
          {(field) => <field.TimeField label={t('booking.field.from')} />}
        </form.AppField>
        <form.AppField name="to">
          {(field) => <field.TimeField label={t('booking.field.to')} />}
        </form.AppField>
      </Cells>
      <form.AppField name="durationMin">{() => <DurationField />}</form.AppField>
      <form.AppField name="capacity">{() => <CapacityField />}</form.AppField>
      <Text variant="secondary">
        {t(template ? 'booking.hours.bookingsStay' : 'booking.hours.overlap')}
      </Text>
      {template && <RemoveHours id={template.id} />}
    </FormPage>
  );
}

export function NewHoursScreen(): ReactElement {
  return <HoursForm />;
}

export function EditHoursScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const hours = useRead(listSlotTemplates, { query: { practiceId: useStaffPractice().id } });
  const template = hours.data?.items.find((each) => each.id === id);
  if (template) return <HoursForm template={template} />;
  return (
    <FormPage title={t('booking.hours.edit')}>
      <QueryView query={hours}>
        {() => <MessageView icon="time-outline" title={t('errors.not_found')} />}
      </QueryView>
    </FormPage>
  );
}
