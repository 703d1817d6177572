import { monthOf } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { useStoredMonths } from '@/hooks/useRecords';
import { useReadAhead, useReadYear } from './useReadAhead';
import { useSearchTexts } from './useSearchTexts';

/** Reads the diary while the calendar is looked at, so that the year and a first search find it at hand. */
export function ReadAhead(): null {
  useReadYear(monthOf(useCalendar().today));
  useReadAhead(useStoredMonths().months, useSearchTexts());
  return null;
}
