import { listVisitDocuments, pendingOf } from '@vetpractice/contract/documents';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageView, NoDataView } from '@/components/common';
import { goBack, Page } from '@/components/layout';
import { useRead, useStored } from '@/hooks';

import { DocumentList } from '../components/DocumentList';
import { type SigningDraft, SigningStep } from '../components/SigningStep';

type Params = {
  appointmentId: string;
  /** The document to begin with. */
  first?: string;
  then?: 'checkin';
};

export function SignDocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const { appointmentId, first, then } = useLocalSearchParams<Params>();
  const visit = useRead(listVisitDocuments, { params: { id: appointmentId } });
  // The flow moves on at once, without waiting for the list to be read again.
  const [justSigned, setJustSigned] = useState<string[]>([]);
  const documents = (visit.data?.items ?? []).map((each) =>
    each.state === 'pending' && justSigned.includes(each.id)
      ? { ...each, state: 'submitted' as const }
      : each,
  );
  const pending = pendingOf(documents);
  const current = pending.find((each) => each.id === first) ?? pending[0];
  const draft: SigningDraft = useStored(`signing/${current?.id}`);
  const leave = (): void => (then === 'checkin' ? router.dismissTo('/checkin') : goBack());

  if (!visit.data || (current && !draft.loaded)) {
    return (
      <Page title={t('documents.title')}>
        <NoDataView query={visit} />
      </Page>
    );
  }

  const title = t('documents.titleFor', { pet: visit.data.petName });
  if (current) {
    return (
      <SigningStep
        key={current.id}
        title={title}
        step={documents.length - pending.length + 1}
        steps={documents.length}
        document={current}
        draft={draft}
        onSigned={() => {
          setJustSigned([...justSigned, current.id]);
          if (then === 'checkin' && pending.length === 1) leave();
        }}
      />
    );
  }

  const outcome = documents.length > 0 ? 'allSigned' : 'nothingToSign';
  return (
    <Page title={title} footer={<Button label={t('common.done')} onPress={leave} />}>
      <MessageView
        icon="checkmark-done-outline"
        tone="good"
        title={t(`documents.${outcome}.title`)}
        message={t(`documents.${outcome}.message`)}
      />
      <DocumentList documents={documents} mode="owner" />
    </Page>
  );
}
