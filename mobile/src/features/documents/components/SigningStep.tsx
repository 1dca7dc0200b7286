import { useStore } from '@tanstack/react-form';
import {
  answersTo,
  type DocumentToSign,
  fittingAnswers,
  signatureSchema,
  submitDocument,
} from '@vetpractice/contract/documents';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { z } from 'zod';

import { Callout } from '@/components/common';
import { OnlineButton } from '@/components/common/OnlineButton';
import { Paragraphs } from '@/components/common/Paragraphs';
import { useSchemaForm } from '@/components/form';
import { StepPage } from '@/components/layout';
import { type Stored, useWrite } from '@/hooks';

import { AnswerField, type SigningValues } from './AnswerField';
import { SignatureField } from './SignatureField';

export type SigningDraft = Stored<SigningValues>;

interface SigningStepProps {
  title: string;
  step: number;
  steps: number;
  document: DocumentToSign;
  draft: SigningDraft;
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
  const fieldTops = useRef(new Map<PropertyKey, number>());
  const [drawing, setDrawing] = useState(false);
  const [defaultValues] = useState<SigningValues>(() => ({
    answers: {
      ...Object.fromEntries(fields.map((field) => [field.key, null])),
      ...fittingAnswers(fields, draft.value?.answers ?? lastAnswers ?? {}),
    },
    signature: signatureSchema.safeParse(draft.value?.signature).data ?? [],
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

  const values = useStore(form.store, (state) => state.values);
  const keepDraft = draft.save;
  useEffect(() => {
    if (values !== defaultValues) keepDraft(values);
  }, [values, defaultValues, keepDraft]);

  // A long document has its first fault out of sight when Submit is tapped.
  const attempts = useStore(form.store, (state) => state.submissionAttempts);
  useEffect(() => {
    if (attempts === 0) return;
    const [part, key] = schema.safeParse(form.store.state.values).error?.issues[0]?.path ?? [];
    if (part === 'signature') scroller.current?.scrollToEnd();
    else if (key) scroller.current?.scrollTo({ y: fieldTops.current.get(key) });
  }, [attempts, form, schema]);

  return (
    <StepPage
      {...page}
      prompt={document.title}
      scrollRef={scroller}
      scrollLocked={drawing}
      footer={
        <OnlineButton
          label={t('documents.submit')}
          busy={write.busy}
          onPress={() => void form.handleSubmit()}
        />
      }
    >
      <Paragraphs text={document.body} />
      {Object.keys(lastAnswers ?? {}).length > 0 && <Callout message={t('documents.prefilled')} />}
      {fields.map((field) => (
        <View
          key={field.key}
          onLayout={({ nativeEvent }) => fieldTops.current.set(field.key, nativeEvent.layout.y)}
        >
          <AnswerField form={form} field={field} />
        </View>
      ))}
      <form.AppField name="signature">
        {() => <SignatureField onDrawing={setDrawing} />}
      </form.AppField>
    </StepPage>
  );
}
