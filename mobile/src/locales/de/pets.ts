import type { pets as english } from '../en/pets';

export const pets: typeof english = {
  errors: {},
};
