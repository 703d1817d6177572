import type { ReactElement } from 'react';
import { Contained } from '@/components/common/Contained';
import { LookBackBanner } from '@/components/insights/LookBackBanner';
import { MedicationDaysCard } from '@/components/medicines/MedicationDaysCard';
import { DiaryHealth } from '@/components/recovery/DiaryHealth';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { useRecentRecords } from '@/hooks/useRecords';
import { HomeQuestion } from './HomeQuestion';
import { OtherRating } from './OtherRating';
import { TipCard } from './TipCard';
import { TodayEntries } from './TodayEntries';

function RecentProblems(): ReactElement {
  return <ReadProblems failed={useRecentRecords().failed} />;
}

/** The lower part of Home, which is drawn after the log button works. */
export function HomeExtras(): ReactElement {
  return (
    <Contained during="showing Home">
      <RecentProblems />
      <DiaryHealth />
      <HomeQuestion />
      <OtherRating />
      <TodayEntries />
      <MedicationDaysCard />
      <TipCard />
      <LookBackBanner />
    </Contained>
  );
}
