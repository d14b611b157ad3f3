export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Türkiye keeps UTC+3 all year. */
const ISTANBUL_OFFSET = 3 * HOUR;

/** The calendar day in Istanbul at an instant, as `2027-01-08`. */
export const dayOf = (time: number): string => new Date(time + ISTANBUL_OFFSET).toISOString().slice(0, 10);

/** The instant at which a calendar day begins in Istanbul. */
export const startOfDay = (day: string): number => Date.parse(day) - ISTANBUL_OFFSET;

const isWeekend = (time: number): boolean => [0, 6].includes(new Date(time + ISTANBUL_OFFSET).getUTCDay());

/** The order's day plus `dispatchDays` working days (Monday to Friday). Nothing ships on a weekend. */
export function estimateShipDay(orderedAt: number, dispatchDays: number): string {
  let time = orderedAt;
  let daysLeft = dispatchDays;
  while (daysLeft > 0 || isWeekend(time)) {
    time += DAY;
    if (!isWeekend(time)) daysLeft -= 1;
  }
  return dayOf(time);
}
