import { HOUR } from '@toptan/contract/calendar';
import { expect, it } from 'vitest';
import { times } from '../orders/shop';
import { openCardShop } from '../payments/card-shop';
import { paidOrder, reread } from '../support/orders';

it('keeps every order and its books while the bank times out, and settles each once it answers', async () => {
  const { server, a, line, checkOut, pass } = await openCardShop();
  const buyers = await times(6, () => checkOut());
  const returns = await Promise.all(buyers.map(({ choose }, turn) => choose(turn % 2 ? 'decline' : 'approve')));
  async function expectStates(...states) {
    const orders = await Promise.all(buyers.map(({ order }) => reread(server, order)));
    expect(orders.map((order) => order.paymentState)).toEqual(states);
    expect(await server.cli('check')).toMatchObject({ code: 0 });
  }

  line.fault = 'silent';
  server.market.settings.TOPTAN_BANK_TIMEOUT_MS = 200;
  await Promise.all(returns.map((deliver) => deliver()));
  expect(await paidOrder(server, [[a]])).toMatchObject({ paymentState: 'paid' });
  await pass(HOUR);
  await expectStates('pending', 'pending', 'pending', 'pending', 'pending', 'pending');

  line.fault = undefined;
  server.market.settings.TOPTAN_BANK_TIMEOUT_MS = 10_000;
  await pass(HOUR);
  await expectStates('paid', 'failed', 'paid', 'failed', 'paid', 'failed');
});
