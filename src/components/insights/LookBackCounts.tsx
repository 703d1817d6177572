import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import type { LookBackCount } from '@/domain/counts/lookBack';
import type { LookBack } from '@/domain/records/records';
import { useSetting } from '@/hooks/useSetting';
import { KIND_WORDS } from '@/wording/labels';
import { COUNT_WORDS } from '@/wording/summaries';
import { Topic } from './Topic';

const GROUPS: Record<string, LookBackCount[]> = {
  [KIND_WORDS.vertigo]: ['vertigoDays', 'vertigoFreeDays', 'vertigoUnrecordedDays', 'dizzySpells'],
  [KIND_WORDS.headache]: ['headacheDays', 'headacheFreeDays', 'headacheUnrecordedDays'],
  'Daily life': ['medicationDays', 'daysInBed', 'daysOffWork', 'daysNotDriving'],
};

/** The current mode's counts come first. A restored look-back may lack a count, which is then left out and not shown as 0. */
export function LookBackCounts({ counts }: Pick<LookBack, 'counts'>): ReactElement[] {
  const first = KIND_WORDS[useSetting('mode')];
  const groups = Object.entries(GROUPS).sort(([a], [b]) => Number(b === first) - Number(a === first));
  return groups.flatMap(([title, names]) => {
    const known = names.filter((name) => typeof counts[name] === 'number');
    return known.length === 0 ? (
      []
    ) : (
      <Topic key={title} title={title}>
        {known.map((name) => (
          <Row key={name} accessible>
            <Column fill>
              <AppText muted>{COUNT_WORDS[name]}</AppText>
            </Column>
            <AppText variant="cardTitle" digits>
              {String(counts[name])}
            </AppText>
          </Row>
        ))}
      </Topic>
    );
  });
}
