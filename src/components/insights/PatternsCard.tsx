import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { accents, colors } from '@/constants/colors';
import type { Day } from '@/domain/counts/days';
import { byPeriod, byWeekday, daysWithBoth } from '@/domain/counts/patterns';
import { PERIOD_HOURS } from '@/domain/counts/periodMarks';
import { signsFollowedBy } from '@/domain/counts/warningSigns';
import type { Kind } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { WEEKDAY_NAMES, formatDate } from '@/wording/formats';
import { INSIGHT_WORDS } from '@/wording/insights';
import { PERIOD_WORDS } from '@/wording/labels';
import { ShareBar } from './ShareBar';
import { Hint, Topic } from './Topic';

export function PatternsCard({ days, kind }: { days: readonly Day[]; kind: Kind }): ReactElement {
  const { today, conventions } = useCalendar();
  const words = INSIGHT_WORDS[kind];
  const color = accents[kind].fill;
  const weekdays = byWeekday(days, kind, conventions.firstWeekday);
  const periods = byPeriod(days, kind);
  return (
    <Card title="Patterns" aside={`Since ${formatDate(days[0]?.date ?? today, conventions, { year: true })}`}>
      <Topic title={words.byWeekday}>
        {weekdays.some(({ share }) => share.of > 0) ? (
          weekdays.map(({ weekday, share }) => (
            <ShareBar key={weekday} label={WEEKDAY_NAMES[weekday] ?? ''} share={share} color={color} />
          ))
        ) : (
          <Hint>{words.noWeekdays}</Hint>
        )}
      </Topic>
      <Topic title="By time of day">
        {periods.some(({ share }) => share.of > 0) ? (
          <>
            {periods.map(({ period, share }) => (
              <ShareBar
                key={period}
                label={`${PERIOD_WORDS[period]}, ${PERIOD_HOURS[period].join('–')} h`}
                share={share}
                color={color}
              />
            ))}
            <Hint>{words.periodsKey}</Hint>
          </>
        ) : (
          <Hint>Use the log button on Home when it starts, to count the times of day.</Hint>
        )}
      </Topic>
      <Topic title="Overlaps">
        <ShareBar
          label={words.afterSign}
          share={signsFollowedBy(days, kind)}
          unit="warningSigns"
          remark="An entry with no time counts on the sign’s date or the next"
          color={colors.secondary}
        />
        <ShareBar
          label="Both vertigo and headache"
          share={daysWithBoth(days)}
          color={colors.secondary}
          remark="Out of the days on which you recorded both"
        />
      </Topic>
    </Card>
  );
}
