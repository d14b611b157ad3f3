// The built command line as a child process, for the browser tests, the fault tests and the benchmarks.
import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { freePort } from './free-port';

type Environment = Record<string, string | undefined>;

const PROGRAM = fileURLToPath(new URL('../dist/server/toptan.js', import.meta.url));

/** Neither the developer's own settings nor their `.env` file reach the child. */
const isolated = (environment: Environment): { cwd: string; env: Environment } => ({
  cwd: environment.TOPTAN_DATA ?? tmpdir(),
  env: { PATH: process.env.PATH, ...environment },
});

/** Runs a command to its end and returns what it printed. Rejects if it fails. Give files by absolute path. */
export async function runToptan(environment: Environment, ...args: string[]): Promise<string> {
  const options = { ...isolated(environment), maxBuffer: 1 << 28 };
  return (await promisify(execFile)(process.execPath, [PROGRAM, ...args], options)).stdout;
}

export interface RunningServer {
  /** Such as `http://127.0.0.1:41234`. */
  origin: string;
  child: ChildProcess;
  /** What it has printed and logged so far. */
  output: () => string;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Waits until `url` answers 200, for as long as `child` runs and at most five minutes. */
export async function waitUntilAnswering(url: string, child: ChildProcess): Promise<boolean> {
  const deadline = Date.now() + 300_000;
  while (child.exitCode === null && child.signalCode === null && Date.now() < deadline) {
    const answer = await fetch(url).catch(() => undefined);
    if (answer?.ok) return true;
    await sleep(25);
  }
  return false;
}

/** Starts `serve` or `demo` on loopback and waits until it is healthy. */
export async function startToptan(
  environment: Environment,
  command: 'serve' | 'demo' = 'serve',
): Promise<RunningServer> {
  const PORT = environment.PORT ?? String(await freePort());
  const child = spawn(process.execPath, [PROGRAM, command], isolated({ ...environment, PORT }));
  const ended = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => (output += chunk));
  const stop = async (signal: NodeJS.Signals = 'SIGTERM'): Promise<void> => {
    child.kill(signal);
    await ended;
  };
  const origin = `http://127.0.0.1:${PORT}`;
  if (await waitUntilAnswering(`${origin}/api/health`, child)) return { origin, child, output: () => output, stop };
  await stop('SIGKILL');
  throw new Error(`toptan ${command} did not start:\n${output}`);
}
