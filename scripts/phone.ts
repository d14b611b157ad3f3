// Serves the demo to the local network and starts Expo, whose QR code opens the app on a phone there.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { EXPO_CLI, EXPO_ENVIRONMENT } from './build/expo';
import { startToptan } from './toptan-process';

const TOPTAN_DATA = resolve('data');
mkdirSync(TOPTAN_DATA, { recursive: true, mode: 0o700 });

// In development the app looks for its server on Expo's host, at port 3000.
const demo = await startToptan({ HOST: '0.0.0.0', PORT: '3000', TOPTAN_DATA }, 'demo');
console.log(demo.output());

// Ctrl-C ends Expo; this process stays to stop the demo.
process.on('SIGINT', () => undefined);
const expo = spawn(process.execPath, [EXPO_CLI, 'start'], { cwd: 'mobile', env: EXPO_ENVIRONMENT, stdio: 'inherit' });
await once(expo, 'exit');
await demo.stop();
