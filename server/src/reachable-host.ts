import { networkInterfaces } from 'node:os';

/** The address at which others reach what listens on `host`: for `0.0.0.0` and `::`, this machine's on its network. */
export function reachableHost(host: string): string {
  if (host !== '0.0.0.0' && host !== '::') return host;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address ?? '127.0.0.1';
}
