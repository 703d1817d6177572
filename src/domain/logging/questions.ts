import {
  KINDS,
  doseDate,
  type DailyLog,
  type Dose,
  type Episode,
  type Kind,
  type Records,
} from '@/domain/records/records';
import { daysBetween, inRange, shiftDate, windowEndingToday, type DateKey } from '@/domain/time/dates';
import { HOUR_MS, dateOf, instantOf, msBetween, type Timestamp } from '@/domain/time/timestamps';
import { openHeadaches, startDate } from './episodes';

const EFFECT_AFTER_MS = 2 * HOUR_MS;
const BOTH_WITHIN_DAYS = 30;
const BACKUP_EVERY_DAYS = 30;
const BACKUP_SUBJECT = 'backup ';

/** A diary with fewer entries is not asked for a backup. */
export const WORTH_A_BACKUP = 20;

/** Dismissing a question dismisses each of its `subjects`. */
export type Question = { subjects: string[] } & (
  | { type: 'headache'; headache: Episode; dose?: Dose }
  | { type: 'dose'; dose: Dose }
  | { type: 'yesterday'; date: DateKey; kind: Kind }
  | { type: 'backup' }
);

export const ratingOf = (log: DailyLog | undefined, kind: Kind): unknown =>
  kind === 'vertigo' ? log?.dizziness : log?.headacheLevel;

/** The mode's condition, and the other one if it was logged or rated in the last 30 days. */
export function conditionsInUse({ episodes, dailyLogs }: Records, mode: Kind, today: DateKey): Kind[] {
  const window = windowEndingToday(today, BOTH_WITHIN_DAYS);
  const isLogged = (kind: Kind): boolean =>
    episodes.some((episode) => episode.kind === kind && inRange(startDate(episode), window)) ||
    dailyLogs.some((log) => inRange(log.date, window) && ratingOf(log, kind) !== undefined);
  return [mode, ...KINDS.filter((kind) => kind !== mode && isLogged(kind))];
}

/** Rescue doses with no effect yet, from 2 hours after each until the next day's evening is over. Earliest first. */
function dosesToRate({ doses, medications }: Records, now: Timestamp): Dose[] {
  const yesterday = shiftDate(dateOf(now), -1);
  return doses
    .filter(
      (dose) =>
        !dose.effect && doseDate(dose) >= yesterday && msBetween(dose.takenAt, now) >= EFFECT_AFTER_MS,
    )
    .filter(({ medicationId }) =>
      medications.some(({ id, isPreventive }) => id === medicationId && !isPreventive),
    )
    .sort((a, b) => instantOf(a.takenAt) - instantOf(b.takenAt));
}

/** Dismissing the question puts it off for as long as a backup does. */
export function isBackupDue(
  lastBackupAt: Timestamp | undefined,
  dismissed: readonly string[],
  today: DateKey,
): boolean {
  const putOff = dismissed.flatMap((subject) =>
    subject.startsWith(BACKUP_SUBJECT) ? subject.slice(BACKUP_SUBJECT.length) : [],
  );
  return [...putOff, ...(lastBackupAt ? [dateOf(lastBackupAt)] : [])].every(
    (date) => daysBetween(date, today) >= BACKUP_EVERY_DAYS,
  );
}

/** The one thing that Home asks. A backup comes before yesterday, which someone who logs only attacks never answers. */
export function nextQuestion(
  records: Records,
  mode: Kind,
  dismissed: readonly string[],
  now: Timestamp,
  needsBackup: boolean,
): Question | undefined {
  const isLeft = ({ id }: { id: string }): boolean => !dismissed.includes(id);
  const doses = dosesToRate(records, now).filter(isLeft);
  const headache = openHeadaches(records.episodes, now).find(isLeft);
  if (headache) {
    const own = doses.filter(({ episodeId }) => episodeId === headache.id);
    return { type: 'headache', headache, dose: own[0], subjects: [headache, ...own].map(({ id }) => id) };
  }
  if (doses[0]) return { type: 'dose', dose: doses[0], subjects: doses.map(({ id }) => id) };
  if (needsBackup) return { type: 'backup', subjects: [BACKUP_SUBJECT + dateOf(now)] };

  const date = shiftDate(dateOf(now), -1);
  const log = records.dailyLogs.find((other) => other.date === date);
  const kind = conditionsInUse(records, mode, dateOf(now)).find((one) => ratingOf(log, one) === undefined);
  return kind && isLeft({ id: date }) ? { type: 'yesterday', date, kind, subjects: [date] } : undefined;
}
