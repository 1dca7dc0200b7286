import { Command } from 'commander';

import { nightlyUpkeep } from '../backup/nightlyUpkeep';
import { SetupError } from '../platform/refusal';
import { readSettings, type Settings } from '../platform/settings';
import { serveUntilStopped } from './untilStopped';
import { withDatabase } from './withDatabase';

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1|\[::1\])$/i;

function refuseUnsafeExposure({ host, publicUrl, smtpUrl }: Settings): void {
  const hosts = publicUrl ? [host, new URL(publicUrl).hostname] : [host];
  if (hosts.every((name) => LOOPBACK.test(name))) return;
  if (!publicUrl.startsWith('https:')) {
    throw new SetupError(
      'PUBLIC_URL must be an https address when other machines can reach the server.',
    );
  }
  if (!smtpUrl) {
    throw new SetupError(
      'SMTP_URL must be set when other machines can reach the server: people sign in by mail.',
    );
  }
}

export const serveCommand = new Command('serve')
  .description('migrate the database, then serve the API and the web app')
  .action(async () => {
    const settings = readSettings(process.env);
    refuseUnsafeExposure(settings);
    const jobs = settings.databaseUrl ? [] : [nightlyUpkeep];
    await withDatabase(
      (context, database) =>
        serveUntilStopped(context, database, jobs, (url) =>
          context.log.info(
            { url, publicUrl: settings.publicUrl, dataDir: settings.dataDir },
            'ready',
          ),
        ),
      { settings },
    );
  });
