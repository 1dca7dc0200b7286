export const booking = {
  errors: {},
};
