import type { checkin as english } from '../en/checkin';

export const checkin: typeof english = {
  errors: {},
};
