import type { home as english } from '../en/home';

export const home: typeof english = {
  morning: 'Guten Morgen, {{name}}',
  afternoon: 'Guten Tag, {{name}}',
  evening: 'Guten Abend, {{name}}',
  scan: 'QR-Code scannen',
  callNamed: '{{name}} anrufen',
  noVisit: 'Zeit für einen Besuch?',
  noVisitMessage: 'Freie Termine finden, rund um die Uhr.',
  thisWeek: 'Diese Woche',
  yourPets: 'Ihre Tiere',
};
