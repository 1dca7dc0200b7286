import * as api from '@vetpractice/contract/practice';

import { practiceFor } from '../../platform/caller';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { changeSettings } from './changeSettings';
import { replaceCheckinSecret } from './checkinSecret';
import { readPractice } from './readPractice';
import { changeMember, listMembers, removeMember } from './team';

export const practiceFeature: Feature = {
  routes: [
    route(api.getPractice, (context, { params }) =>
      readPractice(context, practiceFor(context.caller, 'linked', params.id)),
    ),
    route(api.updatePractice, changeSettings),
    route(api.renewCheckinSecret, (context, { params }) =>
      replaceCheckinSecret(context, practiceFor(context.caller, 'manager', params.id)),
    ),
    route(api.listTeam, (context, { params, query }) => listMembers(context, params.id, query)),
    route(api.updateTeamMember, changeMember),
    route(api.removeTeamMember, (context, { params }) => removeMember(context, params)),
  ],
};
