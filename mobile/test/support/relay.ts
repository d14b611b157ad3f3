import { createServer, request as forward } from 'node:http';
import { device } from './device';

/**
 * Puts a relay between the phone and the server. After `spoil('POST /api/orders')`, the next such request is carried
 * out but answered with a 502; with `{ reaches: false }` the server never sees it.
 */
export function withRelay(server) {
  let faults = [];
  const relay = createServer((asked, answer) => {
    const fault = faults.find(({ pattern }) => pattern.test(`${asked.method} ${asked.url}`));
    faults = faults.filter((each) => each !== fault);
    const fail = () => answer.writeHead(502).end();
    if (fault && !fault.reaches) return fail();
    const options = { method: asked.method, headers: asked.headers, agent: false };
    const onward = forward(server.origin + asked.url, options, (reply) =>
      fault ? reply.resume().on('end', fail) : reply.pipe(answer.writeHead(reply.statusCode, reply.headers)),
    );
    asked.pipe(onward.on('error', fail));
  });
  beforeAll(() => new Promise((resolve) => relay.listen(0, '127.0.0.1', resolve)));
  beforeEach(() => {
    faults = [];
    device.serverUrl = `http://127.0.0.1:${relay.address().port}`;
  });
  afterAll(() => relay.close().closeAllConnections());
  return { spoil: (call, { reaches = true } = {}) => faults.push({ pattern: new RegExp(`^${call}$`), reaches }) };
}
