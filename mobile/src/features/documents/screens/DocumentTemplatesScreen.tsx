import { type DocumentTemplate, listDocumentTemplates } from '@vetpractice/contract/documents';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, MessageView, QueryView, Row, RowGroup, StatusPill } from '@/components/common';
import { Page } from '@/components/layout';
import { useRead, useStaffPractice } from '@/hooks';

import { DOCUMENT_ICONS } from '../services/appearance';
import { sendingReasons } from '../services/templateValues';

export function DocumentTemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: practiceId, reasons } = useStaffPractice();
  const query = useRead(listDocumentTemplates, { query: { practiceId } });
  const add = { label: t('common.add'), onPress: () => router.push('/staff/templates/new') };

  const sentFor = (template: DocumentTemplate): string => {
    const sending = sendingReasons(template, reasons);
    if (sending.length === reasons.length) return t('documents.templates.everyReason');
    return sending.join(', ') || t('documents.templates.noReason');
  };

  return (
    <Page narrow title={t('documents.templates.title')} action={add} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <MessageView
              icon="document-text-outline"
              title={t('documents.templates.emptyTitle')}
              message={t('documents.templates.emptyMessage')}
              action={{ ...add, label: t('documents.templates.new') }}
            />
          ) : (
            <>
              {items.some((template) => template.sample) && (
                <Callout message={t('documents.templates.reviewSamples')} />
              )}
              <RowGroup>
                {items.map((template) => (
                  <Row
                    key={template.id}
                    icon={DOCUMENT_ICONS[template.type]}
                    title={template.title}
                    subtitle={sentFor(template)}
                    trailing={
                      template.sample && (
                        <StatusPill
                          tone="attention"
                          icon="eye"
                          label={t('documents.templates.sample')}
                        />
                      )
                    }
                    onPress={() => router.push(`/staff/templates/${template.id}`)}
                  />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryView>
    </Page>
  );
}
