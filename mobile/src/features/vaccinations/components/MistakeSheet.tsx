import { injectionOf, voidInputSchema, voidVaccination } from '@vetpractice/contract/vaccinations';
import type { Certificate, Vaccination } from '@vetpractice/contract/vaccinations';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Divider, Text } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { Sheet, showToast } from '@/components/modal';
import { useFormat, useWrite } from '@/hooks';

import { vaccineNames } from '../services/describe';

interface MistakeSheetProps {
  certificate: Certificate;
  dose: Vaccination;
  onClose: () => void;
}

export function MistakeSheet({ certificate, dose, onClose }: MistakeSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const voiding = useWrite(voidVaccination);
  const form = useSchemaForm({
    schema: voidInputSchema,
    defaultValues: { reason: '' },
    warnOnLeave: false,
    submit: (body) => voiding.run({ params: { id: dose.id }, body }),
    onSaved: () => {
      onClose();
      showToast(t('vaccinations.mistake.voided'), 'good');
    },
  });
  return (
    <Sheet title={t('vaccinations.mistake.open')} onClose={onClose}>
      <Text variant="rowTitle">
        {t('vaccinations.mistake.covers', {
          vaccines: vaccineNames(injectionOf(certificate, dose.id), format),
          date: format.date(dose.givenAt),
          batch: dose.batch,
        })}
      </Text>
      <Text variant="secondary">{t('vaccinations.mistake.explain')}</Text>
      <Button
        label={t('vaccinations.mistake.correct')}
        onPress={() => {
          onClose();
          router.push(`/staff/vaccinate/${dose.petId}?replaces=${dose.id}`);
        }}
      />
      <Divider />
      <form.AppField name="reason">
        {(field) => <field.TextField label={t('vaccinations.mistake.reason')} />}
      </form.AppField>
      <SubmitButton form={form} variant="quietDanger" label={t('vaccinations.mistake.void')} />
    </Sheet>
  );
}
