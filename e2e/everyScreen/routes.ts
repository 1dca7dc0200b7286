import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const NOT_FOUND = '+not-found.tsx';

export const ROUTE_FILES = readdirSync(
  fileURLToPath(new URL('../../mobile/app', import.meta.url)),
  {
    recursive: true,
    encoding: 'utf8',
  },
)
  .map((file) => file.replaceAll(path.sep, '/'))
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  // A fixed address wins over one with a parameter.
  .sort((a, b) => Number(a.includes('[')) - Number(b.includes('[')));

function patternOf(file: string) {
  const address = file.replace(/\([^/]*\)\/|\/?index\.tsx$|\.tsx$/g, '');
  return new RegExp(`^/${address.replace(/\[\w+]/g, '[^/]+')}$`);
}

export function routeFileAt(url: string) {
  const { pathname } = new URL(url);
  return ROUTE_FILES.find((file) => patternOf(file).test(pathname)) ?? NOT_FOUND;
}
