import type { Episode, Kind, Records } from '@/domain/records/records';

// Counted date by date from the records, with none of the app's rules, to check the app's against.

const DAY_MS = 86_400_000;

export const plus = (date: string, days: number) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export function between(from: string, to: string) {
  const dates = [];
  for (let date = from; date <= to; date = plus(date, 1)) dates.push(date);
  return dates;
}

export const count = <T>(items: T[], test: (item: T) => unknown) => items.filter(test).length;

export const outOf = (some: number, all: number, noun: string) =>
  `${some} of ${all} ${noun}${all === 1 ? '' : 's'}`;

export const started = (episode: Episode) => episode.startedAt.slice(0, 10);

export const seconds = ({ startedAt, endedAt }: Episode) =>
  endedAt ? Math.floor((Date.parse(endedAt) - Date.parse(startedAt)) / 1000) : undefined;

export function naive(records: Records) {
  const log = (date: string) => records.dailyLogs.find((other) => other.date === date);
  const covers = (episode: Episode, date: string) =>
    started(episode) === date ||
    (started(episode) < date && (episode.endedAt ?? '').slice(0, 19) > `${date}T00:00:00`);
  const covering = (date: string, kind: Kind) =>
    records.episodes.filter((episode) => episode.kind === kind && covers(episode, date));
  const affected = (date: string, kind: Kind) => {
    const { dizziness, headacheLevel = 'none', headachePeriods = {} } = log(date) ?? {};
    const rated =
      kind === 'vertigo'
        ? dizziness
        : headacheLevel !== 'none' || Object.values(headachePeriods).some(Boolean);
    return Boolean(rated) || covering(date, kind).length > 0;
  };
  const recorded = (date: string, kind: Kind) =>
    affected(date, kind) || log(date)?.[kind === 'vertigo' ? 'dizziness' : 'headacheLevel'] !== undefined;
  const medicineOf = (id: string) => records.medications.find((medicine) => medicine.id === id)!;
  const dosesOn = (date: string) => records.doses.filter(({ takenAt }) => takenAt.startsWith(date));
  return {
    log,
    covers,
    covering,
    affected,
    recorded,
    dosesOn,
    medicineOf,
    rescueDays: (dates: string[]) =>
      count(dates, (date) =>
        dosesOn(date).some(({ medicationId }) => !medicineOf(medicationId).isPreventive),
      ),
    share: (dates: string[], kind: Kind) => [
      count(dates, (date) => affected(date, kind)),
      count(dates, (date) => recorded(date, kind)),
    ],
    first: [
      ...records.episodes.map(started),
      ...records.dailyLogs.map(({ date }) => date),
      ...[...records.doses.map(({ takenAt }) => takenAt), ...records.warningSigns.map(({ at }) => at)].map(
        (at) => at.slice(0, 10),
      ),
    ].sort()[0],
  };
}

export function twelveWeeks(records: Records, kind: Kind, today: string) {
  const dates = between([naive(records).first, plus(today, -83)].sort()[1], today);
  const episodes = records.episodes.filter(
    (episode) => episode.kind === kind && dates.includes(started(episode)),
  );
  return { dates, episodes };
}
