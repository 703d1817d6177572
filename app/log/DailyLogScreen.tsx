import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';

export function DailyLogScreen(): ReactElement {
  return <Screen title="DailyLog">{null}</Screen>;
}
