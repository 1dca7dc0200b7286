import { type InvoiceGroup, invoiceGroupSchema, listInvoices } from '@vetpractice/contract/billing';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, ChipGroup, SearchBox } from '@/components/common';
import { TabPage } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { useDebounced, usePages, useRead, useStaffPractice } from '@/hooks';

import { BillCard } from '../components/BillCard';

export function BillingScreen(): ReactElement {
  const { t } = useTranslation();
  const scope = { of: 'practice', practiceId: useStaffPractice().id } as const;
  const [group, setGroup] = useState<InvoiceGroup>('open');
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  // A search looks through every list.
  const query = usePages(
    listInvoices,
    { query: { ...scope, ...(q ? { q } : { group }) } },
    { persist: !q },
  );
  const review = useRead(listInvoices, { query: { ...scope, group: 'review', limit: 1 } });
  const toCheck = Boolean(review.data?.items.length);
  const options = invoiceGroupSchema.options
    .filter((value) => value !== 'review' || toCheck || group === value)
    .map((value) => ({ value, label: t(`billing.groups.${value}`) }));

  return (
    <TabPage
      title={t('app.tabs.billing')}
      action={{
        label: t('billing.staff.new'),
        icon: 'add',
        onPress: () => router.push('/staff/invoice/new'),
      }}
      scroll={false}
    >
      <PagedList
        query={query}
        items={query.items}
        renderItem={(invoice) => <BillCard forStaff invoice={invoice} />}
        empty={{
          icon: 'receipt-outline',
          title: t(`billing.empty.${q ? 'search' : group}`),
          message: q ? undefined : t('billing.empty.staff'),
        }}
        header={
          <>
            <SearchBox label={t('billing.staff.search')} value={text} onChange={setText} />
            {!q && (
              <ChipGroup
                label={t('billing.show')}
                options={options}
                value={group}
                onChange={setGroup}
              />
            )}
            {!q && toCheck && group !== 'review' && (
              <Callout
                tone="bad"
                message={t('billing.staff.toCheck')}
                action={{ label: t('billing.show'), onPress: () => setGroup('review') }}
              />
            )}
          </>
        }
      />
    </TabPage>
  );
}
