import { useStore } from '@tanstack/react-form';
import { type InvoiceDetail, invoiceDraftSchema } from '@vetpractice/contract/billing';
import { getClient } from '@vetpractice/contract/pets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { QueryView, Text } from '@/components/common';
import { type SchemaForm, SubmitButton, useSchemaForm } from '@/components/form';
import { Cells, Page } from '@/components/layout';
import { useFormat, useRead, type WriteResult } from '@/hooks';

import { type DraftValues, runningTotalCents, signedLine } from '../services/draftValues';
import { LinesEditor } from './LinesEditor';

function RunningTotal({ form }: { form: SchemaForm<DraftValues> }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const cents = useStore(form.store, (state) => runningTotalCents(state.values.lines));
  return (
    <Text variant="cardTitle" centered aria-live="polite">
      {t('billing.form.runningTotal', { amount: money(cents) })}
    </Text>
  );
}

interface DraftFormProps {
  title: string;
  clientId: string;
  values: DraftValues;
  save: (draft: z.output<typeof invoiceDraftSchema>) => Promise<WriteResult<InvoiceDetail>>;
  onSaved: (invoice: InvoiceDetail) => void;
}

export function DraftForm({
  title,
  clientId,
  values,
  save,
  onSaved,
}: DraftFormProps): ReactElement {
  const { t } = useTranslation();
  const client = useRead(getClient, { params: { id: clientId } });
  const form = useSchemaForm({
    schema: invoiceDraftSchema,
    defaultValues: values,
    toInput: (typed) => ({ ...typed, ownerId: clientId, lines: typed.lines.map(signedLine) }),
    submit: save,
    onSaved,
  });
  const footer = (
    <>
      <RunningTotal form={form} />
      <SubmitButton form={form} label={t('billing.form.save')} />
    </>
  );
  return (
    <Page title={title} footer={footer}>
      <QueryView query={client}>
        {({ name, pets }) => (
          <>
            <Text variant="heading" heading={2}>
              {name}
            </Text>
            <form.AppField name="petId">
              {(field) => (
                <field.ChoiceField<string | null>
                  chips
                  label={t('billing.facts.pet')}
                  options={[
                    ...pets.map((pet) => ({ value: pet.id, label: pet.name })),
                    { value: null, label: t('billing.form.noPet') },
                  ]}
                />
              )}
            </form.AppField>
          </>
        )}
      </QueryView>
      <LinesEditor form={form} />
      <Cells>
        <form.AppField name="serviceOn">
          {(field) => <field.DateField label={t('billing.facts.serviceOn')} />}
        </form.AppField>
        <form.AppField name="dueAt">
          {(field) => <field.DateField label={t('billing.facts.dueAt')} />}
        </form.AppField>
      </Cells>
    </Page>
  );
}
