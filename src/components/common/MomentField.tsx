import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { NO_END_CHOSEN } from '@/wording/problems';
import { formatMoment } from '@/wording/formats';
import { dateOf, wallTimeOf, withWallTime, type Timestamp } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { AppText } from './AppText';
import { Column, Row } from './Box';
import { useRefusal } from './Form';
import { Icon } from './Icon';
import { FieldError } from './Note';
import { Tap } from './Tap';
import { ClockPicker, DatePicker, UNCHOSEN } from './TimePickers';

interface Props {
  label: string;
  value: Timestamp;
  /** The hour and the minute are still to be chosen. `value` gives only the date and seconds to begin with. */
  unchosen?: boolean;
  onChange: (value: Timestamp) => void;
  error?: string;
  /** For spells, which can be seconds long. */
  withSeconds?: boolean;
  startOpen?: boolean;
  yearsAhead?: number;
  /** Under the open pickers. */
  children?: ReactNode;
}

/** A date and time on one line, which opens into pickers. */
export function MomentField({
  label,
  value,
  unchosen,
  onChange,
  error = unchosen ? NO_END_CHOSEN : undefined,
  withSeconds,
  startOpen = false,
  yearsAhead,
  children,
}: Props): ReactElement {
  const { today, zone, conventions } = useCalendar();
  const [open, setOpen] = useState(startOpen);
  const [begun, setBegun] = useState<string>();
  const wall = wallTimeOf(value);
  const [date = '', clock = ''] = (
    unchosen ? (begun ?? `${dateOf(value)}T${UNCHOSEN}:${UNCHOSEN}${wall.slice(-3)}`) : wall
  ).split('T');
  const shown = unchosen ? 'Not chosen' : formatMoment(value, today, conventions);
  const pick = (picked: string): void =>
    picked.includes(UNCHOSEN) ? setBegun(picked) : onChange(withWallTime(value, picked, zone));
  useRefusal(label, error);
  return (
    <Column gap="sm">
      <Tap
        label={`${label}, ${shown}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.line}
      >
        <Row fill wrap spread gap="xs">
          <AppText variant="label">{label}</AppText>
          <AppText color={colors.goldText} digits>
            {shown}
          </AppText>
        </Row>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color={colors.secondary} />
      </Tap>
      {open && (
        <>
          <DatePicker
            subject={label}
            value={date}
            yearsAhead={yearsAhead}
            onChange={(picked) => pick(`${picked}T${clock}`)}
          />
          <ClockPicker
            subject={label}
            value={withSeconds ? clock : clock.slice(0, 5)}
            onChange={(picked) => pick(`${date}T${picked}${withSeconds ? '' : ':00'}`)}
          />
          {children}
        </>
      )}
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: space.sm } });
