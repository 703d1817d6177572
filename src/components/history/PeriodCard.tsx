import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { Stepper, type StepperProps } from '@/components/common/Stepper';
import { space } from '@/constants/layout';

/** A card for a day, a month or a year, under a stepper to the one before and the one after. */
export function PeriodCard({ children, ...stepper }: StepperProps & { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      <Stepper {...stepper} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, padding: space.sm, paddingTop: space.xs } });
