import {
  type Attempt,
  type InvoiceDetail,
  markInvoiceReviewed,
} from '@vetpractice/contract/billing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Row, RowGroup, StatusPill } from '@/components/common';
import { useFormat, useStaffPractice, useWrite } from '@/hooks';

const TONES = { open: 'info', capturing: 'info', received: 'good', failed: 'neutral' } as const;

function AttemptLine({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, problem, receivedCents } = attempt;
  const facts = [
    format.dateTime(attempt.createdAt, useStaffPractice()),
    receivedCents !== null && `${format.amount(receivedCents)} ${attempt.receivedCurrency}`,
    attempt.paymentRef,
  ];
  return (
    <Row
      title={t(`billing.methods.${attempt.method}`)}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={
        <StatusPill
          label={t(`billing.staff.attempts.${problem ?? state}`)}
          tone={problem ? 'bad' : TONES[state]}
        />
      }
    />
  );
}

export function PaymentHistory({ invoice }: { invoice: InvoiceDetail }): ReactElement | null {
  const { t } = useTranslation();
  const review = useWrite(markInvoiceReviewed);
  if (invoice.attempts.length === 0) return null;
  return (
    <>
      {invoice.needsReview && (
        <Callout
          tone="bad"
          message={t('billing.staff.review')}
          action={{
            label: t('billing.staff.reviewed'),
            onPress: () => void review.run({ params: { id: invoice.id } }),
          }}
        />
      )}
      <RowGroup title={t('billing.staff.payments')}>
        {invoice.attempts.map((attempt) => (
          <AttemptLine key={attempt.id} attempt={attempt} />
        ))}
      </RowGroup>
    </>
  );
}
