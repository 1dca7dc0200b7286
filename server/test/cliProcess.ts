import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { requestCode, verifyCode } from '@vetpractice/contract/auth';
import { simpleParser } from 'mailparser';
import { onTestFinished, vi } from 'vitest';

import { storedMailFiles } from '../src/platform/mail/mail';
import { packageRoot } from '../src/platform/packageRoot';
import { httpClient } from './httpClient';

const PROGRAM = fileURLToPath(new URL('dist/vetpractice.js', packageRoot));

export const PATIENTLY = { timeout: 60_000, interval: 50 };
export const MANAGER = 'manager@example.com';

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'vetpractice-cli-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

function launch(args: string[], settings: object) {
  const env = { PATH: process.env.PATH, PORT: '0', ...settings };
  const child = spawn(process.execPath, [PROGRAM, ...args], { env, cwd: tmpdir() });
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

export const runCli = (args: string[], settings = {}) => launch(args, settings).ended;

export async function initPractice(settings: object) {
  const args = ['init', '--name', 'Hofweg Vets', '--email', MANAGER, '--timezone', 'Europe/Berlin'];
  const { code, stderr } = await runCli(args, settings);
  if (code !== 0) throw new Error(stderr);
}

/** `serve` or `demo` as an operator runs it: the real clock, and nothing but HTTP and the mail folder. */
export async function serveCli(
  settings: { DATA_DIR: string; [name: string]: string },
  command = 'serve',
) {
  const { child, output, ended, stop } = launch([command], settings);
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
    return { ...httpClient(url!, token), token, user, code };
  }

  return { url, pid: child.pid!, output, stop, signIn };
}
