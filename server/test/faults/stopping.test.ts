import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, it } from 'vitest';
import { startToptan } from '../../../scripts/toptan-process';
import { scratchEnvironment } from '../support/database';

it('stops cleanly although a caller has gone silent in the middle of a request', async () => {
  const server = await startToptan(await scratchEnvironment());
  const caller = connect(Number(new URL(server.origin).port), '127.0.0.1').on('error', () => undefined);
  const head = ['POST /api/auth/login HTTP/1.1', 'Host: localhost', 'Content-Type: application/json'];
  caller.write([...head, 'Content-Length: 99', 'Expect: 100-continue', '', ''].join('\r\n'));
  await once(caller, 'data');

  await server.stop();

  expect(server.child.exitCode).toBe(0);
});
