import type { DocumentType, FormField } from '@vetpractice/contract/documents';

export const HISTORY_QUESTIONS = [
  { key: 'appetite', type: 'choice', required: true },
  { key: 'takes_medication', type: 'yes_no', required: true },
  { key: 'medication', type: 'text', required: false },
  { key: 'conditions', type: 'text', required: false },
  { key: 'weight_kg', type: 'number', required: false },
  { key: 'last_wormed', type: 'date', required: false },
] as const satisfies Omit<FormField, 'label'>[];

export type SampleTexts = Record<DocumentType, { title: string; paragraphs: string[] }> & {
  questions: Record<(typeof HISTORY_QUESTIONS)[number]['key'], string>;
  appetites: string[];
};
