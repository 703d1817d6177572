import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';

export function PressureScreen(): ReactElement {
  return (
    <Screen tab title="Pressure">
      {null}
    </Screen>
  );
}
