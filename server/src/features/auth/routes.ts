import {
  createInvitation,
  getMe,
  requestCode,
  signOut,
  verifyCode,
} from '@vetpractice/contract/auth';

import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { countTry } from '../../platform/limits/rateLimit';
import { invite } from './invite';
import { mailSignInCode } from './mailSignInCode';
import { readUser } from './readUser';
import { endSession } from './sessions';
import { signIn } from './signIn';
import { SIGN_INS_BY_IP } from './signInLimits';

export const authFeature: Feature = {
  routes: [
    route(requestCode, async (context, { body }, { request }) => {
      await countTry(context, SIGN_INS_BY_IP, request.ip);
      await mailSignInCode(context, body);
    }),
    route(verifyCode, async (context, { body }, { request }) => {
      await countTry(context, SIGN_INS_BY_IP, request.ip);
      return signIn(context, body);
    }),
    route(signOut, (context) => endSession(context, context.caller.sessionId)),
    route(getMe, (context) => readUser(context, context.caller.userId)),
    route(createInvitation, (context, { body }) => invite(context, body)),
  ],
};
