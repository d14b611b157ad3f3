import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from './free-port';

export interface ScratchPostgres {
  url: string;
  /** Stops it as a crash would, and starts it again. */
  crashAndRestart: () => void;
  remove: () => void;
}

function programFolder(): string {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian) ? readdirSync(debian).map((version) => join(debian, version, 'bin')) : [];
  const folders = [...versions, ...(process.env.PATH ?? '').split(delimiter)];
  const folder = folders.find((candidate) => existsSync(join(candidate, 'initdb')));
  if (!folder) throw new Error('PostgreSQL is not installed: initdb is not on the PATH');
  return folder;
}

/** PostgreSQL refuses to run as root. */
function postgresUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** Starts a PostgreSQL of our own on loopback, with default durability. Its data is temporary, unless `keptIn` a folder. */
export async function startPostgres(keptIn?: string): Promise<ScratchPostgres> {
  const [programs, user, port] = [programFolder(), postgresUser(), await freePort()];
  const folder = keptIn ?? mkdtempSync(join(tmpdir(), 'toptan-postgres-'));
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]): void => {
    execFileSync(join(programs, program), ['-D', 'data', ...args], { ...user, cwd: folder, stdio: 'pipe' });
  };
  const start = (): void => run('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder} -N 200`);
  const stop = (): void => run('pg_ctl', 'stop', '-m', 'immediate');

  if (!existsSync(join(folder, 'data')))
    run('initdb', '-U', 'toptan', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  start();
  return {
    url: `postgres://toptan@127.0.0.1:${port}/postgres`,
    crashAndRestart: () => {
      stop();
      start();
    },
    remove: () => {
      if (keptIn) return run('pg_ctl', 'stop');
      stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
