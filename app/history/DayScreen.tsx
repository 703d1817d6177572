import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';

export function DayScreen(): ReactElement {
  return <Screen title="Day">{null}</Screen>;
}
