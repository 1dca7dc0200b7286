import {
  answersTo,
  type DocumentToSign,
  fittingAnswers,
  signatureSchema,
  submitDocument,
} from '@vetpractice/contract/documents';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { z } from 'zod';

import { Callout } from '@/components/common';
import { Paragraphs } from '@/components/common/Paragraphs';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { StepPage } from '@/components/layout';
import { type Stored, useWrite } from '@/hooks';

import { AnswerField, type SigningValues } from './AnswerField';
import { SignatureField } from './SignatureField';

export type AnswersDraft = Stored<SigningValues['answers']>;

interface SigningStepProps {
  title: string;
  step: number;
  steps: number;
  document: DocumentToSign;
  draft: AnswersDraft;
  onSigned: () => void;
}

/** One document of the flow. Key it by the document, so that each starts with an empty pad. */
export function SigningStep({
  document,
  draft,
  onSigned,
  ...page
}: SigningStepProps): ReactElement {
  const { t } = useTranslation();
  const { id, fields, lastAnswers } = document;
  const write = useWrite(submitDocument);
  const scroller = useRef<ScrollView>(null);
  const [drawing, setDrawing] = useState(false);
  const [defaultValues] = useState<SigningValues>(() => ({
    answers: {
      ...Object.fromEntries(fields.map((field) => [field.key, null])),
      ...fittingAnswers(fields, draft.value ?? lastAnswers ?? {}),
    },
    signature: [],
  }));
  const schema = useMemo(
    () => z.object({ answers: answersTo(fields), signature: signatureSchema }),
    [fields],
  );
  const form = useSchemaForm({
    schema,
    defaultValues,
    warnOnLeave: false,
    submit: (body) => write.run({ params: { id }, body }),
    onSaved: () => {
      draft.clear();
      onSigned();
    },
  });

  const keepDraft = draft.save;
  useEffect(() => {
    let before = form.state;
    const watcher = form.store.subscribe(() => {
      const { values, submissionAttempts } = form.state;
      if (values.answers !== before.values.answers) keepDraft(values.answers);
      // The pad is at the foot of the text, often out of sight when Submit is tapped.
      if (submissionAttempts > before.submissionAttempts) {
        const fault = schema.safeParse(values).error?.issues[0];
        if (fault?.path[0] === 'signature') scroller.current?.scrollToEnd();
      }
      before = form.state;
    });
    return watcher.unsubscribe;
  }, [form, keepDraft, schema]);

  return (
    <StepPage
      {...page}
      prompt={document.title}
      scrollRef={scroller}
      scrollLocked={drawing}
      footer={<SubmitButton form={form} label={t('documents.submit')} />}
    >
      <Paragraphs text={document.body} />
      {Object.keys(lastAnswers ?? {}).length > 0 && <Callout message={t('documents.prefilled')} />}
      {fields.map((field) => (
        <AnswerField key={field.key} form={form} field={field} />
      ))}
      <form.AppField name="signature">
        {() => <SignatureField onDrawing={setDrawing} />}
      </form.AppField>
    </StepPage>
  );
}
