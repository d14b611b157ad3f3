import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 3000;

/** `TOPTAN_SERVER_URL` when the app was built; in development, the machine that runs Metro. */
export function serverOrigin(): string {
  const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof configured === 'string' && configured) return configured.replace(/\/+$/, '');
  const metro = Constants.expoConfig?.hostUri;
  if (!metro) throw new Error('This build has no server. Set TOPTAN_SERVER_URL and build it again.');
  return `http://${metro.replace(/:\d+$/, '')}:${DEVELOPMENT_PORT}`;
}
