import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';

export function PlaceScreen(): ReactElement {
  return <Screen title="Place">{null}</Screen>;
}
