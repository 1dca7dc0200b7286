import * as api from '@vetpractice/contract/files';

import { CLOSING, MULTIPART, OPENING, pdfSaying } from '../../fixtures/files';
import { sample } from '../sample';
import type { Scene } from '../scene';
import { newFile } from '../uploads';

const aboutNewFile = async (scene: Scene) => ({ as: scene.owner, params: await newFile(scene) });

export const fileSamples = [
  sample(api.uploadFile, ({ manager }) => ({
    as: manager,
    headers: MULTIPART,
    body: Buffer.concat([OPENING, pdfSaying('Findings'), CLOSING]),
  })),
  sample(api.downloadFile, aboutNewFile),
  sample(api.createFileLink, async (scene) => ({ ...(await aboutNewFile(scene)), body: {} })),
  sample(api.downloadLinkedFile, async (scene) => {
    const params = await newFile(scene);
    const { url } = await scene.owner.call(api.createFileLink, { params, body: {} });
    const signed = Object.fromEntries(new URL(url, scene.url).searchParams);
    return { as: scene.anonymous, params, query: api.downloadLinkedFile.query.parse(signed) };
  }),
];
