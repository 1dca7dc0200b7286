/** The folder of the root package.json. A bundle lies directly in `dist`; the source lies deeper. */
export const packageRoot = new URL(
  import.meta.url.endsWith('.ts') ? '../../../' : '../',
  import.meta.url,
);
