import { listDocumentTemplates } from '@vetpractice/contract/documents';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageView, NoDataView } from '@/components/common';
import { FormPage } from '@/components/layout';
import { useRead, useStaffPractice } from '@/hooks';
import { useFreshCopy } from '@/hooks/useFreshCopy';

import { TemplateForm } from '../components/TemplateForm';

export function DocumentTemplateScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const practiceId = useStaffPractice().id;
  const query = useRead(listDocumentTemplates, { query: { practiceId } }, { staleTime: 0 });
  const templates = useFreshCopy(query);
  const template = templates?.items.find((each) => each.id === id);

  if (id === 'new' || template) return <TemplateForm template={template} />;
  return (
    <FormPage title={t('documents.templates.edit')}>
      {templates ? (
        <MessageView icon="document-text-outline" title={t('errors.not_found')} />
      ) : (
        <NoDataView query={query} />
      )}
    </FormPage>
  );
}
