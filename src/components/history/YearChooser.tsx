import type { ReactElement } from 'react';
import { Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Dialog } from '@/components/common/Dialog';
import { useCalendar } from '@/hooks/useCalendar';
import { useStoredMonths } from '@/hooks/useRecords';

/** A new diary can still be filled in from paper for this many years back. */
const EARLIER_YEARS = 7;

interface Props {
  /** The calendar year on show, if the twelve months are one. */
  year?: string;
  onChoose: (year: string) => void;
  onClose: () => void;
}

/** Offers the recent years and every year that holds records, newest first. */
export function YearChooser({ year, onChoose, onClose }: Props): ReactElement {
  const thisYear = Number(useCalendar().today.slice(0, 4));
  const recent = Array.from({ length: EARLIER_YEARS + 1 }, (_, back) => String(thisYear - back));
  const recorded = useStoredMonths().months?.map((month) => month.slice(0, 4)) ?? [];
  return (
    <Dialog title="Go to a year" onClose={onClose}>
      <Row wrap>
        {[...new Set([...recent, ...recorded].filter((option) => Number(option) <= thisYear))]
          .sort()
          .reverse()
          .map((option) => (
            <Chip key={option} label={option} selected={option === year} onPress={() => onChoose(option)} />
          ))}
      </Row>
      <Button look="quiet" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
