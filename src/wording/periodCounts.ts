import type { DayCounts, Impact } from '@/domain/counts/days';
import type { AttackTotals } from '@/domain/history/attackTotals';
import type { Kind } from '@/domain/records/records';
import { CONDITION_COUNTS } from './days';
import { counted, formatDurationInUnits } from './formats';

/** One figure of a month or a year. */
export interface Figure {
  /** Undefined when it was not recorded, or is locked. */
  value?: number;
  note?: string;
  spoken: string;
}

export const ATTACK_TITLES: Record<Kind, string> = { vertigo: 'Spells', headache: 'Headaches' };

export function conditionFigure(counts: DayCounts, kind: Kind): Figure {
  const { affected, recorded, free, unrecorded } = counts[kind];
  const spoken = `${CONDITION_COUNTS[kind].days(affected)}, ${free} free, ${unrecorded} not recorded`;
  return recorded > 0 ? { value: affected, note: `of ${recorded} recorded`, spoken } : { spoken };
}

/** Under the lock a number is only that of the open attacks, and none of those is not the same as none. */
export function attackFigure({ attacks, untimed, seconds, partial }: AttackTotals, kind: Kind): Figure {
  if (partial && attacks === 0) return { note: 'locked', spoken: `${ATTACK_TITLES[kind]}, locked` };
  const notes = (total: string): string[] => [
    ...(attacks > untimed ? [total] : []),
    ...(attacks > untimed && untimed > 0 ? [`${untimed} not timed`] : []),
    ...(partial ? ['not counting locked'] : []),
  ];
  return {
    value: attacks,
    note: notes(formatDurationInUnits(seconds)).join('\n') || undefined,
    spoken: [
      CONDITION_COUNTS[kind].episodes(attacks),
      ...notes(`${formatDurationInUnits(seconds, 'spoken')} in all`),
    ].join(', '),
  };
}

type OtherCount = 'medication' | 'warningSigns' | Impact;

export const OTHER_COUNTS: { name: OtherCount; title: string; spoken: (days: string) => string }[] = [
  { name: 'medication', title: 'Rescue medicine', spoken: (days) => `${days} with rescue medicine` },
  { name: 'warningSigns', title: 'Warning signs', spoken: (days) => `${days} with a warning sign` },
  { name: 'inBed', title: 'In bed', spoken: (days) => `${days} in bed` },
  { name: 'offWork', title: 'Off work', spoken: (days) => `${days} off work` },
  { name: 'noDriving', title: 'Not driving', spoken: (days) => `${days} not driving` },
];

export function otherFigure(
  counts: DayCounts,
  { name, title, spoken }: (typeof OTHER_COUNTS)[number],
): Figure {
  const asked = name === 'medication' || name === 'warningSigns' || counts.answered[name] > 0;
  return asked
    ? { value: counts[name], spoken: spoken(counted(counts[name], 'day')) }
    : { spoken: `${title}, not recorded` };
}
