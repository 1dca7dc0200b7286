import {
  createMedication,
  getMedication,
  medicationInputSchema,
  updateMedication,
  withdrawMedication,
  type Medication,
} from '@vetpractice/contract/records';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoDataView } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { FormPage, goBack } from '@/components/layout';
import { PatientLine } from '@/features/pets/components/PatientLine';
import { usePracticeToday, useRead, useStaffPractice, useWrite } from '@/hooks';

import { WithdrawButton } from '../components/WithdrawButton';

const TEXT_FIELDS = ['name', 'dose', 'frequency'] as const;

function MedicationForm({ petId, saved }: { petId: string; saved?: Medication }): ReactElement {
  const { t } = useTranslation();
  const today = usePracticeToday(useStaffPractice().id);
  const write = useWrite(saved ? updateMedication : createMedication);
  const blank = { name: '', dose: '', frequency: '', startDate: today, endDate: null };
  const form = useSchemaForm({
    schema: medicationInputSchema,
    defaultValues: (saved ?? blank) as Omit<Medication, 'id' | 'petId'>,
    submit: (body) => write.run({ params: { id: saved?.id ?? petId }, body }),
    onSaved: () => goBack(),
  });

  return (
    <FormPage
      title={t(saved ? 'records.medications.edit' : 'records.medications.add')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <PatientLine petId={petId} />
      {TEXT_FIELDS.map((name) => (
        <form.AppField key={name} name={name}>
          {(field) => <field.TextField label={t(`records.fields.${name}`)} />}
        </form.AppField>
      ))}
      <form.AppField name="startDate">
        {(field) => <field.DateField label={t('records.fields.startDate')} />}
      </form.AppField>
      <form.AppField name="endDate">
        {(field) => <field.DateField optional label={t('records.fields.endDate')} />}
      </form.AppField>
      {saved && <WithdrawButton endpoint={withdrawMedication} id={saved.id} name={saved.name} />}
    </FormPage>
  );
}

export function NewMedicationScreen(): ReactElement {
  return <MedicationForm petId={useLocalSearchParams<{ petId: string }>().petId} />;
}

export function EditMedicationScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getMedication, { params: { id } }, { persist: false });
  if (query.data) return <MedicationForm petId={query.data.petId} saved={query.data} />;
  return (
    <FormPage title={t('records.medications.edit')}>
      <NoDataView query={query} />
    </FormPage>
  );
}
