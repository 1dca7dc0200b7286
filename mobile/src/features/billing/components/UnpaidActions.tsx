import {
  cancelInvoice,
  DESK_METHODS,
  type DeskMethod,
  type Invoice,
  recordDeskPayment,
} from '@vetpractice/contract/billing';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { Column } from '@/components/layout';
import { confirm, Sheet } from '@/components/modal';
import { useFormat, useWrite } from '@/hooks';

function DeskPaymentForm(props: { invoice: Invoice; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { id, totalCents } = props.invoice;
  const record = useWrite(recordDeskPayment);
  const form = useSchemaForm({
    schema: recordDeskPayment.body,
    defaultValues: { method: null as DeskMethod | null, reference: '' },
    submit: (body) => record.run({ params: { id }, body }),
    onSaved: props.onSaved,
    warnOnLeave: false,
  });
  const options = DESK_METHODS.map((value) => ({ value, label: t(`billing.methods.${value}`) }));
  return (
    <Column>
      <form.AppField name="method">
        {(field) => <field.ChoiceField label={t('billing.staff.paidWith')} options={options} />}
      </form.AppField>
      <form.AppField name="reference">
        {(field) => <field.TextField optional label={t('billing.staff.reference')} />}
      </form.AppField>
      <SubmitButton
        form={form}
        label={t('billing.staff.markPaid', { amount: money(totalCents) })}
      />
    </Column>
  );
}

export function UnpaidActions({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const [recording, setRecording] = useState(false);
  const cancel = useWrite(cancelInvoice);
  const close = (): void => setRecording(false);

  const askToCancel = async (): Promise<void> => {
    const sure = await confirm({
      title: t('billing.staff.cancelTitle'),
      message: t('billing.staff.cancelMessage'),
      confirmLabel: t('billing.staff.cancel'),
      cancelLabel: t('billing.staff.keep'),
      destructive: true,
    });
    if (sure) await cancel.run({ params: { id: invoice.id } });
  };

  return (
    <>
      <Button label={t('billing.staff.record')} onPress={() => setRecording(true)} />
      <Button
        compact
        variant="quietDanger"
        label={t('billing.staff.cancel')}
        busy={cancel.busy}
        onPress={() => void askToCancel()}
      />
      <Sheet title={t('billing.staff.record')} open={recording} onClose={close}>
        <DeskPaymentForm invoice={invoice} onSaved={close} />
      </Sheet>
    </>
  );
}
