import type { Invoice } from '@vetpractice/contract/billing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, StatusPill } from '@/components/common';
import { useFormat } from '@/hooks';

import { billStatus } from '../services/billWording';

/** Home's rows for bills that wait to be paid. */
export function UnpaidBills({ invoices }: { invoices: Invoice[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (invoices.length === 0) return null;
  return (
    <RowGroup>
      {invoices.map(({ id, state, totalCents, dueAt }) => (
        <Row
          key={id}
          icon="receipt-outline"
          tone={billStatus(state).tone}
          title={t('billing.owner.unpaid', { amount: format.money(totalCents) })}
          subtitle={t('billing.due', { date: format.date(dueAt) })}
          trailing={state !== 'open' && <StatusPill {...billStatus(state)} />}
          onPress={() => router.push(`/invoice/${id}`)}
        />
      ))}
    </RowGroup>
  );
}
