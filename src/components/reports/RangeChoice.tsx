import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { FieldError } from '@/components/common/Note';
import { DatePicker } from '@/components/common/TimePickers';
import { shiftDate, type DateKey } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import type { Span } from '@/reports/reportDays';

/** Whole weeks, since the headache diary has four to a page. */
const PRESET_WEEKS = [4, 12, 26, 52];
export const USUAL_SPAN = 12 * 7;

export function spanError(span: Span, today: DateKey): string | undefined {
  if (typeof span === 'number') return undefined;
  if (span.to > today) return 'The last day is in the future.';
  return span.to < span.from ? 'The last day is before the first.' : undefined;
}

export function RangeChoice({
  span,
  onChange,
}: {
  span: Span;
  onChange: (span: Span) => void;
}): ReactElement {
  const { today } = useCalendar();
  const exact = typeof span !== 'number';
  return (
    <>
      <Row wrap role="group" aria-label="Dates">
        {PRESET_WEEKS.map((weeks) => (
          <Chip
            key={weeks}
            label={`${weeks} weeks`}
            selected={span === weeks * 7}
            onPress={() => onChange(weeks * 7)}
          />
        ))}
        <Chip
          label="Choose dates"
          selected={exact}
          onPress={() => onChange(exact ? span : { from: shiftDate(today, 1 - span), to: today })}
        />
      </Row>
      {exact && (
        <Card>
          <AppText variant="label">From</AppText>
          <DatePicker subject="From" value={span.from} onChange={(from) => onChange({ ...span, from })} />
          <AppText variant="label">To</AppText>
          <DatePicker subject="To" value={span.to} onChange={(to) => onChange({ ...span, to })} />
          <FieldError message={spanError(span, today)} />
        </Card>
      )}
    </>
  );
}
