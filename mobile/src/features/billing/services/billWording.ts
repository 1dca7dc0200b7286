import { type Invoice, type InvoiceState, vatByRate } from '@vetpractice/contract/billing';

import type { Status } from '@/components/common';
import { i18n } from '@/locales';
import { formatFor } from '@/utils/format';

export interface Fact {
  label: string;
  value: string;
}

const LOOKS: Record<InvoiceState, Omit<Status, 'label'>> = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  open: { tone: 'attention' },
  pending: { tone: 'info', icon: 'hourglass-outline' },
  failed: { tone: 'bad' },
  overdue: { tone: 'bad' },
  paid: { tone: 'good' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
  cancellation: { tone: 'neutral', icon: 'close-circle-outline' },
};

export function billStatus(state: InvoiceState): Status {
  return { ...LOOKS[state], label: i18n.t(`billing.states.${state}`) };
}

export function billTitle(invoice: Invoice | undefined): string {
  const number = invoice?.number;
  return number ? i18n.t('billing.numbered', { number }) : i18n.t('billing.bill');
}

export function counterpartText({ state, counterpart }: Invoice): string {
  const key = state === 'cancellation' ? 'cancels' : 'cancelledBy';
  return counterpart ? i18n.t(`billing.facts.${key}`, { number: counterpart.number }) : '';
}

/** The same on the screen and in the PDF, as `vatFacts` are. */
export function billFacts(invoice: Invoice): Fact[] {
  const { date } = formatFor();
  const { issuedOn, paidOn, paidWith } = invoice;
  const values = {
    pet: invoice.petName,
    issuedOn: issuedOn && date(issuedOn),
    serviceOn: date(invoice.serviceOn),
    dueAt: !invoice.counterpart && date(invoice.dueAt),
    paidOn: paidOn && paidWith && `${date(paidOn)} · ${i18n.t(`billing.methods.${paidWith}`)}`,
    taxNumber: invoice.issuer.taxNumber,
  };
  return (Object.keys(values) as (keyof typeof values)[]).flatMap((key) => {
    const value = values[key];
    return value ? [{ label: i18n.t(`billing.facts.${key}`), value }] : [];
  });
}

export function vatFacts({ lines }: Invoice): Fact[] {
  const { money, decimal } = formatFor();
  return vatByRate(lines).flatMap(({ vatPct, netCents, vatCents }) => [
    { label: i18n.t('billing.facts.net', { rate: decimal(vatPct) }), value: money(netCents) },
    { label: i18n.t('billing.facts.vat', { rate: decimal(vatPct) }), value: money(vatCents) },
  ]);
}
