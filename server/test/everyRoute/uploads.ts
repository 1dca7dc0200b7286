import { fileIdOf, type UploadedFile } from '@vetpractice/contract/files';
import { createRecord } from '@vetpractice/contract/records';

import { pdfSaying, picture, upload } from '../fixtures/files';
import { dayIn, newPet, type Actor, type Scene } from './scene';

async function uploaded(uploader: Actor, bytes: Buffer): Promise<string> {
  const { status, body } = await upload(uploader, bytes);
  if (status !== 201) throw new Error(`POST /files: ${status} ${JSON.stringify(body)}`);
  return (body as UploadedFile).url;
}

export async function newPhotoUrl({ owner }: Scene): Promise<string> {
  return uploaded(owner, await picture(64, 64).jpeg().toBuffer());
}

export async function recordInput(scene: Scene) {
  const fileUrl = await uploaded(scene.manager, pdfSaying('Blood count'));
  const date = await dayIn(scene, 0);
  return { type: 'blood', title: 'Blood count', date, text: 'All normal', fileUrl } as const;
}

export async function newRecord(scene: Scene) {
  const { id } = await newPet(scene);
  return scene.manager.call(createRecord, { params: { id }, body: await recordInput(scene) });
}

/** A file in a pet's record. */
export async function newFile(scene: Scene): Promise<{ id: string }> {
  return { id: fileIdOf((await newRecord(scene)).fileUrl!) };
}
