import { requestCode, updateMe } from '@vetpractice/contract/auth';
import { createInvoice } from '@vetpractice/contract/billing';
import { createClosure, listSlots } from '@vetpractice/contract/booking';
import { checkInAll } from '@vetpractice/contract/checkin';
import { submitDocument } from '@vetpractice/contract/documents';
import { MAX_UPLOAD_BYTES } from '@vetpractice/contract/files';
import { createRecord } from '@vetpractice/contract/records';
import { addMs, DAY_MS } from '@vetpractice/contract/time';
import { describe, expect, onTestFinished, test } from 'vitest';

import { SAMPLES } from '../test/everyRoute';
import { fieldsOf } from '../test/everyRoute/fields';
import { sceneIn } from '../test/everyRoute/worldScene';
import { CONSULTATION } from '../test/fixtures/billing';
import { MULTIPART, OPENING, pdfSaying, picture, upload } from '../test/fixtures/files';
import { httpClient } from '../test/httpClient';
import { openWorld } from '../test/localWorld';
import { openRemoteWorld } from '../test/remoteWorld';
import { TEST_POSTGRES } from '../test/testDatabase';
import { newEmail } from '../test/world';
import { SIGN_INS_BY_IP } from './features/auth/signInLimits';
import { countTry } from './platform/limits/rateLimit';

const world = await openWorld();
const practice = await world.practice();
const scene = await sceneIn(world, practice);
const { manager, owner } = scene;

const sampleOf = (endpoint) => SAMPLES.find((each) => each.endpoint === endpoint).build(scene);
const refusal = (status: number, text: string) => ({
  status,
  body: { message: expect.stringContaining(text) },
});

describe('a limit admits its own size, and names itself past it', () => {
  test('1 MB of JSON, and 200 MB of upload, are refused before they have arrived', async () => {
    expect((await owner.send('PATCH', updateMe.path, '{}'.padEnd(1024 * 1024))).status).toBe(200);
    const promising = (bytes: number) => ({ 'content-length': bytes });
    expect(await owner.send('PATCH', updateMe.path, '{', promising(1024 * 1024 + 1))).toMatchObject(
      refusal(413, '1 MB'),
    );
    const headers = { ...MULTIPART, ...promising(2 * MAX_UPLOAD_BYTES) };
    expect(await owner.send('POST', '/files', OPENING, headers)).toMatchObject(
      refusal(413, '200 MB'),
    );
  });

  test('100 megapixels, told by the header alone', async () => {
    const image = await picture(8, 8).jpeg().toBuffer();
    const frame = image.indexOf(Buffer.from([0xff, 0xc0]));
    image.writeUInt16BE(10_000, frame + 5);
    image.writeUInt16BE(10_000, frame + 7);
    expect((await upload(owner, image)).status).toBe(201);
    image.writeUInt16BE(10_001, frame + 7);
    expect(await upload(owner, image)).toMatchObject(refusal(413, '100 megapixels'));
  });

  test('200 lines, counted before any is read', async () => {
    const { body } = await sampleOf(createInvoice);
    const draft = (count: number, line) =>
      manager.attempt(createInvoice, { body: { ...body, lines: Array(count).fill(line) } });
    expect((await draft(200, CONSULTATION)).status).toBe(201);
    expect(await draft(201, CONSULTATION)).toMatchObject(refusal(400, '200 lines'));
    expect(await draft(300_000, {})).toMatchObject(refusal(400, '200 lines'));
  });

  test('20,000 points, counted before any is read', async () => {
    const { params, body } = await sampleOf(submitDocument);
    const sign = (strokes: number, points: number, point) => {
      const signature = Array(strokes).fill(Array(points).fill(point));
      return owner.attempt(submitDocument, { params, body: { ...body, signature } });
    };
    const dot = { x: 1, y: 1 };
    expect(await sign(3, 6667, dot)).toMatchObject(refusal(400, '20,000 points'));
    expect(await sign(30, 10_000, {})).toMatchObject(refusal(400, '20,000 points'));
    expect((await sign(4, 5000, dot)).status).toBe(200);
  });

  test('500 rows, on every list that pages', async () => {
    const paged = SAMPLES.filter(({ endpoint }) =>
      fieldsOf(endpoint).some(({ place }) => place[1] === 'cursor'),
    );
    expect(paged).not.toEqual([]);
    for (const { endpoint, build } of paged) {
      const { as, params, query } = await build(scene);
      const page = (limit: number) => as.attempt(endpoint, { params, query: { ...query, limit } });
      expect((await page(500)).status, endpoint.path).toBe(200);
      expect(await page(501), endpoint.path).toMatchObject(refusal(400, '500 rows'));
    }
  });

  test('366 days of slots, or of a closure', async () => {
    const [year, longer] = ['2029-01-01', '2029-01-02'].map((to) => ({ from: '2028-01-02', to }));
    expect((await owner.attempt(listSlots, { query: year })).status).toBe(200);
    expect(await owner.attempt(listSlots, { query: longer })).toMatchObject(
      refusal(400, '366 days'),
    );
    expect(await manager.attempt(createClosure, { body: longer })).toMatchObject(
      refusal(400, '366 days'),
    );
  });

  test('200 unused uploads or 1 GB, also when they are sent at once', async () => {
    const vet = await practice.staff();
    const send = () => upload(vet, pdfSaying('Findings'));
    const hold = (count: number, size: number) =>
      world.sql(
        `insert into files (uploader_id, mime, size, created_at)
         select $1, 'video/mp4', $2, $3 from generate_series(1, $4::int)`,
        [vet.id, size, world.context.clock.now(), count],
      );
    await hold(199, 1);
    const { url: fileUrl } = (await send()).body;
    expect(await send()).toMatchObject(refusal(409, '200 unused uploads'));

    const { params, body } = await sampleOf(createRecord);
    await vet.call(createRecord, { params, body: { ...body, fileUrl } });
    const racing = await Promise.all(Array.from({ length: 8 }, send));
    expect(racing.filter(({ status }) => status !== 409).length).toBeLessThanOrEqual(1);

    await world.setNow(addMs(await world.now(), DAY_MS));
    await world.runJobs();
    await hold(5, MAX_UPLOAD_BYTES);
    expect((await send()).status).toBe(201);
    await hold(1, 24 * 1024 * 1024);
    expect(await send()).toMatchObject(refusal(409, '1 GB'));
  });
});

