import { randomUUID } from 'node:crypto';

import { signOut } from '@vetpractice/contract/auth';
import { payInvoice } from '@vetpractice/contract/billing';
import { createFileLink, fileUrlOf } from '@vetpractice/contract/files';
import { removeTeamMember } from '@vetpractice/contract/practice';
import { getCertificate } from '@vetpractice/contract/vaccinations';
import fastify from 'fastify';
import { expect, test } from 'vitest';

import { FEATURES } from '../../src/features';
import { digestOf, randomSecret } from '../../src/platform/secrets';
import { openWorld } from '../localWorld';
import { SAMPLES } from '.';
import { newMember } from './scene';
import { newFile } from './uploads';
import { sceneIn } from './worldScene';
import { WRONG_IN_ADDRESS } from './wrongValues';

const world = await openWorld();
const scene = await sceneIn(world, await world.practice());
const { manager, owner, pet, practiceId } = scene;

const pages: { method: string; url: string }[] = [];
for (const feature of FEATURES) {
  const app = fastify({ exposeHeadRoutes: false });
  app.addHook('onRoute', ({ method, url }) => void pages.push({ method, url }));
  feature.pages?.(app, world.context);
}
const SECRET_PART = /:token|\*/;

const visit = (path: string, init = {}) => fetch(world.url + path, { redirect: 'manual', ...init });

const paying = await SAMPLES.find(({ endpoint }) => endpoint === payInvoice).build(scene);
const payToken = (await owner.call(payInvoice, paying)).url.split('/').at(-2);
const { verifyUrl } = await owner.call(getCertificate, { params: { id: pet.id } });
const verifyToken = verifyUrl.split('/').at(-1);

test('a page outside /api has a secret in its address, or is one of these', () => {
  expect(pages.map(({ url }) => url).filter((url) => !SECRET_PART.test(url))).toEqual([
    '/pay/paypal/webhook',
    '/pay/wallet.js',
    '/.well-known/apple-developer-merchantid-domain-association',
  ]);
});

test.for(pages.filter(({ url }) => SECRET_PART.test(url)).map(({ method, url }) => [method, url]))(
  '%s %s opens with its own secret, and with no id, token or other secret',
  async ([method, url]) => {
    const [right, other] = url.includes('*') ? [verifyToken, payToken] : [payToken, verifyToken];
    const guesses = [other, digestOf(right), right.slice(0, -1), randomSecret(), manager.token];
    const ids = [pet.id, pet.id.replaceAll('-', ''), paying.params.id, randomUUID()];
    const headers = { authorization: `Bearer ${manager.token}` };
    for (const guess of [...guesses, ...ids, ...Object.values(WRONG_IN_ADDRESS)]) {
      const answer = await visit(url.replace(SECRET_PART, guess), { method, headers });
      expect.soft(answer.status, guess).toBeOneOf([400, 404, 414]);
      expect(await answer.text()).not.toMatch(/Bruno|Anna|Linden|23[.,]80/);
    }
    const opened = await visit(url.replace(SECRET_PART, right), { method });
    // The wallet page is for PayPal's attempts alone, and this one is the stand-in's.
    if (url.endsWith('/wallet')) expect(await opened.json()).toMatchObject({ code: 'not_found' });
    else expect(opened.status).toBeLessThan(400);
  },
);

test('the webhook bears any body, and believes none', async () => {
  const claim = { event_type: 'PAYMENT.CAPTURE.COMPLETED', resource: { custom_id: randomUUID() } };
  for (const [body, status] of [
    [undefined, 400],
    ['\0', 400],
    ['null', 204],
    ['['.repeat(100_000) + ']'.repeat(100_000), 204],
    [JSON.stringify(claim), 204],
    [' '.repeat(1024 * 1024 + 1), 413],
  ]) {
    expect((await visit('/pay/paypal/webhook', { method: 'POST', body })).status).toBe(status);
  }
  expect(await world.sql(`select id from invoices where state = 'paid'`)).toEqual([]);
});

test('HEAD and ranges of a file are guarded like the whole', async () => {
  const path = fileUrlOf((await newFile(scene)).id);
  const neighbour = await newMember(scene);
  for (const [token, statuses] of [
    ['', [401, 401]],
    [neighbour.token, [404, 404]],
    [owner.token, [200, 206]],
  ]) {
    const headers = { authorization: `Bearer ${token}` };
    const head = await visit(path, { method: 'HEAD', headers });
    const range = await visit(path, { headers: { ...headers, range: 'bytes=0-3' } });
    expect([head.status, range.status]).toEqual(statuses);
  }
});

test("a signed link ends with its maker's sign-out or removal", async () => {
  const params = await newFile(scene);
  const [leaving, removed] = [await newMember(scene, 'staff'), await newMember(scene, 'staff')];
  const links = [];
  for (const maker of [leaving, removed]) {
    links.push((await maker.call(createFileLink, { params, body: {} })).url);
  }
  const statuses = () => Promise.all(links.map(async (link) => (await visit(link)).status));
  expect(await statuses()).toEqual([200, 200]);
  await leaving.call(signOut);
  expect(await statuses()).toEqual([404, 200]);
  await manager.call(removeTeamMember, { params: { id: practiceId, userId: removed.id } });
  expect(await statuses()).toEqual([404, 404]);
});
