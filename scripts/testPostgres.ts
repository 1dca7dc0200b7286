// Runs the server's tests on a throwaway PostgreSQL, with those that need several processes.
import { startPostgres } from './postgres';
import { run } from './run';

/** They open the embedded database whatever is set, and `npm test` has run them. */
const EMBEDDED_ONLY = '**/{commands,embedded}.test.ts';

run('npm run --silent build');
const postgres = await startPostgres({ fsync: 'off' });
process.on('exit', postgres.stop);
run(`vitest run server/ --exclude "${EMBEDDED_ONLY}"`, { TEST_DATABASE_URL: postgres.url });
