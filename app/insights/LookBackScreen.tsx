import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';

export function LookBackScreen(): ReactElement {
  return <Screen title="LookBack">{null}</Screen>;
}
