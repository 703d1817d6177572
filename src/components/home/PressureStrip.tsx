import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';

export function PressureStrip(): ReactElement {
  return <AppText muted>Pressure unavailable</AppText>;
}
