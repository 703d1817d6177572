import type { ReactElement } from 'react';
import { LookBackBanner } from './LookBackBanner';
import { MedicationDaysCard } from './MedicationDaysCard';
import { QuickActions } from './QuickActions';
import { TipCard } from './TipCard';

/** The lower part of Home, which is drawn after the log button works. */
export function HomeExtras(): ReactElement {
  return (
    <>
      <QuickActions />
      <MedicationDaysCard />
      <TipCard />
      <LookBackBanner />
    </>
  );
}
