import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createInvitation, requestCode, verifyCode } from '@vetpractice/contract/auth';
import { simpleParser } from 'mailparser';
import { onTestFinished, vi } from 'vitest';

import { storedMailFiles } from '../src/platform/mail/mail';
import { packageRoot } from '../src/platform/packageRoot';
import { httpClient } from './httpClient';

const BUILT = fileURLToPath(new URL('dist/vetpractice.js', packageRoot));

export const PATIENTLY = { timeout: 60_000, interval: 50 };
export const MANAGER = 'manager@example.com';

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'vetpractice-cli-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function launchCli(args: string[], settings: object, program = BUILT) {
  const env = { PATH: process.env.PATH, PORT: '0', ...settings };
  const child = spawn(process.execPath, [program, ...args], { env, cwd: tmpdir() });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => void (await stop('SIGKILL')));
  return { child, output, ended, stop };
}

export const runCli = (args: string[], settings = {}, program = BUILT) =>
  launchCli(args, settings, program).ended;

/** Where it is about noon, so that no day ends under a test that runs on the real clock. */
function middayZone() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

export async function initPractice(settings: object, program = BUILT) {
  const args = ['init', '--name', 'Hofweg Vets', '--email', MANAGER, '--timezone', middayZone()];
  const { code, stderr } = await runCli(args, settings, program);
  if (code !== 0) throw new Error(stderr);
}

/** `serve` or `demo` as an operator runs it: the real clock, and nothing but HTTP and the mail folder. */
export async function serveCli(
  settings: { DATA_DIR: string; [name: string]: string },
  command = 'serve',
  program = BUILT,
) {
  const { child, output, ended, stop } = launchCli([command], settings, program);
  const address = () => /http:\/\/127\.0\.0\.1:\d+/.exec(output.stdout)?.[0];
  await vi.waitUntil(() => address() ?? child.exitCode !== null, PATIENTLY);
  const url = address();
  if (!url) throw new Error((await ended).stderr);
  const dataDir = command === 'demo' ? path.join(settings.DATA_DIR, 'demo') : settings.DATA_DIR;

  async function codesMailedTo(email: string) {
    const files = await storedMailFiles({ dataDir }, email);
    const mails = await Promise.all(files.map((file) => simpleParser(readFileSync(file))));
    return mails.flatMap(({ subject }) => /^\d{6}/.exec(subject!) ?? []);
  }

  async function signIn(email: string, invitationCode?: string) {
    const before = (await codesMailedTo(email)).length;
    await httpClient(url!).call(requestCode, { body: { email } });
    const code = await vi.waitUntil(async () => (await codesMailedTo(email))[before], PATIENTLY);
    const { token, user } = await httpClient(url!).call(verifyCode, {
      body: { email, code, invitationCode },
    });
    return { ...httpClient(url!, token), token, user, id: user.id, code };
  }

  /** The practice of `initPractice`, as the fixtures take it, and an owner who has just joined it. */
  async function practiceAndOwner() {
    const manager = await signIn(MANAGER);
    const email = 'anna@example.com';
    const { code } = await manager.call(createInvitation, { body: { email } });
    const owner = await signIn(email, code);
    return { practice: { id: manager.user.links[0]!.practiceId, manager }, owner };
  }

  return { url, pid: child.pid!, output, stop, signIn, practiceAndOwner };
}
