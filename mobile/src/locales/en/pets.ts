export const pets = {
  errors: {},
};
