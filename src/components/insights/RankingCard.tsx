import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { colors } from '@/constants/colors';
import { RANKED_FROM_DOSES, rankMedicines } from '@/domain/medicines/ranking';
import type { Medication, Records } from '@/domain/records/records';
import { counted } from '@/wording/formats';
import { isolate } from '@/wording/isolate';
import { UNKNOWN_MEDICINE } from '@/wording/medicines';
import { ShareBar } from './ShareBar';
import { Hint } from './Topic';

const nameOf = (medication: Medication | undefined): string => isolate(medication?.name ?? UNKNOWN_MEDICINE);

export function RankingCard({ records }: { records: Records }): ReactElement {
  const { ranked, notRated } = rankMedicines(records);
  return (
    <Card title="Medication ranking">
      <Hint>
        {ranked.length > 0
          ? `Doses that you rated good, out of all doses, for each rescue medicine with ${RANKED_FROM_DOSES} or more.`
          : `Log each dose and rate its effect. A rescue medicine is ranked here once it has ${RANKED_FROM_DOSES} doses.`}
      </Hint>
      {ranked.map(({ medication, good, effects }, index) => (
        <ShareBar
          key={index}
          label={nameOf(medication)}
          share={good}
          unit="doses"
          color={colors.secondary}
          remark={`${effects.unrated} not rated`}
        />
      ))}
      {notRated.map(({ medication, good }, index) => (
        <AppText key={index} variant="small">
          {nameOf(medication)}: {counted(good.of, 'dose')}, not rated
        </AppText>
      ))}
    </Card>
  );
}
