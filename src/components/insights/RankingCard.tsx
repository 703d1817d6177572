import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { colors } from '@/constants/colors';
import { RANKED_FROM_DOSES, rankMedicines } from '@/domain/medicines/ranking';
import type { Records } from '@/domain/records/records';
import { ShareBar } from './ShareBar';
import { Hint } from './Topic';

export function RankingCard({ records }: { records: Records }): ReactElement {
  const ranking = rankMedicines(records);
  return (
    <Card title="Medication ranking">
      <Hint>
        {ranking.length > 0
          ? `Doses that you rated good, out of all doses, for each medicine with ${RANKED_FROM_DOSES} or more.`
          : `Log each dose and rate its effect. A medicine is listed here once it has ${RANKED_FROM_DOSES} doses.`}
      </Hint>
      {ranking.map(({ medication, good, unrated }) => (
        <ShareBar
          key={medication.id}
          label={medication.name}
          share={good}
          unit="doses"
          color={colors.secondary}
          remark={`${unrated} not rated`}
        />
      ))}
    </Card>
  );
}
