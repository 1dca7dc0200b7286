import type { InvoiceDetail } from '@vetpractice/contract/billing';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { showToast } from '@/components/modal';
import { sharePdf } from '@/services/print';

import { billPrintout } from '../services/billPrintout';

export function ShareBillButton({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const share = async (): Promise<void> => {
    setBusy(true);
    await sharePdf(billPrintout(invoice)).catch(() => showToast(t('billing.shareFailed'), 'bad'));
    setBusy(false);
  };
  return (
    <Button
      compact
      variant="secondary"
      icon="share-outline"
      label={t('billing.sharePdf')}
      busy={busy}
      onPress={() => void share()}
    />
  );
}
