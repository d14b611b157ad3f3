import { expect, it } from 'vitest';
import { addVoucher, deliveredOrder, stockOf } from '../support/orders';
import { openShop } from './shop';

it('takes an order to its delivery', async () => {
  const { server, a, b } = await openShop();
  const { code } = await addVoucher(server);
  const order = await deliveredOrder(server, [[a], [b]], { voucherCode: code });
  expect(order).toMatchObject({ status: 'delivered', total: 1149.9 });
  expect(await stockOf(server, a)).toBe(9);
});
