import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { createInvitation } from '@vetpractice/contract/auth';
import { ONLINE_METHODS } from '@vetpractice/contract/billing';
import { addDays } from '@vetpractice/contract/time';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';

import manifest from '../../../package.json';
import {
  initPractice,
  MANAGER,
  PATIENTLY,
  runCli,
  scratchFolder,
  serveCli,
} from '../../test/cliProcess';
import { sendBill } from '../../test/fixtures/billing';
import { PAGES_PATH } from '../features/billing/payments/startPayment';
import { openEmbedded } from '../platform/database/embedded';

async function expectOneSentence(args: string[], settings: object, words: RegExp) {
  const { code, stderr } = await runCli(args, settings);
  expect(code).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(words)]);
}

test('--version and --help', async () => {
  expect((await runCli(['--version'])).stdout.trim()).toBe(manifest.version);
  expect((await runCli(['--help'])).stdout).toMatch(
    /demo[^]*init[^]*serve[^]*backup[^]*restore[^]*DATA_DIR/,
  );
});

test.each([
  [{ PORT: 'eighty' }, /^PORT must be a whole number/],
  [{ DATABASE_URL: 'mysql://localhost' }, /^DATABASE_URL must be an address/],
  [{ SMTP_URL: 'localhost:25' }, /^SMTP_URL must be an address/],
  [{ PUBLIC_URL: 'vet.example.com' }, /^PUBLIC_URL must be an address/],
  [{ TRUSTED_PROXIES: 'all' }, /^TRUSTED_PROXIES must be a list/],
  [{ HOST: '0.0.0.0' }, /^PUBLIC_URL must be an https address/],
  [{ PUBLIC_URL: 'https://vet.example.com' }, /^SMTP_URL must be set/],
])('serve explains %o', (settings, words) =>
  expectOneSentence(['serve'], { DATA_DIR: scratchFolder(), ...settings }, words),
);

test('init names the option that is wrong', async () => {
  const args = ['init', '--name', 'A', '--email', MANAGER, '--timezone', 'Berlin'];
  await expectOneSentence(args, { DATA_DIR: scratchFolder() }, /^--timezone: Name a time zone/);
});

test('serve keeps its folder and port to itself, logs no secret and stops cleanly', async () => {
  const settings = { DATA_DIR: scratchFolder() };
  await initPractice(settings);
  const server = await serveCli(settings);
  const manager = await server.signIn(MANAGER);
  expect(manager.user.links).toMatchObject([{ manager: true, practice: { name: 'Hofweg Vets' } }]);
  const invitation = await manager.call(createInvitation, { body: { email: 'zoe@example.com' } });
  await manager.send('GET', '/pets?q=diabetes');

  const page = await fetch(invitation.link);
  expect(await page.text()).toContain('<div id="root">');
  expect(page.headers.get('content-security-policy')).toContain("script-src 'self';");
  expect((await manager.send('GET', '/no-such-route')).body.code).toBe('not_found');

  await expectOneSentence(['serve'], settings, /is using .* stop the server first\.$/);
  await expectOneSentence(['backup', 'b.tar.gz'], settings, /stop the server first\.$/);
  const samePort = { DATA_DIR: scratchFolder(), PORT: new URL(server.url).port };
  await expectOneSentence(['serve'], samePort, /^Port \d+ is taken/);

  const { code, stdout } = await server.stop();
  expect(code).toBe(0);
  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ route: '/api/pets', status: 200 }));
  const logged = JSON.stringify(lines.map(({ pid, ...line }) => line));
  for (const secret of [manager.token, `"${manager.code}"`, invitation.code, 'zoe@', 'diabetes']) {
    expect(logged).not.toContain(secret);
  }
});

test('serve offers no payment stand-in, and writes the nightly backup', async () => {
  const settings = { DATA_DIR: scratchFolder() };
  await initPractice(settings);
  const server = await serveCli(settings);
  const { practice, owner } = await server.practiceAndOwner();
  const bill = await sendBill(practice, owner, {
    dueAt: addDays(new Date().toISOString().slice(0, 10), 14),
  });
  expect(bill.methods).toEqual([]);
  for (const method of ONLINE_METHODS) {
    expect((await bill.tryToPay(method)).body.code).toBe('method_not_set_up');
  }
  const chosen = await fetch(`${server.url}${PAGES_PATH}/any-token/stand-in`, { method: 'POST' });
  expect(await chosen.json()).toEqual({ code: 'not_found', message: 'Route not found' });

  await vi.waitUntil(() => server.output.stdout.includes('backup written'), PATIENTLY);
  expect(readdirSync(path.join(settings.DATA_DIR, 'backups'))).toEqual([
    expect.stringMatching(/^nightly-.*\.tar\.gz$/),
  ]);
});

test('data from a newer release is refused', async () => {
  const settings = { DATA_DIR: scratchFolder() };
  await initPractice(settings);
  const database = await openEmbedded(settings.DATA_DIR);
  await database.db.execute(sql`insert into schema_migrations values ('from the future')`);
  await database.close();
  await expectOneSentence(['serve'], settings, /from a newer release/);
});

test("the demo prints its accounts and codes, and leaves a real practice's data alone", async () => {
  const DATA_DIR = scratchFolder();
  const demo = await serveCli({ DATA_DIR, DATABASE_URL: 'not even an address' }, 'demo');
  const [, invitation] = await vi.waitUntil(
    () => /with the invitation (\w{8})/.exec(demo.output.stdout),
    PATIENTLY,
  );
  const newcomer = await demo.signIn('new@example.com', invitation);
  await vi.waitUntil(
    () => demo.output.stdout.includes(`new@example.com: ${newcomer.code}`),
    PATIENTLY,
  );
  expect(readdirSync(DATA_DIR)).toEqual(['demo']);
  expect(existsSync(path.join(DATA_DIR, 'demo/database'))).toBe(true);
});
