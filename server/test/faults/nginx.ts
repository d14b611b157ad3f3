import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { freePort } from '../../../scripts/free-port';
import { scratchFolder } from '../support/database';

const MANUAL = new URL('../../../docs/operating.md', import.meta.url);
const SELF_SIGNED = 'req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=toptan.example';

/** Runs nginx before two servers, as the manual sets it up. Only its ports and the certificate's folder differ. */
export async function startNginx(servers) {
  const [folder, port] = [scratchFolder(), await freePort()];
  // Started by root, nginx buffers uploads as another user.
  chmodSync(folder, 0o755);
  const options = { cwd: folder, stdio: 'pipe' };
  execFileSync('openssl', [...SELF_SIGNED.split(' '), '-addext', 'subjectAltName=IP:127.0.0.1'], options);

  let site = /```nginx\n([^]*?)```/.exec(readFileSync(MANUAL, 'utf8'))[1];
  for (const [documented, here] of [
    ['127.0.0.1:3000;', `${new URL(servers[0].origin).host};`],
    ['127.0.0.1:3001;', `${new URL(servers[1].origin).host};`],
    ['listen 443', `listen 127.0.0.1:${port}`],
    ['/etc/ssl/toptan', folder],
  ]) {
    expect(site).toContain(documented);
    site = site.replaceAll(documented, here);
  }
  const buffers = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((kind) => `${kind}_temp_path ${kind};`);
  const frame = `daemon off; pid nginx.pid; events {} http { access_log off; ${buffers.join(' ')} ${site} }`;
  writeFileSync(join(folder, 'nginx.conf'), frame);

  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  const args = ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log'];
  const nginx = spawn('nginx', args, { env, stdio: 'inherit' });
  await once(nginx, 'spawn');
  const ended = once(nginx, 'exit');
  onTestFinished(async () => {
    nginx.kill();
    await ended;
  });
  await vi.waitFor(() => once(connect(port, '127.0.0.1').end(), 'connect'), { timeout: 20_000 });
  return { origin: `https://127.0.0.1:${port}`, certificate: readFileSync(join(folder, 'fullchain.pem')) };
}
