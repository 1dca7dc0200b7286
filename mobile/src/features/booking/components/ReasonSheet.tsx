import { stateReasonSchema } from '@vetpractice/contract/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { Sheet } from '@/components/modal';
import type { WriteResult } from '@/hooks';

interface ReasonSheetProps {
  title: string;
  /** What is being called off. */
  subject: string;
  label: string;
  submit: (body: { reason?: string | null }) => Promise<WriteResult<unknown>>;
  onClose: () => void;
}

/** Asks before declining or cancelling, and takes the reason that the owner will read. */
export function ReasonSheet({
  title,
  subject,
  label,
  submit,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: stateReasonSchema,
    defaultValues: { reason: '' },
    submit,
    onSaved: onClose,
    warnOnLeave: false,
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{subject}</Text>
      <form.AppField name="reason">
        {(field) => (
          <field.TextField optional submits label={t('booking.why')} help={t('booking.whyHelp')} />
        )}
      </form.AppField>
      <SubmitButton form={form} variant="danger" label={label} />
    </Sheet>
  );
}
