import { getInvoice, type InvoiceDetail, isUnpaid } from '@vetpractice/contract/billing';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Card, QueryView, Text, WaitView } from '@/components/common';
import { goBack, Page } from '@/components/layout';
import { useRead } from '@/hooks';

import { BillDetails } from '../components/BillDetails';
import { PayButton } from '../components/PayButton';
import { PaymentResult } from '../components/PaymentResult';
import { ShareBillButton } from '../components/ShareBillButton';
import { billTitle } from '../services/billWording';
import { worksOnDevice } from '../services/checkout';

function OtherWaysToPay({ invoice }: { invoice: InvoiceDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { bankDetails, number } = invoice;
  if (invoice.capturing) return <Callout tone="info" message={t('billing.owner.capturing')} />;
  if (bankDetails) {
    return (
      <Card variant="cream" title={t('billing.facts.transfer')}>
        <Text selectable>{`${bankDetails}\n${t('billing.facts.reference', { number })}`}</Text>
      </Card>
    );
  }
  if (invoice.methods.some(worksOnDevice)) return null;
  return <Callout message={t('billing.owner.payAtPractice')} />;
}

export function BillScreen(): ReactElement {
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  const query = useRead(getInvoice, { params: { id } }, { staleTime: 0 });
  const bill = query.data;
  const methods = bill?.methods.filter(worksOnDevice) ?? [];
  const payable = bill && isUnpaid(bill.state) && !bill.capturing && methods.length > 0;

  const showResult = async (): Promise<void> => {
    await query.refetch();
    router.setParams({ from: 'payment' });
  };

  const content = (invoice: InvoiceDetail): ReactElement => {
    if (from === 'payment' && !invoice.counterpart) {
      // A stored copy may still tell of the try before.
      if (query.isFetching && invoice.state === 'failed') return <WaitView />;
      return <PaymentResult invoice={invoice} onClose={() => router.setParams({ from: '' })} />;
    }
    return (
      <BillDetails invoice={invoice} onCounterpart={(other) => router.replace(`/invoice/${other}`)}>
        {isUnpaid(invoice.state) && <OtherWaysToPay invoice={invoice} />}
        <ShareBillButton invoice={invoice} />
      </BillDetails>
    );
  };

  return (
    <Page
      title={billTitle(bill)}
      onBack={() => goBack('/finances')}
      onRefresh={query.refetch}
      footer={payable && <PayButton invoiceId={id} methods={methods} onReturn={showResult} />}
    >
      <QueryView query={query}>{content}</QueryView>
    </Page>
  );
}
