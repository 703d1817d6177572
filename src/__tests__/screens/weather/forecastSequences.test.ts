import fc from 'fast-check';
import { HOUR_MS } from '@/domain/time/timestamps';
import { openDiary } from '@/stores/diary/diary';
import { useForecastCache } from '@/stores/weather/forecast';
import { rebuildNotifications } from '@/stores/weather/notifications';
import { refreshForecast } from '@/stores/weather/updates';
import { phone, prepare } from '../../support/app';
import { BERLIN, START, fall, hoursAfter, series } from '../../support/forecasts';
import { notifications, pendingNotifications, shownNotifications } from '../../support/native/notifications';
import { resetPhone } from '../../support/phone';
import { resetStores } from '../../support/restartableStores';
import { serve } from '../../support/weather';

// These drive the stores, the client and the scheduler with no screen mounted, which is what makes thousands quick.

async function openWithoutScreens() {
  resetPhone();
  await prepare({ now: START, pro: true, settings: { ...BERLIN, eveningAlertsOn: false } });
  notifications.permission = 'granted';
  await restart();
}

async function restart() {
  resetStores();
  await openDiary();
}

async function receive(body: unknown) {
  serve(body);
  const done = refreshForecast().then(rebuildNotifications);
  await jest.advanceTimersByTimeAsync(0);
  await done;
}

/** The hours at which a drop starts and is lowest, worked out hour by hour and not by the app's own function. */
function naiveDrops(tenths: number[]): [start: number, lowest: number][] {
  const marks = tenths.map((_, hour) =>
    [0, 1, 2, 3, 4, 5].some((back) => tenths[hour - back]! - tenths[hour - back + 6]! >= 60) ? 'x' : '.',
  );
  return [...marks.join('').matchAll(/x+(\.{1,3}x+)*/g)].map(({ index, 0: run }) => {
    let start = index;
    while (tenths[start + 1]! >= tenths[start]!) start++;
    const values = tenths.slice(index, index + run.length + 1);
    return [start, index + values.indexOf(Math.min(...values))];
  });
}

test('no sequence of forecasts alerts during a drop, or twice for one', async () => {
  const front = fc.tuple(
    fc.integer({ min: -6, max: 40 }),
    fc.integer({ min: 1, max: 10 }),
    fc.integer({ min: -4, max: 12 }),
  );
  const step = fc.record({
    minutes: fc.integer({ min: 1, max: 420 }),
    shift: fc.integer({ min: -4, max: 4 }),
    extra: fc.option(front, { freq: 2 }),
    restarts: fc.boolean(),
    offline: fc.nat(4).map((roll) => roll === 0),
  });
  let alerts = 0;
  const property = fc.asyncProperty(
    fc.array(front, { minLength: 1, maxLength: 3 }),
    fc.array(step, { minLength: 3, maxLength: 8 }),
    async (fronts, steps) => {
      await openWithoutScreens();
      let drops: number[][] = [];
      const starts: number[] = [];
      const checkNewlyShown = () => {
        for (const { at, id } of shownNotifications()
          .sort((a, b) => a.at - b.at)
          .slice(starts.length)) {
          const start = Number(id.split('/')[1]);
          expect(drops.filter(([from, to]) => at >= from! && at < to!)).toEqual([]);
          expect(drops.map(([from]) => from)).toContain(start);
          expect(start - at).toBeGreaterThan(0);
          expect(start - at).toBeLessThanOrEqual(3 * HOUR_MS);
          expect(starts.filter((other) => Math.abs(other - start) <= 6 * HOUR_MS)).toEqual([]);
          starts.push(start);
        }
      };
      for (const { minutes, shift, extra, restarts, offline } of steps) {
        const all = extra ? [...fronts, extra] : fronts;
        const pressure = (hour: number) =>
          all.reduce((hpa, [from, over, by]) => fall(from + shift, over, by, hpa)(hour), 1030);
        const points = series(pressure, { to: 84 });
        if (restarts) await restart();
        await receive(offline ? 'Bad gateway' : points);
        if (!offline)
          drops = naiveDrops(points.map(({ pressureHpa }) => Math.round(pressureHpa * 10))).map((drop) =>
            drop.map((index) => hoursAfter(index - 24)),
          );
        checkNewlyShown();
        jest.setSystemTime(Date.now() + minutes * 60_000);
        checkNewlyShown();
      }
      alerts += starts.length;
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 200, endOnFailure: true });
  expect(alerts).toBeGreaterThan(50);
});

describe('mutated replies', () => {
  const whole = series(fall(), { from: -1, to: 18 });
  const text = JSON.stringify(whole);
  const index = fc.nat(whole.length - 1);
  const field = fc.constantFrom('time', 'pressureHpa', 'tempC', 'conditions', '__proto__');
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.double({ min: 700, max: 1300 }),
    fc.constantFrom(undefined, '2027-13-45T25:00:00Z', whole[0]!.time),
  );
  const mutated = fc.oneof(
    fc
      .tuple(index, field, value)
      .map(([at, name, to]) =>
        JSON.stringify(whole.map((point, n) => (n === at ? { ...point, [name]: to } : point))),
      ),
    fc
      .tuple(index, fc.nat(3), fc.array(fc.oneof(fc.constantFrom(...whole), value), { maxLength: 2 }))
      .map(([at, cut, added]) => JSON.stringify([...whole.slice(0, at), ...added, ...whole.slice(at + cut)])),
    fc
      .tuple(fc.nat(text.length), fc.nat(4), fc.string({ maxLength: 2 }))
      .map(([at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut)),
    fc.nat(text.length).map((length) => text.slice(0, length)),
    fc.json(),
  );

  function isValid(body: string): boolean {
    const within = (number: unknown, least: number, most: number) =>
      typeof number === 'number' && number >= least && number <= most;
    try {
      const points = JSON.parse(body) as typeof whole;
      const first = Date.parse(points[0]!.time);
      return (
        points.length > 1 &&
        first <= hoursAfter(1) &&
        points.every(
          ({ time, pressureHpa, tempC, conditions }, hour) =>
            /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/.test(time) &&
            Date.parse(time) === first + hour * HOUR_MS &&
            within(pressureHpa, 800, 1200) &&
            within(tempC, -100, 70) &&
            typeof conditions === 'string',
        )
      );
    } catch {
      return false;
    }
  }

  test('3,000 cause no crash, change nothing unless valid and as long, and never touch the diary', async () => {
    await openWithoutScreens();
    await receive(whole);
    const diary = () => [...phone.storage.values].filter(([key]) => !key.startsWith('device/'));
    const state = () =>
      JSON.stringify([[...phone.storage.values], pendingNotifications(), shownNotifications()]);
    const diaryBefore = diary();
    let accepted = 0;
    for (const body of fc.sample(mutated, { seed: 6, numRuns: 3_000 })) {
      const [cacheBefore, before] = [useForecastCache.getState().cache, state()];
      await receive(body);
      const replaced = useForecastCache.getState().cache !== cacheBefore;
      const endsAsLate = () => Date.parse(JSON.parse(body).at(-1).time) >= cacheBefore!.points.at(-1)!.at;
      expect({ body, replaced }).toEqual({ body, replaced: isValid(body) && endsAsLate() });
      if (replaced) accepted++;
      else expect(state()).toBe(before);
    }
    expect(accepted).toBeGreaterThan(100);
    expect(diary()).toEqual(diaryBefore);
  });
});
