import { useMemo } from 'react';
import type { RowTexts } from '@/domain/history/entrySearch';
import { useCalendar } from '@/hooks/useCalendar';
import { useMedicineNames } from '@/hooks/useMedicineNames';
import { searchTexts } from '@/wording/searchTexts';

export function useSearchTexts(): RowTexts {
  const { conventions } = useCalendar();
  const medications = useMedicineNames();
  return useMemo(() => searchTexts(medications, conventions), [medications, conventions]);
}
