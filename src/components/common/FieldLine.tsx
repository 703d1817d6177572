import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { AppText } from './AppText';
import { Column, Row } from './Box';
import { useRefusal } from './Form';
import { Icon } from './Icon';
import { FieldError } from './Note';
import { Tap } from './Tap';

interface Props {
  label: string;
  shown: string;
  error?: string;
  startOpen?: boolean;
  children: ReactNode;
}

/** A value on one line, which opens into the controls that set it. */
export function FieldLine({ label, shown, error, startOpen = false, children }: Props): ReactElement {
  const [open, setOpen] = useState(startOpen);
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
      {open && children}
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: space.sm } });
