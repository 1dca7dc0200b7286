import {
  createPlanItem,
  finishPlanItem,
  getPlanItem,
  listOpenPlanItems,
  listPlanItems,
  reopenPlanItem,
  skipPlanItem,
  updatePlanItem,
} from '@vetpractice/contract/plans';

import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { closePlanItem } from './closePlanItem';
import { addPlanItem, editPlanItem } from './editPlan';
import { findPlanItem, pageOfOpenItems, pageOfPlan } from './readPlan';
import { undoTick } from './undoTick';

export const plansFeature: Feature = {
  routes: [
    route(listPlanItems, pageOfPlan),
    route(listOpenPlanItems, (context, { query }) => pageOfOpenItems(context, query)),
    route(createPlanItem, addPlanItem),
    route(getPlanItem, (context, { params }) => findPlanItem(context, params.id)),
    route(updatePlanItem, editPlanItem),
    route(finishPlanItem, (context, { params }) => closePlanItem(context, params.id, 'done')),
    route(reopenPlanItem, (context, { params }) => undoTick(context, params.id)),
    route(skipPlanItem, (context, { params }) => closePlanItem(context, params.id, 'skipped')),
  ],
};