describe("the sign-in limit goes by the caller's address", () => {
  const askFrom = async (server, forwardedFor: string) => {
    const body = { email: newEmail() };
    const headers = { 'x-forwarded-for': forwardedFor };
    return (await server.anonymous.attempt(requestCode, { body }, headers)).status;
  };

  /** Serves with these proxies trusted, and with just one request left for `address`. */
  async function serveTrusting(trustedProxies: string[], address: string) {
    await world.stopServing();
    world.settings.trustedProxies = trustedProxies;
    await world.serveAgain();
    await world.sql('delete from rate_counters');
    await countTry(world.context, SIGN_INS_BY_IP, address);
    await world.sql('update rate_counters set count = $1', [SIGN_INS_BY_IP.max - 1]);
  }

  test.for([[[]], [['10.0.0.0/8']]])(
    'trusting %j, a forwarded address is ignored',
    async ([proxies]) => {
      await serveTrusting(proxies, '127.0.0.1');
      expect(await askFrom(world, '192.0.2.1')).toBe(204);
      expect(await askFrom(world, '192.0.2.2')).toBe(429);
    },
  );

  test('trusted proxies are believed, but not what the caller put before their word', async () => {
    await serveTrusting(['127.0.0.1', '10.0.0.0/8'], '192.0.2.1');
    expect(await askFrom(world, '192.0.2.1')).toBe(204);
    expect(await askFrom(world, '192.0.2.1')).toBe(429);
    expect(await askFrom(world, '192.0.2.9, 192.0.2.1')).toBe(429);
    expect(await askFrom(world, '192.0.2.1, 10.1.2.3')).toBe(429);
    expect(await askFrom(world, '192.0.2.2')).toBe(204);
  });
});

test.runIf(TEST_POSTGRES)('two processes count against one limit', async () => {
  const { databaseUrl, dataDir } = world.settings;
  const second = await openRemoteWorld({
    now: await world.now(),
    settings: { databaseUrl, dataDir },
  });
  onTestFinished(() => second.close());
  const { token } = await practice.owner();
  const servers = [world.url, second.url].map((url) => httpClient(url, token));

  async function tally(endpoint, body) {
    const tries = Array.from({ length: 24 }, (_, n) => servers[n % 2].attempt(endpoint, { body }));
    const answers = await Promise.all(tries);
    const limited = answers.filter(({ status }) => status === 429);
    for (const { headers } of limited) expect(Number(headers['retry-after'])).toBeGreaterThan(0);
    return answers.length - limited.length;
  }
  expect(await tally(requestCode, { email: newEmail() })).toBe(5);
  expect(await tally(checkInAll, { payload: 'wrong' })).toBe(10);
});
