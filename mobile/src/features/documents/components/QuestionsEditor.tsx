import { useStore } from '@tanstack/react-form';
import { FIELD_TYPES, MAX_FORM_FIELDS } from '@vetpractice/contract/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconButton, Section } from '@/components/common';
import type { SchemaForm } from '@/components/form';
import { Inline } from '@/components/layout';

import { newQuestion, type TemplateValues } from '../services/templateValues';

interface EditorProps {
  form: SchemaForm<TemplateValues>;
}

function QuestionCard({ form, index }: EditorProps & { index: number }): ReactElement {
  const { t } = useTranslation();
  const type = useStore(form.store, (state) => state.values.fields[index]?.type);
  const number = index + 1;
  const types = FIELD_TYPES.map((value) => ({ value, label: t(`documents.fieldTypes.${value}`) }));
  return (
    <Card
      variant="group"
      title={t('documents.templates.question', { number })}
      accessory={
        <Inline gap="none">
          {index > 0 && (
            <IconButton
              icon="arrow-up-outline"
              label={t('documents.templates.moveUp', { number })}
              onPress={() => form.swapFieldValues('fields', index, index - 1)}
            />
          )}
          <IconButton
            icon="trash-outline"
            color="bad"
            label={t('documents.templates.removeQuestion', { number })}
            onPress={() => void form.removeFieldValue('fields', index)}
          />
        </Inline>
      }
    >
      <form.AppField name={`fields[${index}].label`}>
        {(field) => <field.TextField label={t('documents.templates.wording')} />}
      </form.AppField>
      <form.AppField name={`fields[${index}].type`}>
        {(field) => (
          <field.ChoiceField chips label={t('documents.templates.answerType')} options={types} />
        )}
      </form.AppField>
      {type === 'choice' && (
        <form.AppField name={`fields[${index}].options`}>
          {(field) => (
            <field.TextField
              multiline
              lines={3}
              label={t('documents.templates.options')}
              help={t('documents.templates.optionsHelp')}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name={`fields[${index}].required`}>
        {(field) => <field.TickField label={t('documents.templates.required')} />}
      </form.AppField>
    </Card>
  );
}

export function QuestionsEditor({ form }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const count = useStore(form.store, (state) => state.values.fields.length);
  return (
    <Section title={t('documents.templates.questions')}>
      {Array.from({ length: count }, (_, index) => (
        <QuestionCard key={index} form={form} index={index} />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('documents.templates.addQuestion')}
        disabled={count >= MAX_FORM_FIELDS}
        onPress={() => form.pushFieldValue('fields', newQuestion())}
      />
    </Section>
  );
}
