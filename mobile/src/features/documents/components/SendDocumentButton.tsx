import { type Appointment, isOneOf, PLANNED_STATES } from '@vetpractice/contract/booking';
import { listDocumentTemplates, sendDocument } from '@vetpractice/contract/documents';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryView, Row, RowGroup, Text } from '@/components/common';
import { Sheet, showToast } from '@/components/modal';
import { useRead, useWrite } from '@/hooks';

import { DOCUMENT_ICONS } from '../services/appearance';

interface Props {
  appointment: Pick<Appointment, 'id' | 'practiceId' | 'state'>;
}

function TemplateChoice({ appointment, onSent }: Props & { onSent: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id, practiceId } = appointment;
  const templates = useRead(listDocumentTemplates, { query: { practiceId } });
  const write = useWrite(sendDocument);
  const send = async (templateId: string): Promise<void> => {
    const result = await write.run({ params: { id }, body: { templateId } });
    if (!result.ok) return;
    onSent();
    showToast(t('documents.sent'), 'good');
  };
  return (
    <QueryView query={templates}>
      {({ items }) =>
        items.length === 0 ? (
          <Text color="grey">{t('documents.templates.emptyTitle')}</Text>
        ) : (
          <RowGroup>
            {items.map((template) => (
              <Row
                key={template.id}
                icon={DOCUMENT_ICONS[template.type]}
                title={template.title}
                onPress={() => void send(template.id)}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryView>
  );
}

/** Lets staff send a document that the visit's reason did not. */
export function SendDocumentButton({ appointment }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  if (!isOneOf(appointment.state, PLANNED_STATES)) return null;
  return (
    <>
      <Button
        compact
        variant="outline"
        icon="paper-plane-outline"
        label={t('documents.send')}
        onPress={() => setOpen(true)}
      />
      <Sheet title={t('documents.send')} open={open} onClose={close}>
        <TemplateChoice appointment={appointment} onSent={close} />
      </Sheet>
    </>
  );
}
