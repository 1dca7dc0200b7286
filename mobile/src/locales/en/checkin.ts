export const checkin = {
  channels: { call: 'Your turn at the practice', reminder: 'Reminders', waiting: 'Waiting' },
  errors: {},
};
