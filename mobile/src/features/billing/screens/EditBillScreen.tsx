import { getInvoice, updateInvoice } from '@vetpractice/contract/billing';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoDataView } from '@/components/common';
import { FormPage, goBack } from '@/components/layout';
import { useRead, useWrite } from '@/hooks';

import { DraftForm } from '../components/DraftForm';
import { valuesOfDraft } from '../services/draftValues';

export function EditBillScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getInvoice, { params: { id } });
  const update = useWrite(updateInvoice);
  const title = t('billing.staff.edit');

  if (!query.data) {
    return (
      <FormPage title={title}>
        <NoDataView query={query} />
      </FormPage>
    );
  }
  return (
    <DraftForm
      title={title}
      clientId={query.data.clientId}
      values={valuesOfDraft(query.data)}
      save={(body) => update.run({ params: { id }, body })}
      onSaved={() => goBack(`/staff/invoice/${id}`)}
    />
  );
}
