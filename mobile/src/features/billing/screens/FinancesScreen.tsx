import { type InvoiceGroup, listInvoices } from '@vetpractice/contract/billing';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, Segments } from '@/components/common';
import { TabPage } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { usePages, useRead } from '@/hooks';

import { BillCard } from '../components/BillCard';

const GROUPS: InvoiceGroup[] = ['open', 'paid', 'overdue'];

export function FinancesScreen(): ReactElement {
  const { t } = useTranslation();
  const [group, setGroup] = useState<InvoiceGroup>('open');
  const query = usePages(listInvoices, { query: { of: 'mine', group } });
  const overdue = useRead(listInvoices, { query: { of: 'mine', group: 'overdue', limit: 1 } });
  const options = GROUPS.map((value) => ({ value, label: t(`billing.groups.${value}`) }));
  return (
    <TabPage title={t('app.tabs.finances')} scroll={false}>
      <PagedList
        query={query}
        items={query.items}
        renderItem={(invoice) => <BillCard invoice={invoice} />}
        empty={{
          icon: 'receipt-outline',
          title: t(`billing.empty.${group}`),
          message: t('billing.empty.owner'),
        }}
        header={
          <>
            <Segments
              label={t('billing.show')}
              options={options}
              value={group}
              onChange={setGroup}
            />
            {group === 'open' && Boolean(overdue.data?.items.length) && (
              <Callout
                tone="bad"
                message={t('billing.owner.hasOverdue')}
                action={{
                  label: t('billing.owner.showOverdue'),
                  onPress: () => setGroup('overdue'),
                }}
              />
            )}
          </>
        }
        footer={
          group === 'paid' && (
            <Button
              variant="quiet"
              label={t('billing.owner.showCancelled')}
              onPress={() => setGroup('cancelled')}
            />
          )
        }
      />
    </TabPage>
  );
}
