import { daysOf } from '@/domain/counts/days';
import { diarySpan, wholeDiary } from '@/domain/counts/diarySpan';
import { durationBands, durationFigures } from '@/domain/counts/durations';
import { factorSummaries } from '@/domain/counts/factors';
import { lookBackOver } from '@/domain/counts/lookBack';
import { menstrualWindows } from '@/domain/counts/menstrualWindow';
import { byPeriod, byWeekday, daysWithBoth } from '@/domain/counts/patterns';
import { periodMarks } from '@/domain/counts/periodMarks';
import { signsFollowedBy } from '@/domain/counts/warningSigns';
import { beforeAndAfter } from '@/domain/medicines/preventives';
import { rankMedicines } from '@/domain/medicines/ranking';
import { PERIODS, noRecords, type DailyLog, type Effect, type Records } from '@/domain/records/records';
import { datesIn } from '@/domain/time/dates';
import { timestampAt } from '@/domain/time/timestamps';
import { dose, headache, medicine, spell } from '../support/samples';

const TODAY = '2027-03-10';
const at = (day: number, clock: string) => `2027-03-0${day}T${clock}:00+01:00`;
const all = (records: Partial<Records>) => ({ ...noRecords(), ...records });
const diary = (records: Partial<Records>) => wholeDiary(all(records), TODAY);
const logs = (...answers: Omit<DailyLog, 'date'>[]) =>
  answers.map((answer, index) => ({ date: `2027-03-0${index + 1}`, ...answer }));

describe('period marks', () => {
  const marks = (records: Partial<Records>, lastDay = 1) =>
    [...periodMarks(daysOf(all(records), { from: '2027-03-01', to: `2027-03-0${lastDay}` })).values()].map(
      (day) => PERIODS.map((period) => day[period] ?? null),
    );

  test('a headache from Monday 22:00 to Wednesday 06:00 marks every period between', () => {
    const episodes = [headache(at(1, '22:00'), { endedAt: at(3, '06:00'), severity: 2 })];
    expect(marks({ episodes }, 3)).toEqual([
      [null, null, 2],
      [2, 2, 2],
      [2, null, null],
    ]);
  });

  test.each([
    ['12:00', '18:00', [null, 1, null]],
    ['11:59', '12:01', [1, 1, null]],
    ['18:00', '18:00', [null, null, 1]],
    ['00:00', undefined, [1, null, null]],
  ])('from %s to %s', (start, end, expected) => {
    const episodes = [headache(at(1, start), { endedAt: end && at(1, end), severity: 1 })];
    expect(marks({ episodes })).toEqual([expected]);
  });

  test('the worst headache wins, none or no severity is a dot, and a spell is no mark', () => {
    const episodes = [
      headache(at(1, '08:00'), { severity: 1 }),
      headache(at(1, '09:00'), { severity: 3 }),
      headache(at(1, '10:00')),
      headache(at(1, '13:00'), { severity: 0 }),
      spell(at(1, '19:00'), { severity: 3 }),
    ];
    expect(marks({ episodes })).toEqual([[3, 'unrated', null]]);
  });

  test('an own mark wins over a headache that began earlier, even 0, and the rating makes no mark', () => {
    const episodes = [headache('2027-02-28T20:00:00+01:00', { endedAt: at(1, '13:00'), severity: 3 })];
    const dailyLogs = logs({ headacheLevel: 'lyingDown', headachePeriods: { morning: 0, afternoon: 1 } });
    expect(marks({ episodes, dailyLogs })).toEqual([[0, 1, null]]);
  });

  test.each([
    [0, 3, 3],
    [1, 3, 3],
    [3, 1, 3],
    [0, undefined, 'unrated'],
    [1, undefined, 1],
  ] as const)(
    'a mark of %s and a headache of severity %s that starts in its period show %s, then and after',
    (morning, severity, shown) => {
      const episodes = [headache(at(1, '08:00'), { endedAt: at(1, '13:00'), severity })];
      expect(marks({ episodes, dailyLogs: logs({ headachePeriods: { morning } }) })).toEqual([
        [shown, shown, null],
      ]);
    },
  );

  test('a mark carries on within its headache until the next, and into no other headache', () => {
    const episodes = [
      headache(at(1, '08:00'), { endedAt: at(3, '06:00'), severity: 2 }),
      headache(at(3, '19:00'), { severity: 2 }),
    ];
    const dailyLogs = logs(
      { headachePeriods: { afternoon: 3 } },
      { headachePeriods: { afternoon: 1, night: 0 } },
    );
    expect(marks({ episodes, dailyLogs }, 3)).toEqual([
      [2, 3, 3],
      [3, 1, 0],
      [1, null, 2],
    ]);
  });

  test('a headache logged in Auckland keeps its morning', () => {
    expect(marks({ episodes: [headache('2027-03-01T08:00:00+13:00')] })).toEqual([['unrated', null, null]]);
  });
});

