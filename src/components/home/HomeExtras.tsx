import type { ReactElement } from 'react';
import { DiaryHealth } from '@/components/backup/DiaryHealth';
import { Contained } from '@/components/common/Contained';
import { ReadProblems } from '@/components/common/ReadProblems';
import { useRecentRecords } from '@/hooks/useRecords';
import { LookBackBanner } from './LookBackBanner';
import { MedicationDaysCard } from './MedicationDaysCard';
import { TipCard } from './TipCard';
import { TodayEntries } from './TodayEntries';

/** The lower part of Home, which is drawn after the log button works. */
export function HomeExtras(): ReactElement {
  const { failed } = useRecentRecords();
  return (
    <Contained during="showing Home">
      <ReadProblems failed={failed} />
      <DiaryHealth />
      <TodayEntries />
      <MedicationDaysCard />
      <TipCard />
      <LookBackBanner />
    </Contained>
  );
}
