import { randomInt } from 'node:crypto';

import type { EndpointInput } from '@vetpractice/contract/api';
import { SIGN_IN_CODE_LENGTH, type requestCode } from '@vetpractice/contract/auth';
import { addMs } from '@vetpractice/contract/time';

import { transact, type Context } from '../../platform/context';
import { countTry, triesSoFar } from '../../platform/limits/rateLimit';
import { sendMail } from '../../platform/mail/mail';
import { digestOf, randomSecret } from '../../platform/secrets';
import { CODE_MAIL, LINK_MAIL } from './mails';
import { CODE_LIFE_MS, CODES_BY_ADDRESS, GUESSES_A_DAY, WRONG_CODES } from './signInLimits';
import { signInCodes } from './tables';

function shortCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Does the same for every address, so that the answer never tells who has an account. */
export async function mailSignInCode(
  context: Context,
  { email, language = 'en' }: EndpointInput<typeof requestCode>['body'],
): Promise<void> {
  await countTry(context, CODES_BY_ADDRESS, email);
  const long = (await triesSoFar(context, WRONG_CODES, email)) >= GUESSES_A_DAY;
  const code = long ? randomSecret() : shortCode();
  const link = `${context.settings.publicUrl}/sign-in?${new URLSearchParams({ email, code })}`;
  const wording = long ? LINK_MAIL[language]({ link }) : CODE_MAIL[language]({ code });
  const expiresAt = addMs(context.clock.now(), CODE_LIFE_MS);
  const fresh = { codeHash: digestOf(code), long, wrongTries: 0, expiresAt };
  await transact(context, async (tx) => {
    await tx.db
      .insert(signInCodes)
      .values({ email, ...fresh })
      .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
    await sendMail(tx, { to: email, ...wording });
  });
}
