import type { home as english } from '../en/home';

export const home: typeof english = {
  morning: 'Guten Morgen, {{name}}',
  afternoon: 'Guten Tag, {{name}}',
  evening: 'Guten Abend, {{name}}',
  scan: 'QR-Code scannen',
  callNamed: '{{name}} anrufen',
  call: 'Praxis anrufen',
  yourPets: 'Ihre Tiere',
};
