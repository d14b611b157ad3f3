import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Expo needs no account and contacts no service. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

export function exportApp(platforms: string[], folder: string): void {
  const args = [EXPO_CLI, 'export', ...platforms.flatMap((name) => ['--platform', name]), '--output-dir', folder];
  execFileSync(process.execPath, args, { cwd: 'mobile', env: EXPO_ENVIRONMENT, stdio: 'inherit' });
}
