import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: 'Erinnerungen',
  summary: 'Uhrzeiten und was ansteht',
  times: 'Uhrzeiten',
  timesNote: 'Es gilt die Uhr dieses Geräts.',
  kinds: {
    vaccination: { title: 'Impfungen', when: '30 Tage vor dem letzten gültigen Tag' },
    plan: { title: 'Planeinträge', when: '3 Tage vorher und am Tag selbst' },
    appointment: { title: 'Termine', when: 'Am Vortag' },
  },
  time: 'Uhrzeit',
  coming: 'Kommende Erinnerungen',
  noneTitle: 'Es steht nichts an',
  none: 'Erinnerungen erscheinen hier, sobald eine Impfung, ein Planeintrag oder ein Termin ansteht.',
  next: 'Erinnerung: {{when}}',
  blocked: 'Erlauben Sie Mitteilungen, um diese Erinnerungen zu erhalten.',
  allow: 'Erlauben',
  browser:
    'Ein Browser erinnert Sie nur, solange diese Seite geöffnet ist. Die App auf dem Handy tut es jederzeit.',
  vaccination: '{{pet}}: Impfung fällig',
  plan: '{{pet}}: {{title}}',
  planDue: 'Fällig am {{date}}',
  appointment: '{{pet}}: Termin morgen',
  visit: '{{reason}} am {{date}} um {{time}} Uhr.',
  unconfirmed: 'Die Praxis hat ihn noch nicht bestätigt.',
  documents: 'Noch auszufüllen: {{documents}}.',
  errors: {},
};
