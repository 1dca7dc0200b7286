import * as api from '@vetpractice/contract/auth';

import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { countTry } from '../../platform/limits/rateLimit';
import { detachAccount, readClientAccount } from './clientAccount';
import { deleteAccount } from './deleteAccount';
import { eraseAccount } from './eraseAccount';
import { forgetLapsedSignIns } from './forgetLapsedSignIns';
import { invite } from './invite';
import { joinPractice } from './joinPractice';
import { mailSignInCode } from './mailSignInCode';
import { listOpenInvitations, revokeInvitation } from './openInvitations';
import { readUser } from './readUser';
import { revokeToken } from './revokeToken';
import { endSession } from './sessions';
import { signIn } from './signIn';
import { SIGN_INS_BY_IP } from './signInLimits';
import { updateProfile } from './updateProfile';

export const authFeature: Feature = {
  routes: [
    route(api.requestCode, async (context, { body }, { request }) => {
      await countTry(context, SIGN_INS_BY_IP, request.ip);
      await mailSignInCode(context, body);
    }),
    route(api.verifyCode, async (context, { body }, { request }) => {
      await countTry(context, SIGN_INS_BY_IP, request.ip);
      return signIn(context, body);
    }),
    route(api.signOut, (context) => endSession(context, context.caller.sessionId)),
    route(api.revokeToken, (context, { body }) => revokeToken(context, body.tokenHash)),
    route(api.getMe, (context) => readUser(context, context.caller.userId)),
    route(api.updateMe, (context, { body }) => updateProfile(context, body)),
    route(api.deleteAccount, (context) => deleteAccount(context)),
    route(api.createInvitation, (context, { body }) => invite(context, body)),
    route(api.listInvitations, (context, { query }) => listOpenInvitations(context, query)),
    route(api.revokeInvitation, (context, { params }) => revokeInvitation(context, params.id)),
    route(api.redeemInvitation, (context, { body }) => joinPractice(context, body.invitationCode)),
    route(api.getClientAccount, (context, { params }) => readClientAccount(context, params.id)),
    route(api.detachAccount, (context, { params }) => detachAccount(context, params.id)),
  ],
  jobs: [eraseAccount, forgetLapsedSignIns],
};
