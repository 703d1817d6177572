import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';

export function MedicationsScreen(): ReactElement {
  return <Screen title="Medications">{null}</Screen>;
}
