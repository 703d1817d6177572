import type { Collection, RecordOf } from '@/domain/records/records';
import type { Timestamp } from '@/domain/time/timestamps';
import { useClock } from '@/stores/clock';
import { formatDate, formatTime } from '@/wording/formats';
import { EPISODE_WORDS } from '@/wording/labels';
import { medicineName } from '@/wording/medicines';
import { recentRecords } from './diary';

export const clockTime = (at: Timestamp): string => formatTime(at, useClock.getState().conventions);

const LABELS: { [C in Collection]: (record: RecordOf<C>) => string } = {
  episodes: ({ kind, startedAt, timeUnknown }) =>
    timeUnknown ? EPISODE_WORDS[kind] : `${EPISODE_WORDS[kind]} at ${clockTime(startedAt)}`,
  doses: (dose) => `${medicineName(recentRecords().medications, dose)} at ${clockTime(dose.takenAt)}`,
  medications: ({ name }) => name,
  dailyLogs: ({ date }) => `Daily log for ${formatDate(date, useClock.getState().conventions)}`,
  warningSigns: ({ at }) => `Warning sign at ${clockTime(at)}`,
  lookBacks: () => 'Look-back',
  appointments: () => 'Appointment',
  weatherDays: () => 'Weather',
};

/** What a message calls a record, such as "Headache at 14:32". */
export const labelOf = <C extends Collection>({
  collection,
  record,
}: {
  collection: C;
  record: RecordOf<C>;
}): string => LABELS[collection](record);
