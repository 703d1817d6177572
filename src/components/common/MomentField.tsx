import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { formatMoment } from '@/domain/formats';
import { wallTimeOf, withWallTime, type Timestamp } from '@/domain/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { AppText } from './AppText';
import { Column, Row } from './Box';
import { Icon } from './Icon';
import { FieldError } from './Note';
import { Tap } from './Tap';
import { ClockPicker, DatePicker } from './TimePickers';

interface Props {
  label: string;
  value: Timestamp;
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
  onChange,
  error,
  withSeconds,
  startOpen = false,
  yearsAhead,
  children,
}: Props): ReactElement {
  const { today, zone, conventions } = useCalendar();
  const [open, setOpen] = useState(startOpen);
  const [date = '', clock = ''] = wallTimeOf(value).split('T');
  const shown = formatMoment(value, today, conventions);
  const pick = (wall: string): void => onChange(withWallTime(value, wall, zone));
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
