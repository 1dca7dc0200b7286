import { DAY_MS, MINUTE_MS } from '@vetpractice/contract/time';

import type { RateLimit } from '../../platform/limits/rateLimit';

/** Loose, because a whole waiting room shares one address. */
export const SIGN_INS_BY_IP: RateLimit = {
  name: 'sign_in_ip',
  max: 300,
  windowMs: MINUTE_MS,
  message: 'Too many sign-ins from this network: wait a minute',
};

export const CODES_BY_ADDRESS: RateLimit = {
  name: 'sign_in_codes',
  max: 5,
  windowMs: 15 * MINUTE_MS,
  message: 'An address gets 5 codes in 15 minutes: use the last one, or wait',
};

/** Only counted: reaching `GUESSES_A_DAY` changes what is mailed, and refuses nobody. */
export const WRONG_CODES: RateLimit = {
  name: 'sign_in_wrong',
  max: Infinity,
  windowMs: DAY_MS,
  message: '',
};
export const GUESSES_A_DAY = 20;
export const GUESSES_A_CODE = 5;
export const CODE_LIFE_MS = 10 * MINUTE_MS;
