import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { space } from '@/constants/layout';
import { countDays } from '@/domain/counts/days';
import { attackTotals } from '@/domain/history/attackTotals';
import { KINDS, type Kind } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import {
  ATTACK_TITLES,
  OTHER_COUNTS,
  attackFigure,
  conditionFigure,
  otherFigure,
  type Figure,
} from '@/wording/periodCounts';
import { TREND_TITLES } from '@/wording/trend';
import { CountsFigure, CountsHeading, CountsRow } from './CountsRow';
import type { ShownDays } from './useShownDays';

export interface Period extends Pick<ShownDays, 'days' | 'countable'> {
  /** "March" or "12 months". */
  name: string;
}

/** A period's counts, each beside that of the period before. A condition that neither records takes no room. */
export function CountsCard({ period, before }: { period: Period; before?: Period }): ReactElement {
  const { today } = useCalendar();
  const columns = (before ? [period, before] : [period]).map((each) => ({
    ...each,
    counts: countDays(each.countable, today),
  }));
  const figures = (figureOf: (column: (typeof columns)[number]) => Figure, kind?: Kind): ReactElement[] =>
    columns.map((column, index) => (
      <CountsFigure
        key={index}
        kind={kind}
        earlier={index > 0 ? column.name : undefined}
        {...figureOf(column)}
      />
    ));
  const kinds = KINDS.filter((kind) => columns.some(({ counts }) => counts[kind].recorded > 0));
  const unfinished = period.days.some(({ date }) => date > today);
  return (
    <Card title={`${period.name} in days`} aside={unfinished ? 'So far' : undefined} style={styles.card}>
      {before && (
        <CountsRow>
          {columns.map(({ name }, index) => (
            <CountsHeading key={index} name={name} muted={index > 0} />
          ))}
        </CountsRow>
      )}
      {kinds.map((kind) => (
        <Fragment key={kind}>
          <CountsRow ruled kind={kind} title={TREND_TITLES[kind]}>
            {figures(({ counts }) => conditionFigure(counts, kind), kind)}
          </CountsRow>
          {columns.some(({ days }) => attackTotals(days, kind).attacks > 0) && (
            <CountsRow title={ATTACK_TITLES[kind]}>
              {figures(({ days }) => attackFigure(attackTotals(days, kind), kind))}
            </CountsRow>
          )}
        </Fragment>
      ))}
      {OTHER_COUNTS.map((count, index) => (
        <CountsRow key={count.name} ruled={index === 0} title={count.title}>
          {figures(({ counts }) => otherFigure(counts, count))}
        </CountsRow>
      ))}
      {columns.some(({ days }) => days.some(({ locked }) => locked > 0)) && (
        <AppText variant="caption" muted>
          Locked entries count as days, but are left out of the number and length of attacks.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
