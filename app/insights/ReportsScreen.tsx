import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';

export function ReportsScreen(): ReactElement {
  return <Screen title="Reports">{null}</Screen>;
}
