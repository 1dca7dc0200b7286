import { createRecord, RECORD_TYPES, recordInputSchema } from '@vetpractice/contract/records';
import type { RecordType } from '@vetpractice/contract/records';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton, useSchemaForm } from '@/components/form';
import { FormPage, goBack } from '@/components/layout';
import { FileField } from '@/features/files/components/FileField';
import { PatientLine } from '@/features/pets/components/PatientLine';
import { usePracticeToday, useStaffPractice, useWrite } from '@/hooks';

export function NewRecordScreen(): ReactElement {
  const { t } = useTranslation();
  const { petId } = useLocalSearchParams<{ petId: string }>();
  const create = useWrite(createRecord);
  const form = useSchemaForm({
    schema: recordInputSchema,
    defaultValues: {
      type: null as RecordType | null,
      title: '',
      date: usePracticeToday(useStaffPractice().id),
      fileUrl: null as string | null,
      text: '',
    },
    submit: (body) => create.run({ params: { id: petId }, body }),
    onSaved: () => goBack(),
  });

  const types = RECORD_TYPES.map((value) => ({ value, label: t(`records.types.${value}`) }));
  return (
    <FormPage
      title={t('records.add')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <PatientLine petId={petId} />
      <form.AppField name="type">
        {(field) => <field.ChoiceField chips label={t('records.fields.type')} options={types} />}
      </form.AppField>
      <form.AppField name="title">
        {(field) => <field.TextField label={t('records.fields.title')} />}
      </form.AppField>
      <form.AppField name="date">
        {(field) => <field.DateField label={t('records.fields.date')} />}
      </form.AppField>
      <form.AppField name="fileUrl">
        {() => <FileField label={t('records.fields.file')} />}
      </form.AppField>
      <form.AppField name="text">
        {(field) => (
          <field.TextField
            multiline
            optional
            label={t('records.fields.text')}
            help={t('records.fields.textHelp')}
          />
        )}
      </form.AppField>
    </FormPage>
  );
}
