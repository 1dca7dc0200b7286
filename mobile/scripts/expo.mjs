import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const appRoot = path.dirname(path.dirname(fileURLToPath(import.meta.url)));

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line without its network calls, and gives what it printed. */
export function expo(...args) {
  return execFileSync(process.execPath, [cli, ...args], {
    cwd: appRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
