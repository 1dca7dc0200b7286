import type { InvoiceDetail } from '@vetpractice/contract/billing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageView } from '@/components/common';

const LOOKS = {
  paid: { icon: 'checkmark-circle-outline', tone: 'good' },
  failed: { icon: 'alert-circle-outline', tone: 'bad' },
  pending: { icon: 'hourglass-outline', tone: 'info' },
} as const;

interface PaymentResultProps {
  invoice: InvoiceDetail;
  onClose: () => void;
}

export function PaymentResult({ invoice, onClose }: PaymentResultProps): ReactElement {
  const { t } = useTranslation();
  const { state, capturing } = invoice;
  const outcome = state === 'paid' || state === 'pending' ? state : 'failed';
  return (
    <MessageView
      {...LOOKS[outcome]}
      title={t(`billing.owner.${outcome}`)}
      message={t(capturing ? 'billing.owner.capturing' : `billing.owner.${outcome}Message`)}
      action={{ label: t('billing.owner.backToBill'), variant: 'secondary', onPress: onClose }}
    />
  );
}
