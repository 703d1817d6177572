import { datesIn, shiftDate, type DateKey } from '@/domain/time/dates';
import { dateOf, fromWallTime, instantOf, timestampAt } from '@/domain/time/timestamps';
import { highestOf, lowestOf } from './drops';
import { difference, type Evening, type Forecast, type Hour } from './forecast';

const DEEP_LOW_HPA = 1000;
const SWING_C = 8;
export const EVENING_CLOCK = '20:00';

export const instantOn = (date: DateKey, clock: string, zone: string): number =>
  instantOf(fromWallTime(`${date}T${clock}:00`, zone));

/** The evenings before a deep low or a large swing. What the series cannot judge stays as it was found earlier. */
export function findEvenings({ points, earlierEvenings }: Forecast, zone: string): Evening[] {
  const [first, last] = [points[0]?.at ?? 0, points.at(-1)?.at ?? 0];
  const covers = (date: DateKey, from: string, to: string): boolean =>
    first <= instantOn(date, from, zone) && last >= instantOn(date, to, zone);
  const hoursOn = (date: DateKey): Hour[] => {
    const [from, to] = [instantOn(date, '00:00', zone), instantOn(shiftDate(date, 1), '00:00', zone)];
    return points.filter(({ at }) => at >= from && at < to);
  };

  function judge(date: DateKey): Evening {
    const tomorrow = shiftDate(date, 1);
    const hours = hoursOn(tomorrow);
    let { low, swing } = earlierEvenings.find((evening) => evening.date === date) ?? {};
    const lowest = hours.length > 0 ? lowestOf(hours) : undefined;
    if (lowest && difference(lowest.pressureHpa, DEEP_LOW_HPA) <= 0)
      low = { at: lowest.at, amount: lowest.pressureHpa };
    else if (covers(tomorrow, '00:00', '23:00')) low = undefined;
    if (covers(date, '12:00', '18:00') && covers(tomorrow, '12:00', '18:00')) {
      const warmest = highestOf(hours, 'tempC');
      const amount = difference(warmest.tempC, highestOf(hoursOn(date), 'tempC').tempC);
      swing = Math.abs(amount) >= SWING_C ? { at: warmest.at, amount } : undefined;
    }
    return { date, low, swing };
  }

  const [from, to] = [dateOf(timestampAt(first, zone)), dateOf(timestampAt(last, zone))];
  return [...datesIn({ from, to }).map(judge), ...earlierEvenings.filter(({ date }) => date > to)].filter(
    ({ low, swing }) => low ?? swing,
  );
}
