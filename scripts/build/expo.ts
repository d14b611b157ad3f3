import { createRequire } from 'node:module';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Expo needs no account and contacts no service. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
