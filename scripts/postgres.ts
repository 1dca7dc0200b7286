import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export interface ThrowawayPostgres {
  url: string;
  /** `immediate` is a crash, and `fast` is what an upgrade of the package does. */
  halt(mode: 'fast' | 'immediate'): Promise<unknown>;
  startAgain(): Promise<unknown>;
  /** Deletes its data too. */
  stop(): void;
}

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off PATH. */
export function postgresProgram(name: string): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  const folders = [
    ...versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
    ...(process.env.PATH ?? '').split(path.delimiter),
  ];
  const program = folders.map((folder) => path.join(folder, name)).find(existsSync);
  if (!program) throw new Error(`Install PostgreSQL 15 or later: ${name} was not found.`);
  return program;
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * A PostgreSQL of its own on loopback. `settings` are as in postgresql.conf. It starts empty, or
 * from a copy of `baseBackup`.
 */
export async function startPostgres(
  settings: Record<string, string> = {},
  baseBackup?: string,
): Promise<ThrowawayPostgres> {
  const folder = mkdtempSync(path.join(tmpdir(), 'vetpractice-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const call = (name: string, ...args: string[]): void => {
    execFileSync(postgresProgram(name), ['-D', 'data', ...args], { cwd: folder, ...user });
  };
  // Unlike `call`, it lets this process keep up its load meanwhile.
  const control = (...args: string[]): Promise<unknown> =>
    promisify(execFile)(postgresProgram('pg_ctl'), ['-D', 'data', ...args], {
      cwd: folder,
      ...user,
    });
  const port = await freePort();
  const all = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 200,
    ...settings,
  };
  const start = [
    '-w',
    '-l',
    'log',
    '-o',
    Object.entries(all)
      .map(([name, value]) => `-c ${name}=${value}`)
      .join(' '),
  ];
  if (baseBackup) {
    execFileSync('cp', ['-Rp', baseBackup, path.join(folder, 'data')]);
    if (user) execFileSync('chown', ['-R', `${user.uid}:${user.gid}`, folder]);
  } else {
    call('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync');
  }
  call('pg_ctl', ...start, 'start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    halt: (mode) => control('-m', mode, 'stop'),
    startAgain: () => control(...start, 'start'),
    stop() {
      const running = existsSync(path.join(folder, 'data/postmaster.pid'));
      if (running) call('pg_ctl', '-m', 'immediate', 'stop');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
