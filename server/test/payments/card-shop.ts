import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { runTimedWork } from '../../src/orders/timed-work';
import { startPracticeBank } from '../../src/payments/practice-bank/start';
import { openShop } from '../orders/shop';
import { placeOrder, tokenHeader } from '../support/orders';

/** The line to the bank's API. Its `fault` is `silent`, `loses-answer`, or the text to answer with. */
async function lineTo(apiUrl) {
  const line = { fault: undefined, calls: 0 };
  const relay = createServer(async (request, response) => {
    const { fault } = line;
    line.calls += 1;
    if (fault === 'silent') return;
    if (fault && fault !== 'loses-answer') return response.end(fault);
    const reply = await fetch(apiUrl, {
      method: 'POST',
      headers: { 'content-type': 'text/xml' },
      body: await buffer(request),
    });
    return fault ? response.destroy() : response.end(Buffer.from(await reply.arrayBuffer()));
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => relay.close().closeAllConnections());
  return Object.assign(line, { url: `http://127.0.0.1:${relay.address().port}` });
}

const unescapeHtml = (text) => text.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

function formIn(html) {
  const inputs = [...html.matchAll(/name="([^"]*)" value="([^"]*)"/g)];
  const action = /<form method="post" action="([^"]*)"/.exec(html)?.[1];
  return {
    action: action && unescapeHtml(action),
    fields: Object.fromEntries(inputs.map(([, name, value]) => [name, unescapeHtml(value)])),
  };
}

export const postForm = (url, fields) => fetch(url, { method: 'POST', body: new URLSearchParams(fields) });

/** A shop that takes cards through the practice bank, with the steps of a buyer's browser. */
export async function openCardShop(settings = {}) {
  const bank = await startPracticeBank({ host: '127.0.0.1', now: () => shop.server.clock.time });
  onTestFinished(bank.stop);
  const line = await lineTo(bank.environment.TOPTAN_BANK_API_URL);
  const shop = await openShop({ settings: { ...bank.environment, TOPTAN_BANK_API_URL: line.url, ...settings } });
  const { server } = shop;

  /** Posts a return to the marketplace, and gives the path that the browser is sent on to. */
  async function deliverReturn(url, fields) {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    const reply = await server.app.inject({
      method: 'POST',
      url,
      headers,
      payload: String(new URLSearchParams(fields)),
    });
    return new URL(reply.headers.location).pathname;
  }

  /** Places an order by card and opens the bank's page. */
  async function checkOut({ by = server, lines = [[shop.a]], ...overrides } = {}) {
    const order = await placeOrder(by, lines, { paymentMethod: 'card', ...overrides });
    const { body: session } = await server.post(
      `/orders/${order.id}/card-session?language=en`,
      undefined,
      tokenHeader(order),
    );
    const page = await server.app.inject(session.url);
    const start = formIn(page.body);
    const { fields } = formIn(await (await postForm(start.action, start.fields)).text());

    /** Presses a button at the bank. The function that it gives delivers the bank's return. */
    async function choose(choice) {
      const back = formIn(await (await postForm(new URL(`/choices/${choice}`, start.action), fields)).text());
      return () => deliverReturn(back.action, back.fields);
    }
    const check = async (pageClosed) =>
      (await server.post(`/orders/${order.id}/card-check`, { pageClosed }, tokenHeader(order))).body;
    return { order, session, page, start, choose, check, sale: () => bank.books.sales.get(fields.oid) };
  }

  async function pass(time) {
    server.clock.time += time;
    await runTimedWork(server.market);
  }

  return { ...shop, bank, line, checkOut, deliverReturn, pass };
}
