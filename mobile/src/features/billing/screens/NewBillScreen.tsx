import { createInvoice } from '@vetpractice/contract/billing';
import { dateAt } from '@vetpractice/contract/time';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPage } from '@/components/layout';
import { PatientPicker } from '@/features/pets/components/PatientPicker';
import { useStaffPractice, useWrite } from '@/hooks';
import { now } from '@/utils/clock';

import { DraftForm } from '../components/DraftForm';
import { blankDraft } from '../services/draftValues';

export function NewBillScreen(): ReactElement {
  const { t } = useTranslation();
  const { clientId, petId } = useLocalSearchParams<{ clientId?: string; petId?: string }>();
  const { id: practiceId, offsets } = useStaffPractice();
  const [today] = useState(() => dateAt(now(), offsets));
  const create = useWrite(createInvoice);
  const title = t('billing.staff.new');

  if (!clientId) {
    return (
      <FormPage title={title} scroll={false}>
        <PatientPicker
          onClient={(client) => router.setParams({ clientId: client.id })}
          onPet={(pet, client) => router.setParams({ clientId: client.id, petId: pet.id })}
        />
      </FormPage>
    );
  }
  return (
    <DraftForm
      title={title}
      clientId={clientId}
      values={blankDraft(today, petId || null)}
      save={(draft) => create.run({ body: { ...draft, practiceId } })}
      onSaved={({ id }) => router.replace(`/staff/invoice/${id}`)}
    />
  );
}
