import type { InvoiceDetail } from '@vetpractice/contract/billing';
import type { ReactElement } from 'react';

import { SharePdfButton } from '@/components/common/SharePdfButton';
import { sharePdf } from '@/services/print';

import { billPrintout } from '../services/billPrintout';

export function ShareBillButton({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  return <SharePdfButton share={() => sharePdf(billPrintout(invoice))} />;
}
