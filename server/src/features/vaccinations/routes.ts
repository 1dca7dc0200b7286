import {
  addInjection,
  addVaccination,
  getCertificate,
  getRecentEntries,
  markDeceased,
  replaceVaccination,
  replaceVerifyUrl,
  unmarkDeceased,
  voidVaccination,
} from '@vetpractice/contract/vaccinations';

import { onlyRow } from '../../platform/database/results';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { recordDeath, takeBackDeath } from './deceased';
import { readCertificate } from './readCertificates';
import { recentEntries } from './recentEntries';
import { recordInjection } from './recordInjection';
import { replaceLink } from './replaceLink';
import { serveVerifyPage } from './verifyPage';
import { replaceInjection, voidInjection } from './voidInjection';

export const vaccinationsFeature: Feature = {
  routes: [
    route(addVaccination, async (context, { params, body: { vaccine, validUntil, ...vial } }) => {
      const diseases = [{ vaccine, validUntil }];
      return onlyRow(await recordInjection(context, params.id, { ...vial, diseases }));
    }),
    route(addInjection, async (context, { params, body }) => ({
      items: await recordInjection(context, params.id, body),
    })),
    route(voidVaccination, async (context, { params, body }) => ({
      items: await voidInjection(context, params.id, body.reason),
    })),
    route(replaceVaccination, async (context, { params, body }) => ({
      items: await replaceInjection(context, params.id, body),
    })),
    route(getRecentEntries, (context, { params }) => recentEntries(context, params.id)),
    route(getCertificate, (context, { params }) => readCertificate(context, params.id)),
    route(replaceVerifyUrl, (context, { params }) => replaceLink(context, params.id)),
    route(markDeceased, (context, { params, body }) =>
      recordDeath(context, params.id, body.deceasedOn),
    ),
    route(unmarkDeceased, (context, { params }) => takeBackDeath(context, params.id)),
  ],
  pages: serveVerifyPage,
};
