import {
  type AnyFormApi,
  createFormHook,
  type FormValidateFn,
  revalidateLogic,
  useStore,
} from '@tanstack/react-form';
import { useState } from 'react';
import type { z } from 'zod';

import type { WriteResult } from '@/hooks/useWrite';
import { i18n } from '@/locales';
import { errorText, fieldErrorTexts, issueText } from '@/services/api';

import { showToast } from '../modal';
import { fieldContext, focusers, formContext, useRefusal } from './binding';
import { ChoiceField, MultiChoiceField, SwitchField, TickField } from './ChoiceFields';
import { CodeField } from './CodeField';
import { DateField, TimeField } from './DateFields';
import { AmountField, DecimalField, NumberField } from './NumberFields';
import { TextField } from './TextField';
import { useLeaveWarning } from './useLeaveWarning';

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    AmountField,
    ChoiceField,
    CodeField,
    DateField,
    DecimalField,
    MultiChoiceField,
    NumberField,
    SwitchField,
    TextField,
    TickField,
    TimeField,
  },
  formComponents: {},
});

type No = undefined;
export type SchemaForm<Values> = ReturnType<
  typeof useAppForm<Values, No, No, No, No, No, No, No, FormValidateFn<Values>, No, No, unknown>
>;

interface SchemaFormOptions<Values, Schema extends z.ZodType, Reply> {
  /** The contract's schema. A field is named after its path there. */
  schema: Schema;
  defaultValues: Values;
  /** Where the values are not yet what the schema takes. */
  toInput?: (values: Values) => unknown;
  /** Returning the write's result puts the server's complaints beside their fields. */
  submit: (data: z.output<Schema>, values: Values) => Promise<WriteResult<Reply> | void> | void;
  onSaved?: (reply: Reply) => void;
  /** Which field shows a refusal, by its code. */
  errorFields?: Record<string, keyof Values & string>;
  warnOnLeave?: boolean;
}

function fieldTexts(issues: z.core.$ZodIssue[]): Record<string, string> {
  const nameOf = (path: PropertyKey[]): string =>
    path
      .map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
      .join('')
      .replace(/^\./, '');
  // Reversed, so that each field is left with its first issue.
  return Object.fromEntries(
    issues.map((issue) => [nameOf(issue.path), issueText(issue)]).reverse(),
  );
}

/** Moves the cursor to the first faulty field. Where there is none to move to, a toast says so. */
function pointAtFault(form: AnyFormApi, texts: Record<string, string>): void {
  const field = Object.values(form.fieldInfo)
    .map((info) => info?.instance)
    .find((instance) => instance && instance.name in texts);
  const focus = field && focusers.get(field.store);
  if (focus) focus();
  else showToast((!field && Object.values(texts)[0]) || i18n.t('common.field.check'), 'bad');
}

/** A form that checks itself when first sent, and at every change from then on. */
export function useSchemaForm<Values, Schema extends z.ZodType, Reply = never>({
  schema,
  defaultValues,
  toInput = (values) => values,
  submit,
  onSaved,
  errorFields,
  warnOnLeave = true,
}: SchemaFormOptions<Values, Schema, Reply>): SchemaForm<Values> {
  const [saved, setSaved] = useState<Values>();
  const faults = (values: Values): Record<string, string> =>
    fieldTexts(schema.safeParse(toInput(values)).error?.issues ?? []);

  const validate: FormValidateFn<Values> = ({ value }) => {
    const fields = faults(value);
    return Object.keys(fields).length > 0 ? { form: 'invalid', fields } : undefined;
  };

  const form: SchemaForm<Values> = useAppForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: validate },
    onSubmitInvalid: ({ value, formApi }) => pointAtFault(formApi, faults(value)),
    onSubmit: async ({ value }) => {
      const result = await submit(schema.parse(toInput(value)), value);
      if (result && !result.ok) {
        const field = result.error && errorFields?.[result.error.code];
        const texts = field ? { [field]: errorText(result.error) } : fieldErrorTexts(result.error);
        useRefusal.setState({ values: value, texts });
        return;
      }
      setSaved(value);
      if (result) onSaved?.(result.reply);
    },
  });

  useLeaveWarning(
    useStore(
      form.store,
      (state) =>
        warnOnLeave && !state.isDefaultValue && !state.isSubmitting && state.values !== saved,
    ),
  );
  return form;
}
