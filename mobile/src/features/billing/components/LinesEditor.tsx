import { useStore } from '@tanstack/react-form';
import { MAX_INVOICE_LINES } from '@vetpractice/contract/billing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconButton } from '@/components/common';
import type { SchemaForm } from '@/components/form';
import { Cells } from '@/components/layout';

import { blankLine, type DraftValues } from '../services/draftValues';

interface LinesEditorProps {
  form: SchemaForm<DraftValues>;
}

function LineCard({
  form,
  index,
  only,
}: LinesEditorProps & { index: number; only: boolean }): ReactElement {
  const { t } = useTranslation();
  const number = index + 1;
  const remove = (
    <IconButton
      icon="trash-outline"
      color="bad"
      label={t('billing.form.removeLine', { number })}
      onPress={() => void form.removeFieldValue('lines', index)}
    />
  );
  return (
    <Card variant="group" title={t('billing.form.line', { number })} accessory={!only && remove}>
      <form.AppField name={`lines[${index}].text`}>
        {(field) => <field.TextField label={t('billing.form.text')} />}
      </form.AppField>
      <Cells minWidth={110}>
        <form.AppField name={`lines[${index}].qty`}>
          {(field) => <field.DecimalField label={t('billing.form.qty')} />}
        </form.AppField>
        <form.AppField name={`lines[${index}].unitCents`}>
          {(field) => <field.AmountField label={t('billing.form.price')} />}
        </form.AppField>
        <form.AppField name={`lines[${index}].vatPct`}>
          {(field) => <field.DecimalField label={t('billing.form.vat')} />}
        </form.AppField>
      </Cells>
      <form.AppField name={`lines[${index}].discount`}>
        {(field) => <field.TickField label={t('billing.form.discount')} />}
      </form.AppField>
    </Card>
  );
}

export function LinesEditor({ form }: LinesEditorProps): ReactElement {
  const { t } = useTranslation();
  const count = useStore(form.store, (state) => state.values.lines.length);
  const addLine = (): void =>
    form.pushFieldValue('lines', blankLine(form.state.values.lines.at(-1)?.vatPct));
  return (
    <>
      {Array.from({ length: count }, (_, index) => (
        <LineCard key={index} form={form} index={index} only={count === 1} />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('billing.form.addLine')}
        disabled={count >= MAX_INVOICE_LINES}
        onPress={addLine}
      />
    </>
  );
}
