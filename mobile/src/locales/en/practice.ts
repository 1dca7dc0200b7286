export const practice = {
  errors: {},
};
