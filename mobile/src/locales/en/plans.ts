export const plans = {
  errors: {},
};
