import type { ReactElement } from 'react';
import { Contained } from '@/components/common/Contained';
import { LookBackBanner } from './LookBackBanner';
import { MedicationDaysCard } from './MedicationDaysCard';
import { TipCard } from './TipCard';

/** The lower part of Home, which is drawn after the log button works. */
export function HomeExtras(): ReactElement {
  return (
    <Contained during="showing Home">
      <MedicationDaysCard />
      <TipCard />
      <LookBackBanner />
    </Contained>
  );
}
