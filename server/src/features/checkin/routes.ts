import * as api from '@vetpractice/contract/checkin';

import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { makeMove } from '../booking/makeMove';
import { callIn, undoCall } from './callIn';
import { checkIn, checkInAll } from './checkIn';
import {
  asDisplay,
  createDisplay,
  endDisplay,
  listDisplays,
  readDisplayed,
  revokeDisplay,
} from './displays';
import { mailUnansweredCall } from './mailUnansweredCall';
import { readBoard, readOwnVisits } from './readVisits';
import { reopenVisit } from './reopenVisit';
import { recordReceipt, updateWaiting } from './updateVisit';
import { addPatientWalkIn, addWalkIn } from './walkIns';

export const checkinFeature: Feature = {
  routes: [
    route(api.checkIn, (context, { params, body }) => checkIn(context, params.id, body)),
    route(api.checkInAll, (context, { body }) => checkInAll(context, body)),
    route(api.listVisits, (context) => readOwnVisits(context)),
    route(api.updateWaiting, (context, { params, body }) =>
      updateWaiting(context, params.id, body),
    ),
    route(api.sendReceipt, (context, { params, body }) => recordReceipt(context, params.id, body)),

    route(api.listBoard, (context, { query }) => readBoard(context, query)),
    route(api.callIn, (context, { params, body }) => callIn(context, params.id, body)),
    route(api.undoCall, (context, { params }) => undoCall(context, params.id)),
    route(api.completeVisit, (context, { params }) => makeMove(context, params.id, 'complete')),
    route(api.markNoShow, (context, { params }) => makeMove(context, params.id, 'no_show')),
    route(api.reopenVisit, (context, { params }) => reopenVisit(context, params.id)),
    route(api.addWalkIn, (context, { body }) => addWalkIn(context, body)),
    route(api.addPatientWalkIn, (context, { params, body }) =>
      addPatientWalkIn(context, params.id, body),
    ),

    route(api.getCheckinSecret, (context, { params }) => readDisplayed(context, params.id)),
    route(api.getDisplayedPractice, (context) =>
      readDisplayed(context, asDisplay(context).practiceId),
    ),
    route(api.stopDisplay, (context) => {
      const { sessionId, practiceId } = asDisplay(context);
      return endDisplay(context, sessionId, practiceId);
    }),
    route(api.createDisplay, (context, { body }) => createDisplay(context, body)),
    route(api.listDisplays, (context, { query }) => listDisplays(context, query)),
    route(api.revokeDisplay, (context, { params }) => revokeDisplay(context, params.id)),
  ],
  jobs: [mailUnansweredCall],
};
