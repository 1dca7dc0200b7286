export const checkin = {
  errors: {},
};
