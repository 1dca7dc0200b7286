// Exports the web app into dist/, with its service worker and compressed copies of its files.
// `--quick` compresses lightly, for a build that only tests will load.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { appRoot, expo } from './expo.mjs';
import { copyPdfReader } from './pdf-reader.mjs';
import { splitStartUpScript } from './start-up-script.mjs';

const dist = path.join(appRoot, 'dist');
const quick = process.argv.includes('--quick');

function filesIn(folder) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)))
    .map((file) => file.split(path.sep).join('/'))
    .sort();
}

/** The first path segment of each of the app's routes; '' is Home. */
function routeRoots() {
  const roots = filesIn(path.join(appRoot, 'app'))
    .map((file) => file.replace(/\([^/]*\)\//g, '').split(/[/.]/)[0])
    .filter((root) => !/^[_+]/.test(root));
  return [...new Set(roots.map((root) => (root === 'index' ? '' : root)))];
}

function writeServiceWorker() {
  const files = filesIn(dist).filter((file) => file !== 'metadata.json');
  const hash = createHash('sha256');
  for (const file of files) hash.update(file).update(readFileSync(path.join(dist, file)));
  const build = {
    version: hash.digest('hex').slice(0, 16),
    files: files.map((file) => (file === 'index.html' ? '/' : `/${file}`)),
    routes: routeRoots(),
  };
  const worker = readFileSync(path.join(appRoot, 'scripts/service-worker.js'), 'utf8');
  const source = `const BUILD = ${JSON.stringify(build)};\n${worker}`;
  writeFileSync(path.join(dist, 'service-worker.js'), source);
}

async function compress(file) {
  const content = readFileSync(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: quick ? 1 : 11 };
  writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(content, { params }));
  writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(content, { level: quick ? 1 : 9 }));
}

expo('export', '--platform', 'web', '--output-dir', dist);
execFileSync(process.execPath, [path.join(appRoot, 'scripts/web-fonts.mjs'), dist], {
  stdio: 'inherit',
});
splitStartUpScript(dist);
copyPdfReader(dist);
writeServiceWorker();
const texts = filesIn(dist).filter((file) => /\.(html|m?js|css|json|svg|ttf|ico)$/.test(file));
await Promise.all(texts.map((file) => compress(path.join(dist, file))));
console.log(`Built the web app in ${dist}`);
