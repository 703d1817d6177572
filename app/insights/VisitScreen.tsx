import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';

export function VisitScreen(): ReactElement {
  return <Screen title="Visit">{null}</Screen>;
}
