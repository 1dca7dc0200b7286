// Installs the product outside the checkout, as docs/operations.md says to, and uses what arrives.
import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { callIn, checkIn } from '@vetpractice/contract/checkin';
import { addDays, addMs, MINUTE_MS } from '@vetpractice/contract/time';
import { getCertificate } from '@vetpractice/contract/vaccinations';
import { expect, test, vi } from 'vitest';

import appManifest from '../../../mobile/package.json';
import manifest from '../../../package.json';
import { packageRoot } from '../../src/platform/packageRoot';
import { initPractice, PATIENTLY, scratchFolder, serveCli } from '../cliProcess';
import { dayCode, readyVisit } from '../fixtures/checkin';
import { picture, upload } from '../fixtures/files';
import { vaccinate } from '../fixtures/vaccinations';
import { openLive } from '../liveClient';

const execute = promisify(execFile);

async function npm(cwd: string, ...args: string[]) {
  // As in an operator's shell: without the checkout's programs and this test run's variables.
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^(VITEST|NODE_ENV)/.test(name),
  );
  const folders = process.env.PATH!.split(path.delimiter);
  const PATH = folders.filter((each) => !each.endsWith('.bin')).join(path.delimiter);
  await execute('npm', args, { cwd, env: { ...Object.fromEntries(inherited), PATH } });
}

/** What follows `npm install --global`. A git URL installs the last commit. */
const SOURCES = {
  async tarball() {
    const folder = scratchFolder();
    await npm(fileURLToPath(packageRoot), 'pack', '--pack-destination', folder);
    return [path.join(folder, `${manifest.name}-${manifest.version}.tgz`)];
  },
  git: async () => ['--install-links', `git+${packageRoot.href.replace(/\/$/, '')}`],
};

async function expectWebApp(url: string) {
  const page = await (await fetch(`${url}/invite/ABCD2345`)).text();
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, src]) => src);
  expect(scripts.length).toBeGreaterThan(0);
  for (const src of scripts) {
    const { status, headers } = await fetch(new URL(src, url), { method: 'HEAD' });
    expect([status, headers.get('content-type')]).toEqual([
      200,
      expect.stringMatching('javascript'),
    ]);
  }
}

async function doCoreJob(server: Awaited<ReturnType<typeof serveCli>>) {
  const { practice, owner } = await server.practiceAndOwner();
  const start = addMs(new Date().toISOString(), 30 * MINUTE_MS);
  const { id, petId, documents } = await readyVisit(practice, owner, { start });
  expect(documents).toHaveLength(4);

  const certificate = () => owner.call(getCertificate, { params: { id: petId } });
  const { asOf: today } = await certificate();
  const { payload } = await dayCode(practice, today);
  const arrival = await owner.call(checkIn, { params: { id }, body: { payload } });
  expect(arrival).toMatchObject({ state: 'checked_in', queuePos: 1 });

  const live = await openLive(server.url, owner.token);
  await practice.manager.call(callIn, { params: { id }, body: { room: '2' } });
  await live.waitFor({ type: 'called', appointmentId: id, room: '2' });

  await vaccinate(practice, petId, { givenAt: today, validUntil: addDays(today, 20) });
  const { entries, verifyUrl } = await certificate();
  expect(entries).toMatchObject([{ vaccine: 'Rabies', status: 'due_soon' }]);
  expect(await (await fetch(verifyUrl)).text()).toContain('Bruno');
  // An image needs the one library that is loaded only on use.
  expect((await upload(owner, await picture().jpeg().toBuffer())).status).toBe(201);
}

test.each(Object.keys(SOURCES))('the %s install runs the core job', async (source) => {
  const prefix = scratchFolder();
  const what = await SOURCES[source]();
  await npm(prefix, 'install', '--global', '--prefer-offline', '--prefix', prefix, ...what);
  const program = path.join(prefix, 'bin/vetpractice');

  const installed = readdirSync(prefix, { recursive: true }) as string[];
  const isInstalled = (name) => installed.some((file) => file.endsWith(`/node_modules/${name}`));
  expect(Object.keys(manifest.dependencies).every(isInstalled)).toBe(true);
  expect(Object.keys(appManifest.dependencies).filter(isInstalled)).toEqual([]);

  expect((await execute(program, ['--version'])).stdout.trim()).toBe(manifest.version);
  expect((await execute(program, ['--help'])).stdout).toMatch(/demo[^]*init[^]*serve/);

  const settings = { DATA_DIR: scratchFolder() };
  const demo = await serveCli(settings, 'demo', program);
  await vi.waitUntil(() => demo.output.stdout.includes('is open at'), PATIENTLY);
  await expectWebApp(demo.url);
  expect((await demo.signIn('reception@example.com')).user.role).toBe('staff');
  expect((await demo.stop()).code).toBe(0);

  await initPractice(settings, program);
  const server = await serveCli(settings, 'serve', program);
  await expectWebApp(server.url);
  await doCoreJob(server);
  expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });
});
