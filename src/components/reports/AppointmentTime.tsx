import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { FieldLine } from '@/components/common/FieldLine';
import { ClockPicker, DatePicker } from '@/components/common/TimePickers';
import { hasPassed } from '@/domain/reports/appointments';
import { shiftDate } from '@/domain/time/dates';
import { fromWallTime, wallTimeOf, withWallTime, type Timestamp } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { useField } from '@/hooks/useField';
import { formatMoment } from '@/wording/formats';
import { REPORT_WORDS } from '@/wording/reports';

const LABEL = 'When';
const YEARS_AHEAD = 2;

interface Props {
  value: Timestamp | undefined;
  /** A visit that is over can be moved to any date. */
  mayBePast: boolean;
  onStore: (at: Timestamp | undefined) => void;
}

/** The pickers must begin somewhere, but what they show is stored only once it is changed or accepted. */
export function AppointmentTime({ value, mayBePast, onStore }: Props): ReactElement {
  const { today, zone, conventions } = useCalendar();
  const check = (at: Timestamp | undefined): string | undefined =>
    !mayBePast && hasPassed({ at }, today) ? 'This date has passed.' : undefined;
  const { value: chosen, onChange } = useField(value, onStore, { check });
  const shown = chosen ?? fromWallTime(`${shiftDate(today, 1)}T09:00:00`, zone);
  const [date = '', clock = ''] = wallTimeOf(shown).split('T');
  const pick = (wall: string): void => onChange(withWallTime(shown, wall, zone));
  return (
    // A draft's date can pass while it waits, so the check is made on what is shown.
    <FieldLine
      label={LABEL}
      shown={chosen ? formatMoment(chosen, today, conventions) : REPORT_WORDS.noDate}
      error={check(chosen)}
    >
      <DatePicker
        subject={LABEL}
        value={date}
        yearsAhead={YEARS_AHEAD}
        onChange={(picked) => pick(`${picked}T${clock}`)}
      />
      <ClockPicker
        subject={LABEL}
        value={clock.slice(0, 5)}
        onChange={(picked) => pick(`${date}T${picked}:00`)}
      />
      <Button
        look="outline"
        label={chosen ? 'Clear the date' : 'Use this date'}
        onPress={() => onChange(chosen ? undefined : shown)}
      />
    </FieldLine>
  );
}
