export const home = {
  morning: 'Good morning, {{name}}',
  afternoon: 'Hello, {{name}}',
  evening: 'Good evening, {{name}}',
  scan: 'Scan QR code',
  callNamed: 'Call {{name}}',
  call: 'Call the practice',
  yourPets: 'Your pets',
};