test('factors count recorded days only, leave unanswered days out, and keep to their cut-offs', () => {
  const dailyLogs = logs(
    {
      headacheLevel: 'mild',
      sleepHours: 5.5,
      stress: 3,
      alcohol: true,
      factors: { Salt: true, Never: undefined },
    },
    { headacheLevel: 'none', sleepHours: 0, stress: 2, alcohol: false },
    { headacheLevel: 'half', sleepHours: 6, factors: { Salt: false } },
    { sleepHours: 4, alcohol: true, caffeine: true },
  );
  expect(factorSummaries(diary({ dailyLogs }), 'headache')).toEqual([
    { factor: 'shortSleep', present: { count: 1, of: 2 }, absent: { count: 1, of: 1 } },
    { factor: 'highStress', present: { count: 1, of: 1 }, absent: { count: 0, of: 1 } },
    { factor: 'alcohol', present: { count: 1, of: 1 }, absent: { count: 0, of: 1 } },
    { factor: { own: 'Salt' }, present: { count: 1, of: 1 }, absent: { count: 1, of: 1 } },
  ]);
});

test('a menstrual window runs from 2 days before a period to its third day, and needs a recorded day', () => {
  const period = (...dates: string[]) => dates.map((date) => ({ date, menstruation: true }));
  const days = diary({
    episodes: ['2026-11-08', '2026-12-07', '2026-12-13', '2027-01-12', '2027-01-21'].map((date) =>
      headache(`${date}T08:00:00+01:00`),
    ),
    dailyLogs: [
      ...period('2026-11-10', '2026-12-10', '2027-01-10', '2027-01-20', '2027-02-10'),
      { date: '2026-12-11', headacheLevel: 'none' },
    ],
  });
  expect(menstrualWindows(days, { from: '2026-11-10', to: TODAY })).toEqual({ count: 2, of: 3 });
  expect(menstrualWindows(days, { from: '2027-01-11', to: '2027-02-09' })).toBeUndefined();
});

describe('before and after a preventive', () => {
  const rated = (from: string, to: string, headacheLevel: 'none' | 'mild') =>
    datesIn({ from, to }).map((date) => ({ date, headacheLevel }));
  const days = diary({
    dailyLogs: [
      ...rated('2026-10-20', '2026-11-11', 'mild'),
      ...rated('2026-11-12', '2026-11-20', 'none'),
      ...rated('2026-12-02', '2027-01-01', 'mild'),
      ...rated('2027-01-02', '2027-01-20', 'none'),
      ...rated('2027-03-02', '2027-03-09', 'mild'),
    ],
  });

  test('the start date is after, and only whole windows with records are averaged', () => {
    const { before, after } = beforeAndAfter(days, 'headache', { start: '2027-01-01' }, TODAY);
    expect(before).toMatchObject({
      average: 20,
      windows: [
        { from: '2026-10-03', leftOut: 'beforeDiary' },
        { share: { count: 10, of: 19 }, fewRecords: true, leftOut: undefined },
        { to: '2026-12-31', share: { count: 30, of: 30 } },
      ],
    });
    expect(after).toMatchObject({
      average: 1,
      windows: [
        { from: '2027-01-01', share: { count: 1, of: 20 }, fewRecords: false },
        { leftOut: 'noRecords' },
        { leftOut: 'unfinished' },
      ],
    });
  });

  test('a window that ends today is unfinished, and then there is no average', () => {
    expect(beforeAndAfter(days, 'headache', { start: '2027-02-09' }, TODAY).after.average).toBeUndefined();
  });

  test('a window may begin up to 10 days before the diary, and end on the stop date', () => {
    const leftOut = (start: string, stop: string) => {
      const { before, after } = beforeAndAfter(days, 'headache', { start, stop }, TODAY);
      return [before.windows[2].leftOut, after.windows[0].leftOut];
    };
    expect(leftOut('2026-11-09', '2026-12-08')).toEqual([undefined, undefined]);
    expect(leftOut('2026-11-08', '2026-12-06')).toEqual(['beforeDiary', 'afterStop']);
  });
});

test('medicines are ranked by good out of all doses, from three doses', () => {
  const effects: Record<string, (Effect | undefined)[]> = {
    A: ['good', undefined, undefined, 'none'],
    B: ['good', 'good', 'partial'],
    C: ['good', 'good'],
  };
  const ranking = rankMedicines({
    medications: Object.keys(effects).map((name) => medicine(name, 'other')),
    doses: Object.entries(effects).flatMap(([name, list]) =>
      list.map((effect, index) => dose(name, at(index + 1, '08:00'), { effect })),
    ),
  });
  expect(ranking.ranked).toMatchObject([
    { medication: { name: 'B' }, good: { count: 2, of: 3 }, effects: { unrated: 0 } },
    { medication: { name: 'A' }, good: { count: 1, of: 4 }, effects: { unrated: 2 } },
  ]);
});

