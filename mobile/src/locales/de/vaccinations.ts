import type { vaccinations as english } from '../en/vaccinations';

export const vaccinations: typeof english = {
  errors: {},
};
