// Serves the demo to the local network and starts Expo, whose QR code opens the app on a phone there.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { reachableHost } from '../server/src/reachable-host';
import { EXPO_CLI, EXPO_ENVIRONMENT } from './build/expo';
import { startToptan } from './toptan-process';

const [HOST, PORT] = ['0.0.0.0', process.env.PORT || '3000'];
const TOPTAN_DATA = resolve('data');
mkdirSync(TOPTAN_DATA, { recursive: true, mode: 0o700 });

const demo = await startToptan({ HOST, PORT, TOPTAN_DATA }, 'demo');
console.log(demo.output());

// The same address as in the demo's card page, also on a machine with several.
const address = reachableHost(HOST);
const env = {
  ...EXPO_ENVIRONMENT,
  REACT_NATIVE_PACKAGER_HOSTNAME: address,
  TOPTAN_SERVER_URL: `http://${address}:${PORT}`,
};
const expo = spawn(process.execPath, [EXPO_CLI, 'start'], { cwd: 'mobile', env, stdio: 'inherit' });
// This process outlives Expo, to stop the demo.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
const [status] = (await once(expo, 'exit')) as [number | null];
await demo.stop();
process.exitCode = status ?? 0;
