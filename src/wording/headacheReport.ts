import type { MedicationDays } from '@/domain/medicines/medicationDays';
import type { Effect } from '@/domain/records/records';
import { counted } from './formats';
import { EFFECT_TEXT } from './inSentence';
import { MEDICATION_DAYS_WORDS } from './labels';

const TYPE_TEXT: Record<MedicationDays['type'], string> = {
  simpleAnalgesic: 'simple painkiller',
  triptan: 'triptan',
  combination: 'combination',
  ergot: 'ergot',
  opioid: 'opioid',
  other: 'other',
  any: 'any of these',
};

export const HEADACHE_REPORT_WORDS = {
  daysByImpact: 'Days by impact',
  logged: 'Headaches logged',
  episodes: (count: number): string => counted(count, 'episode'),
  warningSigns: 'Warning signs',

  windows: 'Headache and medication days, by 30 days',
  daysKey: 'Headache days are out of recorded days.',
  typesKey: 'The other columns are medication days per type.',
  anyKey: `“${MEDICATION_DAYS_WORDS.any}” is days with any type to its left, when two or more were used.`,
  thresholdsKey: (rows: readonly MedicationDays[]): string =>
    `* At or above the ICHD-3 threshold of days a month: ${rows.map(({ type, threshold }) => `${TYPE_TEXT[type]} ${threshold}`).join(', ')}.`,

  diary: (range: string): string => `Diary, ${range}`,
  impact: 'Impact',
  medicine: 'Medicine (effect)',
  menses: 'Menses',
  timeUnknown: 'Headache, time not known',
  warningSign: { letter: 'W', inKey: 'warning sign' },
  marksKey: (hours: string): string =>
    `Key: + mild, ++ moderate, +++ severe, • headache with no severity, – none. ${hours} h. Blank: no entry.`,
  impactKey:
    'Impact: None = no headache; Mild = managed the day as usual; Half = managed half of the usual or less; Lying down = had to lie down.',
  mensesKey: 'Menses: menstruation. A dose without brackets was not rated.',
  symptomsKey: (letters: string): string => `Symptoms: ${letters}.`,
};

/** "Sumatriptan ×3 (2 good, 1 partial)" or "Ibuprofen (no effect)". */
export function describeDoses(name: string, doses: number, effects: readonly [Effect, number][]): string {
  const taken = doses > 1 ? `${name} ×${doses}` : name;
  const results = effects.map(([effect, count]) =>
    doses > 1 ? `${count} ${EFFECT_TEXT[effect]}` : EFFECT_TEXT[effect],
  );
  return results.length > 0 ? `${taken} (${results.join(', ')})` : taken;
}
