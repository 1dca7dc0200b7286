import { deleteInvoice, type Invoice, sendInvoice } from '@vetpractice/contract/billing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout } from '@/components/common';
import { Cells, goBack } from '@/components/layout';
import { confirm } from '@/components/modal';
import { useFormat, useWrite } from '@/hooks';

export function DraftActions({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { id, issuer, recipient, totalCents } = invoice;
  const send = useWrite(sendInvoice);
  const discard = useWrite(deleteInvoice);

  const askToSend = async (): Promise<void> => {
    const sure = await confirm({
      title: t('billing.staff.sendTitle'),
      message: t('billing.staff.sendMessage', { amount: money(totalCents), name: recipient.name }),
      confirmLabel: t('billing.staff.sendNow'),
    });
    if (sure) await send.run({ params: { id } });
  };
  const askToDiscard = async (): Promise<void> => {
    const title = t('billing.staff.discardTitle');
    if (!(await confirm({ title, confirmLabel: t('common.delete'), destructive: true }))) return;
    if ((await discard.run({ params: { id } })).ok) goBack('/staff/billing');
  };

  return (
    <>
      {!recipient.address && (
        <Callout
          tone="attention"
          icon="alert-circle"
          message={t('billing.staff.clientIncomplete')}
          action={{
            label: t('pets.client.edit'),
            onPress: () => router.push(`/staff/client/${invoice.clientId}/edit`),
          }}
        />
      )}
      {!(issuer.address && issuer.taxNumber) && (
        <Callout
          tone="attention"
          icon="alert-circle"
          message={t('billing.staff.practiceIncomplete')}
          action={{
            label: t('practice.menu.practice.title'),
            onPress: () => router.push('/staff/practice'),
          }}
        />
      )}
      <Button label={t('billing.staff.send')} busy={send.busy} onPress={() => void askToSend()} />
      <Cells>
        <Button
          compact
          variant="secondary"
          label={t('billing.staff.edit')}
          onPress={() => router.push(`/staff/invoice/${id}/edit`)}
        />
        <Button
          compact
          variant="quietDanger"
          label={t('billing.staff.discard')}
          busy={discard.busy}
          onPress={() => void askToDiscard()}
        />
      </Cells>
    </>
  );
}
