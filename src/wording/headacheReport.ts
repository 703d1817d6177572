import type { Share } from '@/domain/counts/shares';
import type { MedicationDays } from '@/domain/medicines/medicationDays';
import { counted } from './formats';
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
  migraineDays: 'Of those, labelled migraine',
  menstrual: 'Menstrual window',
  types: 'Patient’s own label',
  notLabelled: 'Not labelled',

  windows: 'Headache and medication days, by 30 days',
  migraineColumn: 'Labelled migraine',
  rescueColumn: 'Rescue medicine',
  migraineKey: 'The label is the patient’s own (–: none given).',
  daysKey: 'Headache days are out of recorded days.',
  typesKey: 'Medicine columns are days with a dose.',
  anyKey: `“${MEDICATION_DAYS_WORDS.any}” joins the types when two or more were used.`,
  thresholdsKey: (rows: readonly MedicationDays[]): string =>
    `* At or above the ICHD-3 threshold of days a month: ${rows.map(({ type, threshold }) => `${TYPE_TEXT[type]} ${threshold}`).join(', ')}.`,

  diary: (range: string): string => `Diary, ${range}`,
  impact: 'Impact',
  menses: 'Menses',
  timeUnknown: 'Headache, time not known',
  warningSign: { letter: 'W', inKey: 'warning sign' },
  marksKey: (hours: string): string =>
    `Key: + mild, ++ moderate, +++ severe, • headache with no severity, – none. ${hours} h. Blank: no entry.`,
  impactKey:
    'Impact: None = no headache; Mild = managed the day as usual; Half = managed half of the usual or less; Lying down = had to lie down.',
  mensesKey:
    'Menses: menstruation. A dose without brackets was not rated. Preventives are listed in the summary.',
  symptomsKey: (letters: string): string => `Symptoms: ${letters}.`,
};

export const describeMenstrual = ({ count, of }: Share): string =>
  of > 0
    ? `A headache day in ${count} of ${counted(of, 'period')}\n(2 days before to day 3)`
    : 'No day recorded around a period';
