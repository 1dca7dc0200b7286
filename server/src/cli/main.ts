import { Command } from 'commander';
import { DrizzleQueryError } from 'drizzle-orm';

import manifest from '../../../package.json';
import { Refusal, SetupError } from '../platform/refusal';
import { backupCommand } from './backup';
import { demoCommand } from './demo';
import { initCommand } from './init';
import { paymentsCommand } from './payments';
import { restoreCommand } from './restore';
import { serveCommand } from './serve';

const SETTINGS_HELP = `
Settings, as environment variables:
  HOST, PORT           where to listen (127.0.0.1, 3000)
  PUBLIC_URL           the https address that people use
  DATA_DIR             the embedded database, files, mail and nightly backups
  DATABASE_URL         a PostgreSQL, in place of the embedded database
  SMTP_URL, MAIL_FROM  the mail server; without one, mail is kept in DATA_DIR/mail
  TRUSTED_PROXIES      addresses whose X-Forwarded-For is believed
  BACKUPS_KEPT         nightly backups of the embedded database (7)
  LOG_LEVEL            silent, error, warn or info (info)`;

const program = new Command('vetpractice')
  .description(manifest.description)
  .version(manifest.version)
  .addCommand(demoCommand)
  .addCommand(initCommand)
  .addCommand(serveCommand)
  .addCommand(paymentsCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addHelpText('after', SETTINGS_HELP);

/** One sentence for whatever the operator can put right; anything else is a fault, shown in full. */
function explain(error: unknown): unknown {
  if (error instanceof SetupError || error instanceof Refusal) return error.message;
  if (error instanceof DrizzleQueryError) return `The database failed: ${error.cause?.message}.`;
  return error instanceof Error && 'syscall' in error ? `${error.message}.` : error;
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
