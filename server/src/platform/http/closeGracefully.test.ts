import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { Agent, request } from 'node:http';

import { HOUR_MS } from '@vetpractice/contract/time';
import { afterEach, expect, test, vi } from 'vitest';

import { PATIENTLY } from '../../../test/cliProcess';
import { CLOSING, MULTIPART, OPENING, pdfSaying } from '../../../test/fixtures/files';
import { openWorld } from '../../../test/localWorld';
import { PARTIAL_SUFFIX } from '../disk';
import { filesDir } from '../settings';

const world = await openWorld();
const { manager } = await world.practice();
afterEach(() => world.serveAgain());

const isWriting = () =>
  readdirSync(filesDir(world.settings)).some((name) => name.endsWith(PARTIAL_SUFFIX));

/** On a connection that is kept alive, as a proxy's is. */
async function uploadUnderWay() {
  await world.runJobs();
  const upload = request(`${world.url}/api/files`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { ...MULTIPART, authorization: `Bearer ${manager.token}` },
  });
  upload.write(Buffer.concat([OPENING, pdfSaying('Blood count')]));
  await vi.waitUntil(isWriting, PATIENTLY);
  return upload;
}

test('a stop finishes the request under way, and does not wait for its connection', async () => {
  const upload = await uploadUnderWay();
  let stopped = false;
  void world.stopServing(HOUR_MS).then(() => (stopped = true));
  await vi.waitFor(() => expect(manager.send('GET', '/health')).rejects.toThrow(), PATIENTLY);

  const [reply] = await once(upload.end(CLOSING), 'response');
  expect(reply.resume().statusCode).toBe(201);
  await vi.waitUntil(() => stopped, PATIENTLY);
});

test('a stop cuts off a request that outlasts the grace', async () => {
  const cutOff = once(await uploadUnderWay(), 'error');
  await world.stopServing(0);
  expect(await cutOff).toMatchObject([{ code: 'ECONNRESET' }]);
  await vi.waitUntil(() => !isWriting(), PATIENTLY);
});
