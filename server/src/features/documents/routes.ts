import * as api from '@vetpractice/contract/documents';

import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { acceptDocument } from './acceptDocument';
import { readDocumentDetail } from './findDocument';
import { listVisitDocuments } from './listVisitDocuments';
import { sendDocument } from './sendDocument';
import { signatureImage } from './signatureImage';
import { submitDocument } from './submitDocument';
import { createTemplate, deleteTemplate, listTemplates, replaceTemplate } from './templates';

export const documentsFeature: Feature = {
  routes: [
    route(api.listVisitDocuments, (context, { params }) => listVisitDocuments(context, params.id)),
    route(api.sendDocument, (context, { params, body }) =>
      sendDocument(context, params.id, body.templateId),
    ),
    route(api.getDocument, (context, { params }) => readDocumentDetail(context, params.id)),
    route(api.getSignatureImage, async (context, { params }, { reply }) => {
      const image = await signatureImage(context, params.id);
      return reply.type('image/svg+xml').send(image);
    }),
    route(api.submitDocument, (context, { params, body }) =>
      submitDocument(context, params.id, body),
    ),
    route(api.acceptDocument, (context, { params }) => acceptDocument(context, params.id)),
    route(api.listDocumentTemplates, async (context, { query }) => ({
      items: await listTemplates(context, query.practiceId),
    })),
    route(api.createDocumentTemplate, (context, { body }) => createTemplate(context, body)),
    route(api.replaceDocumentTemplate, (context, { params, body }) =>
      replaceTemplate(context, params.id, body),
    ),
    route(api.deleteDocumentTemplate, (context, { params }) => deleteTemplate(context, params.id)),
  ],
};
