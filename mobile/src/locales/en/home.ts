export const home = {
  errors: {},
};
