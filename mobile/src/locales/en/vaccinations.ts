export const vaccinations = {
  errors: {},
};
