import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';

export function InsightsScreen(): ReactElement {
  return (
    <Screen tab title="Insights">
      {null}
    </Screen>
  );
}
