import type { home as english } from '../en/home';

export const home: typeof english = {
  morning: 'Guten Morgen, {{name}}',
  afternoon: 'Guten Tag, {{name}}',
  evening: 'Guten Abend, {{name}}',
  book: 'Termin buchen',
  call: 'Praxis anrufen',
  callNamed: '{{name}} anrufen',
  noVisit: 'Kein Termin geplant',
  noVisitMessage: 'Buchen Sie rund um die Uhr in wenigen Schritten.',
  thisWeek: 'Diese Woche',
  yourPets: 'Ihre Tiere',
  yourPractice_one: 'Ihre Praxis',
  yourPractice_other: 'Ihre Praxen',
};
