import fc from 'fast-check';
import { shownDay } from '@/domain/access/shownDays';
import { daysOf } from '@/domain/counts/days';
import { trendOf } from '@/domain/counts/trend';
import { trendShapes } from '@/domain/counts/trendShapes';
import { attackTotals } from '@/domain/history/attackTotals';
import { bandOf, quietMark } from '@/domain/history/dayMarks';
import { dayStrip } from '@/domain/history/dayStrip';
import { countListed, listedDays } from '@/domain/history/listing';
import { missedDays } from '@/domain/history/missedDays';
import { changesIn } from '@/domain/medicines/courses';
import { KINDS, type Episode, type Kind, type Records } from '@/domain/records/records';
import { dateAt, denseDiary } from '../support/denseDiary';

const DATES = Array.from({ length: 45 }, (_, day) => dateAt(day));
const RANGE = { from: dateAt(0), to: dateAt(44) };
const TODAY = dateAt(44);

/** The naive side of each test asks every record about every date, with none of the app's date code. */
const covers = ({ startedAt, endedAt = '' }: Episode, date: string) =>
  startedAt.startsWith(date) || (startedAt < date && endedAt.slice(0, 19) > `${date}T00:00:00`);
const attacksOn = ({ episodes }: Records, date: string, kind: Kind) =>
  episodes.filter((episode) => episode.kind === kind && covers(episode, date));
const logOn = ({ dailyLogs }: Records, date: string) => dailyLogs.find((log) => log.date === date);
function rating(records: Records, date: string, kind: Kind) {
  const log = logOn(records, date);
  if (kind === 'vertigo') return log?.dizziness;
  return log?.headacheLevel && ['none', 'mild', 'half', 'lyingDown'].indexOf(log.headacheLevel);
}
const isAffected = (records: Records, date: string, kind: Kind) =>
  attacksOn(records, date, kind).length > 0 || Boolean(rating(records, date, kind));

const forAnyDiary = (check: (records: Records) => void) =>
  fc.assert(fc.property(denseDiary, check), { seed: 20270310, numRuns: 120 });

test('bands, their counts and strengths, and the tick agree with a naive look at each day', () => {
  forAnyDiary((records) =>
    daysOf(records, RANGE).forEach((day, index) => {
      const bands = KINDS.map((kind) => {
        const attacks = attacksOn(records, day.date, kind);
        const levels = [rating(records, day.date, kind) ?? 0, ...attacks.map(({ severity = 0 }) => severity)];
        if (!isAffected(records, day.date, kind)) return undefined;
        return {
          strength: Math.min(3, Math.max(...levels)),
          attacks: attacks.length,
          fromBefore: attacks.some((attack) => covers(attack, dateAt(index - 1))),
          goesOn: attacks.some((attack) => covers(attack, dateAt(index + 1))),
        };
      });
      const log = logOn(records, day.date);
      const trouble =
        log?.distress ||
        log?.activity ||
        log?.inBed ||
        log?.offWork ||
        log?.noDriving ||
        log?.earRight?.ringing;
      const clear = KINDS.some((kind) => rating(records, day.date, kind) === 0);
      const quiet = bands.some(Boolean) ? undefined : trouble ? 'trouble' : clear ? 'free' : undefined;
      expect([...KINDS.map((kind) => bandOf(day, kind)), quietMark(day)]).toEqual([...bands, quiet]);
    }),
  );
});

test('the trend agrees with a naive count, and a thin month is drawn as one', () => {
  forAnyDiary((records) => {
    for (const kind of KINDS) {
      const trend = trendOf(daysOf(records, RANGE), kind, records.medications, TODAY);
      const months = Object.entries({ '2027-02': 28, '2027-03': 31, '2027-04': 30 }).map(
        ([month, daysInMonth]) => {
          const count = (test: (date: string) => boolean) =>
            DATES.filter((date) => date.startsWith(month) && test(date)).length;
          const recorded = count(
            (date) => isAffected(records, date, kind) || rating(records, date, kind) === 0,
          );
          return {
            month,
            daysInMonth,
            affected: count((date) => isAffected(records, date, kind)),
            recorded,
            unrecorded: count(() => true) - recorded,
            rescue: count((date) =>
              records.doses.some(
                ({ takenAt, medicationId }) => takenAt.startsWith(date) && medicationId === 'Rescue',
              ),
            ),
            thin: recorded * 3 < daysInMonth * 2,
          };
        },
      );
      expect(trend.months).toEqual(months);
      const { labels, paths } = trendShapes(trend, {
        width: 300,
        height: 200,
        fontSize: 12,
        monthLabel: String,
      });
      const drawn = months.filter(({ recorded }) => recorded > 0);
      expect(labels.filter(({ role }) => role === 'count').map(({ text }) => text)).toEqual(
        drawn.map(({ affected, thin }) => `${affected}${thin ? '?' : ''}`),
      );
      expect(paths.thin.split('z').length - 1).toBe(drawn.filter(({ thin }) => thin).length);
    }
  });
});

