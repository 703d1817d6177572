import type { Collection, RecordOf } from '@/domain/records/records';
import { dateOf, type Timestamp } from '@/domain/time/timestamps';
import { useClock } from '@/stores/clock';
import { useLocale } from '@/stores/locale';
import { formatDate, formatMoment, formatTime } from '@/wording/formats';
import { EPISODE_WORDS } from '@/wording/labels';
import { medicineName } from '@/wording/medicines';
import { recentRecords } from './diary';

export const clockTime = (at: Timestamp): string => formatTime(at, useLocale.getState().conventions);

function timed(subject: string, at: Timestamp): string {
  const { today } = useClock.getState();
  return dateOf(at) === today
    ? `${subject} at ${clockTime(at)}`
    : `${subject}, ${formatMoment(at, today, useLocale.getState().conventions)}`;
}

const LABELS: { [C in Collection]: (record: RecordOf<C>) => string } = {
  episodes: ({ kind, startedAt, timeUnknown }) =>
    timeUnknown ? EPISODE_WORDS[kind] : timed(EPISODE_WORDS[kind], startedAt),
  doses: (dose) => timed(medicineName(recentRecords().medications, dose), dose.takenAt),
  medications: ({ name }) => name,
  dailyLogs: ({ date }) => `Daily log for ${formatDate(date, useLocale.getState().conventions)}`,
  warningSigns: ({ at }) => timed('Warning sign', at),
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
