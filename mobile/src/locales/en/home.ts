export const home = {
  morning: 'Good morning, {{name}}',
  afternoon: 'Hello, {{name}}',
  evening: 'Good evening, {{name}}',
  book: 'Book a visit',
  call: 'Call the practice',
  callNamed: 'Call {{name}}',
  noVisit: 'No visit planned',
  noVisitMessage: 'Book one at any hour, in a few taps.',
  thisWeek: 'This week',
  yourPets: 'Your pets',
  yourPractice_one: 'Your practice',
  yourPractice_other: 'Your practices',
};