test('a preventive’s start and stop are marked on their dates', () => {
  forAnyDiary(({ medications }) => {
    const { preventiveStart, preventiveEnd } = medications[1]!;
    const naive = DATES.flatMap((date) => [
      ...(date === preventiveStart ? [`${date} start`] : []),
      ...(date === preventiveEnd ? [`${date} stop`] : []),
    ]);
    expect(changesIn(medications, RANGE).map(({ date, change }) => `${date} ${change}`)).toEqual(naive);
  });
});

test('totals leave out exactly the locked attacks', () => {
  forAnyDiary((records) => {
    const days = daysOf(records, RANGE).map((day) => shownDay(day, dateAt(20)));
    const open = records.episodes.filter(
      (attack) => attack.kind === 'headache' && DATES.slice(20).some((date) => covers(attack, date)),
    );
    const holdsLocked = (date: string) =>
      Boolean(logOn(records, date)) ||
      records.doses.some(({ takenAt }) => takenAt.startsWith(date)) ||
      records.episodes.some(
        (attack) => covers(attack, date) && !DATES.slice(20).some((later) => covers(attack, later)),
      );
    expect(attackTotals(days, 'headache')).toEqual({
      attacks: open.length,
      partial: DATES.slice(0, 20).some(holdsLocked),
      untimed: open.filter(({ endedAt }) => !endedAt).length,
      seconds: open.reduce(
        (sum, { startedAt, endedAt = startedAt }) =>
          sum + (Date.parse(endedAt) - Date.parse(startedAt)) / 1000,
        0,
      ),
    });
  });
});

test('a list holds each record once, and counts a dose with its attack', () => {
  forAnyDiary((records) => {
    const listed = listedDays(daysOf(records, RANGE).map((day) => shownDay(day, '')));
    const ids = (all: { id: string }[]) => all.map(({ id }) => id).sort();
    expect(ids(listed.flatMap(({ episodes, doses }) => [...episodes, ...doses]))).toEqual(
      ids([...records.episodes, ...records.doses]),
    );
    const alone = records.doses.filter(({ episodeId, takenAt }) =>
      records.episodes.every(({ id, startedAt }) => id !== episodeId || startedAt.slice(0, 10) > takenAt),
    );
    expect(countListed(listed)).toBe(records.episodes.length + alone.length + records.dailyLogs.length);
  });
});

test('the strip’s bars cover each hour of an attack, and no hour far from one', () => {
  forAnyDiary((records) => {
    for (const day of daysOf(records, RANGE)) {
      const bars = dayStrip(day, `${dateAt(60)}T12:00:00Z`)?.bars.headache ?? [];
      const hours = Array.from({ length: 24 }, (_, hour) => hour);
      const naive = hours.filter((hour) => {
        const wall = `${day.date}T${String(hour).padStart(2, '0')}:00`;
        return attacksOn(records, day.date, 'headache').some(
          ({ startedAt, endedAt = '', timeUnknown }) =>
            !timeUnknown && (startedAt.startsWith(wall) || (startedAt < wall && endedAt.slice(0, 16) > wall)),
        );
      });
      expect(
        hours.filter((hour) => bars.some(({ from, to }) => from <= hour * 60 && hour * 60 < to)),
      ).toEqual(naive);
    }
  });
});

test('the missed days are those of the two weeks before today that lack a rating', () => {
  forAnyDiary((records) => {
    const missed = missedDays(records, 'headache', TODAY, '').filter(({ kinds }) =>
      kinds.includes('headache'),
    );
    expect(missed.map(({ date }) => date).reverse()).toEqual(
      DATES.slice(30, 44).filter((date) => rating(records, date, 'headache') === undefined),
    );
    for (const { date, attacks } of missed)
      expect(new Set(attacks)).toEqual(new Set(records.episodes.filter((attack) => covers(attack, date))));
  });
});
