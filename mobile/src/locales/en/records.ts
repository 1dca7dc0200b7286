export const records = {
  errors: {},
};
