import { DAY, dayOf, startOfDay } from '@toptan/contract/calendar';
import type { SalesPeriod, StoreSales } from '@toptan/contract/sales';
import { sumOf } from '@toptan/contract/shares';
import { sql } from 'kysely';
import type { Marketplace } from '../marketplace';

export async function readSales({ db, now }: Marketplace, storeId: number, days: SalesPeriod = 7): Promise<StoreSales> {
  const start = startOfDay(dayOf(now())) - (days - 1) * DAY;
  // SQLite would take a bare parameter as a fraction, and not round the quotient down.
  const dayNumber = sql<number>`("paidAt" - cast(${start} as bigint)) / ${sql.lit(DAY)}`.as('dayNumber');
  const rows = await db
    .selectFrom('shipments')
    .select(({ fn }) => [dayNumber, fn.sum<number>('gross').as('gross'), fn.countAll<number>().as('orderCount')])
    .where('storeId', '=', storeId)
    .where('paidAt', '>=', start)
    .where('cancelledAt', 'is', null)
    .groupBy('dayNumber')
    .execute();
  const daily = Array.from({ length: days }, (_, number) => {
    const { gross = 0, orderCount = 0 } = rows.find((row) => row.dayNumber === number) ?? {};
    return { day: dayOf(start + number * DAY), gross, orderCount };
  });
  return { gross: sumOf(daily, (day) => day.gross), orderCount: sumOf(daily, (day) => day.orderCount), daily };
}
