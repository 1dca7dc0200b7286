import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';

import { createFileLink, fileIdOf, MAX_UPLOAD_BYTES } from '@vetpractice/contract/files';
import { createPet } from '@vetpractice/contract/pets';
import { createRecord, getRecord, withdrawRecord } from '@vetpractice/contract/records';
import { addMs, DAY_MS, MINUTE_MS } from '@vetpractice/contract/time';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import {
  mediaHeader,
  MULTIPART,
  OPENING,
  pdfSaying,
  picture,
  upload,
} from '../../../test/fixtures/files';
import { openWorld } from '../../../test/localWorld';
import { filesDir } from '../../platform/settings';
import { sweepFiles } from './sweepFiles';

const world = await openWorld();
const practice = await world.practice();
const { manager } = practice;
const owner = await practice.owner();
const folder = filesDir(world.settings);
await mkdir(folder, { recursive: true });

const get = (person, url: string, headers = {}) =>
  person.send('GET', url.replace('/api', ''), undefined, headers);
const partials = async () => (await readdir(folder)).filter((name) => name.endsWith('.part'));
const addPet = (more = {}) =>
  owner.call(createPet, { body: { name: 'Bruno', species: 'dog', ...more } });
const wait = async (ms: number) => world.setNow(addMs(await world.now(), ms));

test('the bytes decide the type, and come back unchanged, whole or as a range', async () => {
  for (const [mime, bytes] of [
    ['image/jpeg', await picture().jpeg().toBuffer()],
    ['image/png', await picture().png().toBuffer()],
    ['application/pdf', pdfSaying('Blood count')],
    ['video/mp4', mediaHeader()],
  ] as const) {
    const { status, body } = await upload(manager, bytes);
    expect([status, body.mime]).toEqual([201, mime]);
    const whole = await get(manager, body.url);
    expect([whole.headers['content-type'], whole.bytes]).toEqual([mime, bytes]);
    const part = await get(manager, body.url, { range: 'bytes=4-9' });
    expect([part.status, part.bytes]).toEqual([206, bytes.subarray(4, 10)]);
    expect((await get(manager, body.url, { range: 'bytes=999999-' })).status).toBe(416);
  }
});

test('a refused upload names its reason and leaves nothing', async () => {
  const before = await readdir(folder);
  const huge = await picture(8, 8).jpeg().toBuffer();
  const frame = huge.indexOf(Buffer.from([0xff, 0xc0]));
  huge.writeUInt16BE(10_001, frame + 5);
  huge.writeUInt16BE(10_000, frame + 7);
  for (const [bytes, status, code] of [
    [Buffer.from('<html>'), 415, 'file_type_unsupported'],
    [Buffer.alloc(0), 415, 'file_type_unsupported'],
    [mediaHeader('heic'), 415, 'file_type_unsupported'],
    [Buffer.from(`${'\0'.repeat(128)}DICM${'\0'.repeat(400)}`), 415, 'file_type_unsupported'],
    [Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]), 415, 'image_unreadable'],
    [huge, 413, 'image_too_large'],
  ] as const) {
    expect(await upload(manager, bytes)).toMatchObject({ status, body: { code } });
  }
  const cutShort = Buffer.concat([OPENING, pdfSaying('Half')]);
  expect((await manager.send('POST', '/files', cutShort, MULTIPART)).status).toBe(400);
  expect((await manager.send('POST', '/files', {})).status).toBe(400);
  expect(await readdir(folder)).toEqual(before);
});

test('200 MB are accepted, and one byte more is not', { timeout: 180_000 }, async () => {
  const video = Buffer.alloc(MAX_UPLOAD_BYTES + 1);
  mediaHeader().copy(video);
  expect((await upload(manager, video)).body.code).toBe('file_too_large');
  expect((await upload(manager, video.subarray(0, -1))).body.size).toBe(MAX_UPLOAD_BYTES);
  expect(await partials()).toEqual([]);
});

test('neither a dropped connection nor a killed process leaves a part behind', async () => {
  const headers = { ...MULTIPART, authorization: `Bearer ${manager.token}` };
  const sending = request(`${world.url}/api/files`, { method: 'POST', headers, agent: false });
  sending.on('error', () => undefined).write(Buffer.concat([OPENING, Buffer.alloc(100_000)]));
  await expect.poll(partials, { timeout: 30_000 }).toHaveLength(1);

  const abandoned = path.join(folder, 'abandoned.part');
  await writeFile(abandoned, 'half');
  await utimes(abandoned, 0, 0);
  await sweepFiles.run(world.context, {});
  expect(await partials()).toEqual([expect.not.stringContaining('abandoned')]);

  sending.destroy();
  await expect.poll(partials, { timeout: 30_000 }).toEqual([]);
});

test('a file and its links follow its record', async () => {
  const pet = await addPet();
  const { url: fileUrl } = (await upload(manager, pdfSaying('Finding'))).body;
  const strangers = [await practice.owner(), (await world.practice()).manager];
  expect((await get(owner, fileUrl)).status).toBe(404);

  const body = { type: 'finding', title: 'Lameness', date: '2027-01-04', fileUrl } as const;
  const { id } = await manager.call(createRecord, { params: { id: pet.id }, body });
  expect((await manager.call(createRecord, { params: { id: pet.id }, body })).id).toBe(id);
  expect((await get(owner, fileUrl)).status).toBe(200);
  expect((await get(world.anonymous, fileUrl)).status).toBe(401);
  for (const stranger of strangers) {
    expect((await get(stranger, fileUrl)).status).toBe(404);
    expect((await stranger.attempt(getRecord, { params: { id } })).status).toBe(404);
  }

  const link = async () =>
    (await owner.call(createFileLink, { params: { id: fileIdOf(fileUrl) }, body: {} })).url;
  const first = await link();
  expect(first).not.toContain(owner.token);
  expect((await get(world.anonymous, first)).status).toBe(200);
  expect((await get(world.anonymous, first.replace('expires=1', 'expires=2'))).status).toBe(404);
  await wait(16 * MINUTE_MS);
  expect((await get(world.anonymous, first)).status).toBe(404);

  const second = await link();
  expect((await owner.attempt(withdrawRecord, { params: { id }, body: {} })).status).toBe(403);
  await manager.call(withdrawRecord, { params: { id }, body: {} });
  expect((await owner.attempt(getRecord, { params: { id } })).status).toBe(404);
  expect((await get(owner, fileUrl)).status).toBe(404);
  expect((await get(world.anonymous, second)).status).toBe(404);
  expect((await get(manager, fileUrl)).status).toBe(200);
});

test("a pet's photo is upright, small and without position; its original goes after a day", async () => {
  const sideways = picture(2000, 1000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } });
  const { url } = (await upload(owner, await sideways.jpeg().toBuffer())).body;
  const { photoUrl } = await addPet({ photoUrl: url });

  await wait(DAY_MS);
  await world.runJobs();
  expect((await get(owner, url)).status).toBe(404);
  expect(await readdir(folder)).not.toContain(fileIdOf(url));
  const { width, height, exif } = await sharp((await get(manager, photoUrl!)).bytes).metadata();
  expect([width, height, exif]).toEqual([320, 640, undefined]);
});
