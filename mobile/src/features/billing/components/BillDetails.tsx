import { type Invoice, lineTotalCents, type Party } from '@vetpractice/contract/billing';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow, FigurePanel, Row, RowGroup, StatusPill, Text } from '@/components/common';
import { Inline, Split } from '@/components/layout';
import { useFormat } from '@/hooks';

import { billFacts, billStatus, counterpartText, vatFacts } from '../services/billWording';

interface BillDetailsProps {
  invoice: Invoice;
  onCounterpart: (id: string) => void;
  /** Stands below the total. */
  children: ReactNode;
}

const nameAndAddress = ({ name, address }: Party): string =>
  address ? `${name}\n${address}` : name;

export function BillDetails({ invoice, onCounterpart, children }: BillDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { money, decimal } = useFormat();
  const { counterpart } = invoice;
  const side = (
    <>
      <FigurePanel label={t('billing.total')} figure={money(invoice.totalCents)}>
        <Inline justify="center">
          <StatusPill {...billStatus(invoice.state)} />
        </Inline>
      </FigurePanel>
      {counterpart && (
        <RowGroup>
          <Row
            icon="receipt-outline"
            title={counterpartText(invoice)}
            onPress={() => onCounterpart(counterpart.id)}
          />
        </RowGroup>
      )}
      {children}
    </>
  );
  return (
    <Split side={side}>
      <RowGroup title={t('billing.facts.items')}>
        {invoice.lines.map((line, index) => (
          <Row
            key={index}
            title={line.text}
            subtitle={t('billing.facts.line', {
              qty: decimal(line.qty),
              price: money(line.unitCents),
              rate: decimal(line.vatPct),
            })}
            trailing={<Text variant="rowTitle">{money(lineTotalCents(line))}</Text>}
          />
        ))}
        {vatFacts(invoice).map((fact) => (
          <DetailRow key={fact.label} {...fact} />
        ))}
      </RowGroup>
      <RowGroup>
        <Row title={t('billing.facts.from')} subtitle={nameAndAddress(invoice.issuer)} />
        <Row title={t('billing.facts.to')} subtitle={nameAndAddress(invoice.recipient)} />
        {billFacts(invoice).map((fact) => (
          <DetailRow key={fact.label} {...fact} />
        ))}
      </RowGroup>
    </Split>
  );
}
