import type { Impact } from '@/domain/counts/days';
import type { LookBackCount } from '@/domain/counts/lookBack';
import type { Share } from '@/domain/counts/shares';
import type { DateRange } from '@/domain/time/dates';
import { counted, formatDate, type Conventions } from './formats';

export const NOT_RECORDED = 'Not recorded';

const SHARES = {
  days: { some: ({ count, of }: Share) => `${count} of ${counted(of, 'day')}`, none: 'No days recorded' },
  doses: { some: ({ count, of }: Share) => `${count} of ${counted(of, 'dose')}`, none: 'No doses recorded' },
  warningSigns: {
    some: ({ count, of }: Share) => `${count} of ${counted(of, 'warning sign')}`,
    none: 'No warning signs recorded',
  },
};

export type ShareUnit = keyof typeof SHARES;

/** "3 of 8 days". */
export const describeShare = (share: Share, unit: ShareUnit): string =>
  share.of > 0 ? SHARES[unit].some(share) : SHARES[unit].none;

/** "3 of 8", where a heading names the unit. */
export const shortShare = ({ count, of }: Share): string => (of > 0 ? `${count} of ${of}` : 'No days');

/** "9 Feb – 10 Mar 2027", with the first date's year too when it is another. */
export function describeRange({ from, to }: DateRange, conventions: Conventions): string {
  const last = formatDate(to, conventions, { year: true });
  if (from === to) return last;
  const year = from.slice(0, 4) !== to.slice(0, 4) || conventions.dateOrder === 'ymd';
  return `${formatDate(from, conventions, { year })} – ${last}`;
}

export const COUNT_WORDS: Record<LookBackCount, string> = {
  vertigoDays: 'Vertigo days',
  vertigoFreeDays: 'Vertigo-free days',
  vertigoUnrecordedDays: 'Days not recorded',
  dizzySpells: 'Dizzy spells',
  headacheDays: 'Headache days',
  headacheFreeDays: 'Headache-free days',
  headacheUnrecordedDays: 'Days not recorded',
  medicationDays: 'Medication days',
  daysInBed: 'Days in bed',
  daysOffWork: 'Days off work',
  daysNotDriving: 'Days not driving',
};

export const IMPACT_WORDS: Record<Impact, string> = {
  inBed: COUNT_WORDS.daysInBed,
  offWork: COUNT_WORDS.daysOffWork,
  noDriving: COUNT_WORDS.daysNotDriving,
};
