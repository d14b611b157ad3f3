// Runs a command with TEST_DATABASE_URL naming a PostgreSQL that lasts as long as the command.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres';

const [command = '', ...args] = process.argv.slice(2);
const postgres = await startPostgres();
// Ctrl-C ends the command; this process stays to clean up.
process.on('SIGINT', () => undefined);
const { status } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
postgres.remove();
process.exitCode = status ?? 1;
