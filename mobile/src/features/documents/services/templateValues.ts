import type { DocumentTemplate, FormField, TemplateInput } from '@vetpractice/contract/documents';

/** A choice's options are typed one to a line. */
export type QuestionValues = Omit<FormField, 'options'> & { options: string };

export type TemplateValues = Pick<TemplateInput, 'type' | 'title' | 'body'> & {
  fields: QuestionValues[];
  reasons: string[];
};

export function sendingReasons(template: DocumentTemplate, reasons: string[]): string[] {
  return reasons.filter((reason) => !template.skippedReasons.includes(reason));
}

export function newQuestion(): QuestionValues {
  // Random, so that a new question never inherits the answers to a removed one.
  const key = `q_${Math.random().toString(36).slice(2, 12)}`;
  return { key, label: '', type: 'text', required: false, options: '' };
}

export function toTemplateValues(
  template: DocumentTemplate | undefined,
  reasons: string[],
): TemplateValues {
  if (!template) return { type: 'contract', title: '', body: '', fields: [], reasons };
  const { type, title, body, fields } = template;
  return {
    type,
    title,
    body,
    fields: fields.map((field) => ({ ...field, options: field.options?.join('\n') ?? '' })),
    reasons: sendingReasons(template, reasons),
  };
}

export function toTemplateInput(values: TemplateValues, reasons: string[]): unknown {
  return {
    ...values,
    fields: values.fields.map((field) => ({
      ...field,
      options: field.options.split('\n').filter((line) => line.trim()),
    })),
    skippedReasons: reasons.filter((reason) => !values.reasons.includes(reason)),
  };
}
