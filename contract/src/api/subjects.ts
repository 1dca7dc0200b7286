/** The kinds of thing that can change under an open screen. */
export const SUBJECTS = [
  'account',
  'practice',
  'invitation',
  'client',
  'pet',
  'slot',
  'appointment',
  'document',
  'document_template',
  'display',
  'vaccination',
  'record',
  'plan',
  'invoice',
  'article',
] as const;

export type Subject = (typeof SUBJECTS)[number];
