export const knowledge = {
  errors: {},
};
