// Builds dist/, the installable product. A part whose sources have not changed is left alone.
import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import manifest from '../package.json';
import { run } from './run';

function filesOf(source: string): string[] {
  if (statSync(source).isFile()) return /\.test\.tsx?$/.test(source) ? [] : [source];
  return readdirSync(source)
    .sort()
    .flatMap((name) => filesOf(path.join(source, name)));
}

async function buildIfStale(
  output: string,
  sources: string[],
  make: () => Promise<unknown> | void,
): Promise<void> {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', 'scripts/build.ts', 'contract/src', ...sources].flatMap(
    filesOf,
  )) {
    hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stamp = path.join('.cache', `${path.basename(output)}.sources`);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  console.log(`Building ${output}`);
  await make();
  mkdirSync('.cache', { recursive: true });
  writeFileSync(stamp, digest);
}

function buildServer(): Promise<unknown> {
  for (const name of existsSync('dist') ? readdirSync('dist') : []) {
    if (name.endsWith('.js')) rmSync(path.join('dist', name));
  }
  return build({
    entryPoints: { vetpractice: 'server/src/cli/main.ts' },
    outdir: 'dist',
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // The product's own dependencies hold binaries, which can't be bundled.
    external: Object.keys(manifest.dependencies),
    banner: {
      js: [
        '#!/usr/bin/env node',
        "import { createRequire as requireFrom } from 'node:module';",
        'const require = requireFrom(import.meta.url);',
      ].join('\n'),
    },
  });
}

function buildWeb(): void {
  run('npm run --silent build:web -w mobile');
  rmSync('dist/web', { recursive: true, force: true });
  cpSync('mobile/dist', 'dist/web', { recursive: true });
}

const APP_SOURCES = [
  'app',
  'src',
  'assets',
  'scripts',
  'public',
  'index.ts',
  'entry.tsx',
  'entry.web.tsx',
  'app.config.ts',
  'metro.config.js',
  'babel.config.js',
];

await buildIfStale('dist/vetpractice.js', ['server/src', 'package.json'], buildServer);
if (!process.argv.includes('--server')) {
  await buildIfStale(
    'dist/web',
    APP_SOURCES.map((name) => `mobile/${name}`),
    buildWeb,
  );
}
