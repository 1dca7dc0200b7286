import { createFileLink, fileIdOf } from '@vetpractice/contract/files';

import { callApi, serverOrigin } from '@/services/api';

/** A short-lived address that needs no header. */
export async function fileLink(fileUrl: string): Promise<string> {
  const { url } = await callApi(createFileLink, { params: { id: fileIdOf(fileUrl) }, body: {} });
  return serverOrigin() + url;
}
