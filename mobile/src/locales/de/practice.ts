import type { practice as english } from '../en/practice';

export const practice: typeof english = {
  errors: {},
};
