import type { checkin as english } from '../en/checkin';

export const checkin: typeof english = {
  channels: { call: 'Aufruf in der Praxis', reminder: 'Erinnerungen', waiting: 'Warten' },
  errors: {},
};
