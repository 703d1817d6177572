import { CLUSTER_FROM_SPELLS, SHORT_SPELL_MINUTES } from '@/domain/counts/attacks';
import type { Impact } from '@/domain/counts/days';
import type { DurationBand, DurationFigures } from '@/domain/counts/durations';
import type { Share } from '@/domain/counts/shares';
import { EAR_SYMPTOMS, LEVELS, type Ear, type Level } from '@/domain/records/records';
import { counted, formatDurationInUnits } from './formats';
import { ACTIVITY_TEXT, LEVEL_TEXT } from './inSentence';
import { NOT_RECORDED } from './summaries';

export const BAND_WORDS: Record<DurationBand, string> = {
  under1Min: 'Under 1 min',
  under5Min: '1–5 min',
  under20Min: '5–20 min',
  under12H: '20 min–12 h',
  under24H: '12–24 h',
  under72H: '24–72 h',
  longer: 'Longer',
  notTimed: 'Not timed',
};

const scale = (steps: Record<Level, string>): string =>
  LEVELS.map((level) => `${level} ${steps[level]}`).join(', ');

export const IMPACT_LETTERS: Record<Impact, string> = { inBed: 'B', offWork: 'W', noDriving: 'D' };

export const VERTIGO_REPORT_WORDS = {
  spellDays: 'Of those, with a spell',
  dizzinessOnlyDays: 'Of those, dizziness only',
  lastSpell: 'Last spell',
  noSpell: 'None recorded',
  falls: 'Falls',
  dropAttacks: 'Drop attacks',
  ears: 'Ears',
  earsInSpells: 'Any, in a spell',
  byDuration: 'Spells by duration',

  timeline: 'Spells by length',
  timelineKey: 'A dot is a spell.',
  timelineWithEars: 'Spells by length, and each ear by day',
  timelineWithEarsKey:
    'A dot is a spell. A bar is the ear’s highest rating that day, from slight to extreme; pale: none; blank: not answered. The table is out of those answered.',
  timelineSpoken: (spells: number): string =>
    `A timeline of ${counted(spells, 'spell')}. Later pages list them.`,

  windows: 'By 30 days',
  daysKey: 'Vertigo days are out of recorded days.',

  spells: 'Spells',
  start: 'Start',
  symptomsAndTriggers: 'Symptoms and triggers',
  triggers: (triggers: string): string => `Triggers: ${triggers}`,
  running: 'Still going',
  earsKey: `Ears: ringing / hearing loss / fullness, each ${scale(LEVEL_TEXT)}.`,
  unansweredKey: 'Blank or –: not answered.',
  clusterKey: `${CLUSTER_FROM_SPELLS} or more spells on a date that were under ${SHORT_SPELL_MINUTES} min or not timed share a row.`,
  clusterEarsKey: 'That row has each ear’s highest ratings.',
  earlierKey: 'A spell that began before these dates counts for its days here, but not as a spell.',

  ratings: 'Daily ratings',
  day: 'Day',
  dailyLife: 'Daily life',
  dayKey: `Day: dizziness / distress / how much could be done. The first two: ${scale(LEVEL_TEXT)}. The third: ${scale(ACTIVITY_TEXT)}.`,
  dailyLifeKey: `Daily life: ${IMPACT_LETTERS.inBed} in bed, ${IMPACT_LETTERS.offWork} off work, ${IMPACT_LETTERS.noDriving} could not drive.`,
  ratingsKey: 'A date with no answer is not listed.',
};

/** "3 / – / 0", or nothing when none was answered. */
export const digits = (levels: readonly (Level | undefined)[]): string =>
  levels.some((level) => level !== undefined) ? levels.map((level) => level ?? '–').join(' / ') : '';

export const earDigits = (ear: Ear | undefined): string =>
  digits(EAR_SYMPTOMS.map((symptom) => ear?.[symptom]));

/** "18 of 20 days, up to strong". */
export function describeEarShare(
  { count, of, highest }: Share & { highest?: Level },
  unit: 'day' | 'spell',
): string {
  if (of === 0) return NOT_RECORDED;
  const share = `${count} of ${counted(of, unit)}`;
  return highest ? `${share}, up to ${LEVEL_TEXT[highest]}` : share;
}

/** A chip that was not tapped is no answer, so 0 is only "none noted". */
export const describeNoted = ({ count, of }: Share): string =>
  count > 0 ? `In ${count} of ${counted(of, 'spell')}` : 'None noted';

/** "10 spells", then their shortest and longest, and how many were not timed. */
export function describeCluster(spells: number, figures: DurationFigures | undefined): string {
  const lengths = figures ? [...new Set([figures.shortest, figures.longest])] : [];
  const untimed = spells - (figures?.timed ?? 0);
  return [
    counted(spells, 'spell'),
    lengths.map((seconds) => formatDurationInUnits(seconds)).join(' to '),
    untimed > 0 && `${untimed} not timed`,
  ]
    .filter(Boolean)
    .join('\n');
}
