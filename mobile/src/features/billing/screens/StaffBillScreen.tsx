import { getInvoice, isUnpaid } from '@vetpractice/contract/billing';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryView } from '@/components/common';
import { goBack, Page } from '@/components/layout';
import { useRead } from '@/hooks';

import { BillDetails } from '../components/BillDetails';
import { DraftActions } from '../components/DraftActions';
import { PaymentHistory } from '../components/PaymentHistory';
import { ShareBillButton } from '../components/ShareBillButton';
import { UnpaidActions } from '../components/UnpaidActions';
import { billTitle } from '../services/billWording';

export function StaffBillScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getInvoice, { params: { id } });
  return (
    <Page
      title={billTitle(query.data)}
      onBack={() => goBack('/staff/billing')}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(invoice) => (
          <BillDetails
            invoice={invoice}
            onCounterpart={(other) => router.replace(`/staff/invoice/${other}`)}
          >
            {isUnpaid(invoice.state) && !invoice.capturing && <UnpaidActions invoice={invoice} />}
            {invoice.state === 'draft' ? (
              <DraftActions invoice={invoice} />
            ) : (
              <ShareBillButton invoice={invoice} />
            )}
            <PaymentHistory invoice={invoice} />
          </BillDetails>
        )}
      </QueryView>
    </Page>
  );
}
