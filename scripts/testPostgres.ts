// Runs the server's tests on a throwaway PostgreSQL, with those that need several processes.
import { startPostgres } from './postgres';
import { run } from './run';

run('npm run --silent build');
const postgres = await startPostgres({ fsync: 'off' });
process.on('exit', postgres.stop);
run('vitest run server/', { TEST_DATABASE_URL: postgres.url });
