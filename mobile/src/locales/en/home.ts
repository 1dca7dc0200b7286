export const home = {
  morning: 'Good morning, {{name}}',
  afternoon: 'Hello, {{name}}',
  evening: 'Good evening, {{name}}',
  scan: 'Scan QR code',
  callNamed: 'Call {{name}}',
  noVisit: 'Need the vet?',
  noVisitMessage: 'Find a free time in a few taps, day or night.',
  thisWeek: 'This week',
  yourPets: 'Your pets',
};
