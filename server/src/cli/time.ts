import { dayOf, startOfDay } from '@toptan/contract/calendar';

/** An instant on Istanbul's clock, as `2027-01-08 10:00`. */
export function formatTime(time: number): string {
  const day = dayOf(time);
  return `${day} ${new Date(time - startOfDay(day)).toISOString().slice(11, 16)}`;
}
