import { type Invoice, isUnpaid } from '@vetpractice/contract/billing';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, Text } from '@/components/common';
import { useFormat } from '@/hooks';

import { billStatus, billTitle } from '../services/billWording';

interface BillCardProps {
  invoice: Invoice;
  forStaff?: boolean;
}

export const BillCard = memo(function BillCard({ invoice, forStaff }: BillCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, state } = invoice;
  const about = [forStaff ? invoice.number : invoice.issuer.name, invoice.petName];
  const summary = [
    about.filter(Boolean).join(' · '),
    isUnpaid(state) && t('billing.due', { date: format.date(invoice.dueAt) }),
  ];
  return (
    <ListCard
      overline={format.date(invoice.issuedOn ?? invoice.serviceOn)}
      status={billStatus(state)}
      title={forStaff ? invoice.recipient.name : billTitle(invoice)}
      summary={summary.filter(Boolean).join('\n')}
      trailing={<Text variant="cardTitle">{format.money(invoice.totalCents)}</Text>}
      onPress={() => router.push(forStaff ? `/staff/invoice/${id}` : `/invoice/${id}`)}
    />
  );
});
