import {
  createDocumentTemplate,
  deleteDocumentTemplate,
  DOCUMENT_TYPES,
  type DocumentTemplate,
  replaceDocumentTemplate,
  templateInputSchema,
} from '@vetpractice/contract/documents';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { FormDeleteButton } from '@/components/form/FormDeleteButton';
import { FormPage, goBack } from '@/components/layout';
import { showToast } from '@/components/modal';
import { useStaffPractice, useWrite } from '@/hooks';

import { toTemplateInput, toTemplateValues } from '../services/templateValues';
import { QuestionsEditor } from './QuestionsEditor';

const leave = (): void => goBack('/staff/templates');

/** Without a template it makes a new one. */
export function TemplateForm({ template }: { template?: DocumentTemplate }): ReactElement {
  const { t } = useTranslation();
  const { id: practiceId, reasons } = useStaffPractice();
  const create = useWrite(createDocumentTemplate);
  const replace = useWrite(replaceDocumentTemplate);
  const remove = useWrite(deleteDocumentTemplate);
  const [defaultValues] = useState(() => toTemplateValues(template, reasons));
  const form = useSchemaForm({
    schema: templateInputSchema,
    defaultValues,
    toInput: (values) => toTemplateInput(values, reasons),
    submit: (body) =>
      template
        ? replace.run({ params: { id: template.id }, body })
        : create.run({ body: { ...body, practiceId } }),
    onSaved: () => {
      showToast(t('common.saved'), 'good');
      leave();
    },
  });

  return (
    <FormPage
      title={t(template ? 'documents.templates.edit' : 'documents.templates.new')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      {template?.sample && <Callout message={t('documents.templates.reviewSample')} />}
      <form.AppField name="title">
        {(field) => <field.TextField label={t('documents.templates.name')} />}
      </form.AppField>
      <form.AppField name="type">
        {(field) => (
          <field.ChoiceField
            chips
            label={t('documents.templates.type')}
            help={t('documents.templates.typeHelp')}
            options={DOCUMENT_TYPES.map((value) => ({
              value,
              label: t(`documents.types.${value}`),
            }))}
          />
        )}
      </form.AppField>
      <form.AppField name="body">
        {(field) => (
          <field.TextField
            multiline
            lines={10}
            label={t('documents.templates.text')}
            help={t('documents.templates.sentStay')}
          />
        )}
      </form.AppField>
      <form.AppField name="reasons">
        {(field) => (
          <field.MultiChoiceField
            label={t('documents.templates.reasons')}
            options={reasons.map((reason) => ({ value: reason, label: reason }))}
          />
        )}
      </form.AppField>
      <QuestionsEditor form={form} />
      {template && (
        <FormDeleteButton
          form={form}
          label={t('documents.templates.delete')}
          question={t('documents.templates.deleteQuestion', { title: template.title })}
          consequence={t('documents.templates.sentStay')}
          busy={remove.busy}
          remove={() => remove.run({ params: { id: template.id } })}
          onDeleted={leave}
        />
      )}
    </FormPage>
  );
}
