import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { BackstageOptions, Controls } from './backstage';
import { createWorld } from './world';

// Jest has no `import.meta`, and Playwright no `__dirname`.
const serverDir = path.dirname(
  createRequire(path.resolve('package.json')).resolve('@vetpractice/server/package.json'),
);

/**
 * The server in a process of its own, for Jest and Playwright. For a second process on the same
 * PostgreSQL, pass the first one's `databaseUrl` and `dataDir` in `settings`.
 */
export async function openRemoteWorld(options: BackstageOptions = {}) {
  const child = fork(path.join(serverDir, 'test/backstageProcess.ts'), [JSON.stringify(options)], {
    cwd: serverDir,
    execArgv: ['--import', 'tsx'],
  });
  const { url, settings, names } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`The test server ended with code ${code}`)));
  });

  const waiting = new Map();
  child.on('message', ({ id, result, error }) => {
    const { resolve, reject } = waiting.get(id);
    if (error) reject(new Error(error));
    else resolve(result);
  });
  const ask = (name: string, args: unknown[]) =>
    new Promise((resolve, reject) => {
      const id = waiting.size;
      waiting.set(id, { resolve, reject });
      child.send({ id, name, args });
    });
  const controls = Object.fromEntries(
    names.map((name) => [name, (...args) => ask(name, args)]),
  ) as Controls;
  return createWorld(url, settings, {
    ...controls,
    async close() {
      await controls.close();
      child.disconnect();
    },
  });
}
