import { getDocument } from '@vetpractice/contract/documents';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, StatusPill, Text } from '@/components/common';
import { Paragraphs } from '@/components/common/Paragraphs';
import { Column, Inline, Page } from '@/components/layout';
import { useRead } from '@/hooks';

import { AnswerList } from '../components/AnswerList';
import { DocumentAction } from '../components/DocumentAction';
import { SigningRecord } from '../components/SigningRecord';
import { documentStatus } from '../services/appearance';

export function DocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getDocument, { params: { id } });
  return (
    <Page
      narrow
      title={t('documents.document')}
      footer={query.data && <DocumentAction document={query.data} />}
    >
      <QueryView query={query}>
        {(document) => (
          <>
            <Column gap="xs">
              <Text variant="heading" heading={2}>
                {document.title}
              </Text>
              <Inline justify="space-between">
                <Text variant="secondary">{t('documents.forPet', { pet: document.petName })}</Text>
                <StatusPill {...documentStatus(document.state)} />
              </Inline>
            </Column>
            <Paragraphs text={document.body} />
            {document.answers && document.fields.length > 0 && (
              <AnswerList fields={document.fields} answers={document.answers} />
            )}
            {document.state !== 'pending' && <SigningRecord document={document} />}
          </>
        )}
      </QueryView>
    </Page>
  );
}
