export const reminders = {
  errors: {},
};
