import {
  createFileLink,
  downloadFile,
  downloadLinkedFile,
  uploadFile,
} from '@vetpractice/contract/files';

import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { findFile } from './findFile';
import { findLinkedFile, makeLink } from './links';
import { receiveUpload } from './receiveUpload';
import { sendFile } from './sendFile';
import { sweepFiles } from './sweepFiles';

export const filesFeature: Feature = {
  routes: [
    route(uploadFile, (context, _input, { request }) => receiveUpload(context, request)),
    route(downloadFile, async (context, { params }, exchange) =>
      sendFile(context, await findFile(context, context.caller.userId, params.id), exchange),
    ),
    route(createFileLink, (context, { params }) => makeLink(context, params.id)),
    route(downloadLinkedFile, async (context, input, exchange) =>
      sendFile(context, await findLinkedFile(context, input), exchange),
    ),
  ],
  jobs: [sweepFiles],
};
