import type { EntryGroup } from '@/domain/history/entryGroups';
import type { Details } from '@/domain/logging/details';
import { lengthOf, type Times } from '@/domain/logging/episodeTimes';
import type { OwnList } from '@/domain/logging/ownChips';
import type { Episode, Kind, Period } from '@/domain/records/records';
import { shiftDate, type DateKey } from '@/domain/time/dates';
import { dateOf, instantOf, type Timestamp } from '@/domain/time/timestamps';
import { chipLabel } from './chips';
import { describeEars } from './ears';
import {
  formatDate,
  formatDay,
  formatDurationInUnits,
  formatMoment,
  formatTime,
  type Conventions,
} from './formats';
import { HEADACHE_TYPE_WORDS, SEVERITY_WORDS } from './labels';

interface Calendar {
  today: DateKey;
  conventions: Conventions;
}

const DAY_SECONDS = 86_400;

/** On a button: `30 s`, `4 h`, `2 days`. */
export function lengthLabel(seconds: number): string {
  if (seconds === 0 || seconds % DAY_SECONDS > 0) return formatDurationInUnits(seconds);
  return seconds === DAY_SECONDS ? '1 day' : `${seconds / DAY_SECONDS} days`;
}

/** Within a sentence: `14:32`, `yesterday 14:32`, or with its date. */
export function whenInSentence(at: Timestamp, { today, conventions }: Calendar): string {
  if (dateOf(at) === today) return formatTime(at, conventions);
  return dateOf(at) === shiftDate(today, -1)
    ? `yesterday ${formatTime(at, conventions)}`
    : formatMoment(at, today, conventions);
}

export const sinceWords = ({ startedAt, timeUnknown }: Episode, calendar: Calendar): string =>
  `Since ${timeUnknown ? formatDate(dateOf(startedAt), calendar.conventions, { weekday: true }) : whenInSentence(startedAt, calendar)}`;

export const startWords = (
  { startedAt, timeUnknown }: Pick<Episode, 'startedAt' | 'timeUnknown'>,
  { today, conventions }: Calendar,
): string =>
  timeUnknown
    ? `${formatDay(dateOf(startedAt), today, conventions)}, time not known`
    : formatMoment(startedAt, today, conventions);

export function endWords(times: Times, { today, conventions }: Calendar): string {
  const length = lengthOf(times);
  if (typeof length !== 'number') return length === 'unknown' ? 'Not known' : 'Still going';
  return times.endedAt && !times.timeUnknown
    ? formatMoment(times.endedAt, today, conventions)
    : `After ${lengthLabel(length)}`;
}

export const detailsWords = (details: Details): string =>
  [
    details.severity !== undefined && SEVERITY_WORDS[details.severity],
    details.headacheType && HEADACHE_TYPE_WORDS[details.headacheType],
    ...[...details.symptoms, ...details.triggers, ...details.painSites].map(chipLabel),
    ...describeEars(details),
  ]
    .filter(Boolean)
    .join(' · ');

/** "10 spells, 07:00–08:21" or, with the medicine's name, "Betahistine ×3". */
export function groupWords(
  { entries }: EntryGroup,
  medicine: string | undefined,
  conventions: Conventions,
): string {
  if (medicine !== undefined) return `${medicine} ×${entries.length}`;
  const times = entries
    .filter(({ type, record }) => type === 'episode' && !record.timeUnknown)
    .map(({ at }) => at)
    .sort((a, b) => instantOf(a) - instantOf(b));
  const span = new Set([times[0], times.at(-1)].flatMap((at) => (at ? formatTime(at, conventions) : [])));
  return span.size > 0 ? `${entries.length} spells, ${[...span].join('–')}` : `${entries.length} spells`;
}

export const PAIN_NOW_WORDS: Record<Period, string> = {
  morning: 'Pain this morning',
  afternoon: 'Pain this afternoon',
  night: 'Pain tonight',
};

export const OWN_LIST_WORDS: Record<OwnList, { title: string; field: string; add: string; confirm: string }> =
  {
    customSymptoms: {
      title: 'Symptoms',
      field: 'Your own symptom',
      add: 'Add your own symptom',
      confirm: 'Add symptom',
    },
    customTriggers: {
      title: 'Triggers',
      field: 'Your own trigger',
      add: 'Add your own trigger',
      confirm: 'Add trigger',
    },
    customPainSites: {
      title: 'Pain location',
      field: 'Your own place',
      add: 'Add your own place',
      confirm: 'Add place',
    },
    customSigns: {
      title: 'Warning signs',
      field: 'Your own sign',
      add: 'Add your own sign',
      confirm: 'Add sign',
    },
    customFactors: {
      title: 'Daily log factors',
      field: 'Your own factor',
      add: 'Add your own factor',
      confirm: 'Add factor',
    },
  };

export const EARLIER_WORDS: Record<Kind, string> = {
  vertigo: 'An earlier spell',
  headache: 'An earlier headache',
};

export const TODAY_WORDS: Record<Kind, string> = { vertigo: 'How is today?', headache: 'Headache today' };
