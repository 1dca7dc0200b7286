import { spawnSync } from 'node:child_process';

/** Runs a command line in view, and ends this script if it fails. */
export function run(command: string, environment: NodeJS.ProcessEnv = {}): void {
  const env = { ...process.env, ...environment };
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', env });
  if (status !== 0) process.exit(status ?? 1);
}
