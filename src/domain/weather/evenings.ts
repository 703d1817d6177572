import { shiftDate, type DateKey } from '@/domain/time/dates';
import { highestOf, lowestOf } from './drops';
import { difference, type Evening, type Forecast } from './forecast';
import { datesOf, hoursOn, instantOn } from './localDays';

export const DEEP_LOW_HPA = 1000;
export const SWING_C = 8;
export const EVENING_CLOCK = '20:00';

export const isDeepLow = (hpa: number): boolean => difference(hpa, DEEP_LOW_HPA) <= 0;

/** The evenings before a deep low or a large swing. What the series cannot judge stays as it was found earlier. */
export function findEvenings({ points, earlierEvenings }: Forecast, zone: string): Evening[] {
  const [first, last] = [points[0]?.at ?? 0, points.at(-1)?.at ?? 0];
  const covers = (date: DateKey, from: string, to: string): boolean =>
    first <= instantOn(date, from, zone) && last >= instantOn(date, to, zone);

  function judge(date: DateKey): Evening {
    const tomorrow = shiftDate(date, 1);
    const hours = hoursOn(tomorrow, points, zone);
    let { low, swing } = earlierEvenings.find((evening) => evening.date === date) ?? {};
    const lowest = hours.length > 0 ? lowestOf(hours) : undefined;
    if (lowest && isDeepLow(lowest.pressureHpa)) low = { at: lowest.at, amount: lowest.pressureHpa };
    else if (covers(tomorrow, '00:00', '23:00')) low = undefined;
    if (covers(date, '12:00', '18:00') && covers(tomorrow, '12:00', '18:00')) {
      const warmest = highestOf(hours, 'tempC');
      const amount = difference(warmest.tempC, highestOf(hoursOn(date, points, zone), 'tempC').tempC);
      swing = Math.abs(amount) >= SWING_C ? { at: warmest.at, amount } : undefined;
    }
    return { date, low, swing };
  }

  const dates = datesOf(points, zone);
  const later = earlierEvenings.filter(({ date }) => dates.every((judged) => date > judged));
  return [...dates.map(judge), ...later].filter(({ low, swing }) => low ?? swing);
}