describe('patterns', () => {
  const days = diary({
    episodes: [headache(at(1, '08:00')), spell(at(1, '19:00')), headache(at(5, '19:00'))],
    dailyLogs: [
      { date: '2027-03-02', headacheLevel: 'mild', dizziness: 0 },
      { date: '2027-03-08', headacheLevel: 'none' },
    ],
    warningSigns: [at(1, '08:01'), at(4, '18:59'), at(4, '19:00')].map((time) => ({
      id: time,
      at: time,
      signs: [],
      note: '',
    })),
  });

  test('weekdays begin with the device’s first, out of recorded days', () => {
    expect(byWeekday(days, 'headache', 0).slice(0, 2)).toEqual([
      { weekday: 0, share: { count: 0, of: 0 } },
      { weekday: 1, share: { count: 1, of: 2 } },
    ]);
    expect(byWeekday(days, 'headache', 1)[0]).toEqual({ weekday: 1, share: { count: 1, of: 2 } });
  });

  test('periods are out of the days that have a time', () => {
    expect(byPeriod(days, 'headache').map(({ share }) => share)).toEqual(
      [1, 0, 1].map((count) => ({ count, of: 2 })),
    );
    expect(byPeriod(days, 'vertigo').map(({ share }) => share.count)).toEqual([0, 0, 1]);
  });

  test('a sign counts when a headache begins up to 24 h after it', () => {
    // The first is followed by the next day's rating, which has no time.
    expect(signsFollowedBy(days, 'headache')).toEqual({ count: 2, of: 3 });
  });

  test.each([
    ['a period that was over', { headachePeriods: { morning: 3 } }, {}, 0],
    ['the period of the sign', { headachePeriods: { afternoon: 3 } }, {}, 1],
    ['a period that begins within 24 h', {}, { headachePeriods: { afternoon: 1 } }, 1],
    ['a period that begins later', {}, { headachePeriods: { night: 1 }, headacheLevel: 'mild' }, 0],
    ['days rated none', { headacheLevel: 'none' }, { headacheLevel: 'none' }, 0],
  ] as const)('a sign at 13:00 and %s in the daily log', (_, sameDay, nextDay, count) => {
    const warningSigns = [{ id: 'sign', at: at(1, '13:00'), signs: [], note: '' }];
    expect(
      signsFollowedBy(diary({ warningSigns, dailyLogs: logs(sameDay, nextDay) }), 'headache').count,
    ).toBe(count);
  });

  test('a headache that had already begun does not follow a sign, whatever it is marked later', () => {
    const records = {
      episodes: [headache(at(1, '08:00'), { endedAt: at(2, '08:00') })],
      warningSigns: [{ id: 'sign', at: at(1, '13:00'), signs: [], note: '' }],
      dailyLogs: logs({ headachePeriods: { night: 3 } }, { headacheLevel: 'half' }),
    };
    expect(signsFollowedBy(diary(records), 'headache').count).toBe(0);
  });

  test('days with both are out of days with both recorded', () => {
    expect(daysWithBoth(days)).toEqual({ count: 1, of: 2 });
  });
});

test('durations fall in bands, and an untimed spell stays out of the figures', () => {
  const lasting = (seconds: number) =>
    spell(timestampAt(0, 'UTC'), { endedAt: timestampAt(seconds * 1000, 'UTC') });
  const spells = [0, 59, 60, 300, 1200, 43_200, 86_400, 259_200].map(lasting);
  spells.push(spell(at(1, '08:00'), { endUnknown: true }));
  expect(durationBands(spells).map(({ count }) => count)).toEqual([2, 1, 1, 1, 1, 1, 1, 1]);
  expect(durationFigures(spells)).toEqual({ timed: 8, median: 750, shortest: 0, longest: 259_200 });
  expect(durationFigures(spells.slice(1))?.median).toBe(1200);
  expect(durationFigures(spells.slice(-1))).toBeUndefined();
});

test('the diary runs from its first entry to today, or to an entry that travel dated tomorrow', () => {
  const span = (...dates: string[]) =>
    diarySpan(all({ dailyLogs: dates.map((date) => ({ date, stress: 1 })) }), TODAY);
  expect(span('2027-03-09', '2027-02-01')).toEqual({ from: '2027-02-01', to: TODAY });
  expect(span(TODAY, '2027-03-11', '2031-01-01')).toEqual({ from: TODAY, to: '2027-03-11' });
  expect(span()).toBeUndefined();
});

test('a look-back takes in an entry that travel dated tomorrow, but not one made after its last day', () => {
  const records = all({ episodes: [headache(at(9, '00:10'))] });
  expect(lookBackOver(records, '2027-03-08', '2027-03-08').counts.headacheDays).toBe(1);
  expect(lookBackOver(records, '2027-03-08', '2027-03-09').counts).toMatchObject({
    headacheDays: 0,
    headacheUnrecordedDays: 30,
  });
});
