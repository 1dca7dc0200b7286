// Usage: node web-fonts.mjs EXPORT_DIR
// Cuts the phone app's fonts down to small WOFF2 files and declares them in the web build's page.
import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

const APP = path.resolve(import.meta.dirname, '..');
const exportDir = path.resolve(process.argv[2]);

/** A browser fetches a file only once the page shows a character in its range. */
const SCRIPTS = {
  latin: '20-7E A0-FF 2010-2027 202F 20AC 2122 2212',
  'latin-extended': '100-36F 1E00-1EFF',
  'greek-cyrillic': '370-52F',
};

const readJson = async (file) => JSON.parse(await readFile(path.resolve(APP, file), 'utf8'));

function charactersIn(ranges) {
  return ranges.flatMap((range) => {
    const [first, last = first] = range.split('-').map((hex) => parseInt(hex, 16));
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  });
}

/** Every first screen shows these, so they load beside its script. */
const PRELOADED = ['text-400-latin', 'text-700-latin', 'icons'];
const preloads = [];

async function writeSubset(name, source, codePoints) {
  const font = await subsetFont(
    await readFile(path.resolve(APP, source)),
    String.fromCodePoint(...codePoints),
    { targetFormat: 'woff2', noHinting: true },
  );
  const file = `assets/fonts/${name}.${createHash('md5').update(font).digest('hex')}.woff2`;
  await mkdir(path.join(exportDir, 'assets/fonts'), { recursive: true });
  await writeFile(path.join(exportDir, file), font);
  if (PRELOADED.includes(name)) {
    preloads.push(`<link rel="preload" href="/${file}" as="font" crossorigin>`);
  }
  return `src:url(/${file}) format("woff2")`;
}

async function textFaces({ fontFamily, fontDefinitions }) {
  const faces = [];
  for (const { path: source, weight } of fontDefinitions) {
    for (const [script, list] of Object.entries(SCRIPTS)) {
      const ranges = list.split(' ');
      const src = await writeSubset(`text-${weight}-${script}`, source, charactersIn(ranges));
      const unicodeRange = ranges.map((range) => `U+${range}`).join();
      faces.push(
        `@font-face{font-family:"${fontFamily}";font-weight:${weight};font-display:swap;${src};unicode-range:${unicodeRange}}`,
      );
    }
  }
  return faces;
}

/** Keeps each icon whose name is a string in the app's source, filled and as an outline. */
async function iconFace(source) {
  const glyphs = await readJson(path.join(source, '../../glyphmaps/Ionicons.json'));
  const used = new Set();
  for (const folder of ['app', 'src']) {
    const files = await readdir(path.join(APP, folder), { recursive: true });
    for (const file of files.filter((name) => /\.tsx?$/.test(name))) {
      const code = await readFile(path.join(APP, folder, file), 'utf8');
      for (const [, word] of code.matchAll(/['"]([a-z][a-z\d-]*)['"]/g)) {
        used.add(word).add(`${word}-outline`);
      }
    }
  }
  const codePoints = Object.keys(glyphs).flatMap((name) => (used.has(name) ? glyphs[name] : []));
  const src = await writeSubset('icons', source, codePoints);
  return `@font-face{font-family:Ionicons;font-display:block;${src}}`;
}

const { fonts, android } = await readJson('scripts/fonts.json');
const faces = [...(await textFaces(android.fonts[0])), await iconFace(fonts[0])];
// A text field's frame shows its focus, and a heading or backdrop that holds it is no control.
const focusRing =
  ':focus-visible:not(input:not([role=switch]),textarea){outline:2px solid #3F5FC9;outline-offset:-2px;' +
  'box-shadow:inset 0 0 0 4px #fff}' +
  '[tabindex="-1"]:focus-visible{outline:none!important;box-shadow:none!important}';
const page = path.join(exportDir, 'index.html');
const html = await readFile(page, 'utf8');
await writeFile(
  page,
  html.replace(
    '</head>',
    `${preloads.join('')}<style>${faces.join('')}${focusRing}</style></head>`,
  ),
);
