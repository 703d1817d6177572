import {
  FEW_RECORDED_DAYS,
  PREVENTIVE_WINDOW_DAYS,
  type PreventiveSide,
  type PreventiveWindow,
} from '@/domain/medicines/preventives';
import type { Effect, Kind, Medication } from '@/domain/records/records';
import { formatDate, type Conventions } from './formats';
import { EFFECT_TEXT } from './inSentence';
import { isolate } from './isolate';
import { REPORT_WORDS } from './reports';

/** What both reports say of medicines. */
export const MEDICINE_REPORT_WORDS = {
  rescue: 'Rescue medicine',
  days: 'Days',
  doses: 'Doses',
  none: 'None recorded',
  withEffect: 'Medicine (effect)',
  preventive: 'Preventives tried',
  before: {
    vertigo: 'Vertigo days before its start',
    headache: 'Headache days before its start',
  } satisfies Record<Kind, string>,
  after: {
    vertigo: 'Vertigo days after its start',
    headache: 'Headache days after its start',
  } satisfies Record<Kind, string>,
  noStart: 'No start date',
  preventiveKey: `Three ${PREVENTIVE_WINDOW_DAYS}-day windows a side, of recorded days. * Under ${FEW_RECORDED_DAYS} recorded. In brackets: not averaged, as it is unfinished, empty, before the diary or past the stop.`,
};

/** "Sumatriptan ×3 (2 good, 1 partial)" or "Ibuprofen (no effect)". */
export function describeDoses(name: string, doses: number, effects: readonly [Effect, number][]): string {
  const taken = doses > 1 ? `${name} ×${doses}` : name;
  const results = effects.map(([effect, count]) =>
    doses > 1 ? `${count} ${EFFECT_TEXT[effect]}` : EFFECT_TEXT[effect],
  );
  return results.length > 0 ? `${taken} (${results.join(', ')})` : taken;
}

/** "Sumatriptan 50 mg, 100 mg". */
export function withStrengths(name: string, strengths: readonly (string | undefined)[]): string {
  const known = [...new Set(strengths.map((strength) => strength?.trim() ?? ''))].filter(Boolean);
  return [isolate(name), known.map(isolate).join(', ')].filter(Boolean).join(' ');
}

/** A preventive's dates. One that was deleted with no stop date must not read as still being taken. */
export function describeCourse(
  { preventiveStart, preventiveEnd, archived }: Medication,
  conventions: Conventions,
): string {
  const [start, end] = [preventiveStart, preventiveEnd].map(
    (date) => date && formatDate(date, conventions, { year: true }),
  );
  if (end) return start ? `From ${start} to ${end}` : `Until ${end}`;
  if (!start) return archived ? 'Stopped, dates not recorded' : 'Dates not recorded';
  return archived ? `From ${start}, stop date not recorded` : `Since ${start}`;
}

function describeWindow({ share, leftOut, fewRecords }: PreventiveWindow): string {
  const numbers = REPORT_WORDS.share(share.count, share.of);
  return leftOut ? `(${numbers})` : `${numbers}${fewRecords ? '*' : ''}`;
}

/** "12 of 30 · 9 of 15* · (2 of 6)", above their average. */
export function describeSide({ windows, average }: PreventiveSide): string {
  if (windows.every(({ share }) => share.of === 0)) return 'No days recorded';
  const mean =
    average === undefined
      ? 'No average'
      : `Average ${Number(average.toFixed(1))} per ${PREVENTIVE_WINDOW_DAYS} days`;
  return `${windows.map(describeWindow).join(' · ')}\n${mean}`;
}
