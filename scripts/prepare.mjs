// npm runs this after an install in a checkout, before it packs one, and on the clone of a git URL.
import { execSync } from 'node:child_process';

const { env } = process;

// `npm install --global` hands its flags down, and so leaves its clone without the build's tools.
if (env.npm_config_global === 'true' || env.npm_config_location === 'global') {
  for (const flag of ['global', 'location', 'install_links']) delete env[`npm_config_${flag}`];
  await import('./install.mjs');
}
execSync('npm run --silent build', { stdio: 'inherit' });
