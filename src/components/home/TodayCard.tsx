import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Choice, Scale } from '@/components/common/Choice';
import { accents } from '@/constants/colors';
import { HEADACHE_LEVEL_MEANINGS, HEADACHE_LEVEL_WORDS } from '@/constants/words';
import { formatDate } from '@/domain/formats';
import { HEADACHE_LEVELS, type Kind } from '@/domain/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useToday } from '@/hooks/useToday';
import { answerToday } from '@/stores/dailyLog';

export function TodayCard({ mode }: { mode: Kind }): ReactElement {
  const { today, conventions } = useCalendar();
  const { log } = useToday();
  return (
    <Card
      title={mode === 'vertigo' ? 'How is today?' : 'Headache today'}
      aside={formatDate(today, conventions, { weekday: true })}
    >
      {mode === 'vertigo' ? (
        <Scale
          title="Dizziness"
          value={log?.dizziness}
          onChange={(dizziness) => void answerToday({ dizziness })}
        />
      ) : (
        <>
          <Choice
            subject="Headache today"
            options={HEADACHE_LEVELS}
            words={HEADACHE_LEVEL_WORDS}
            spoken={(level) => HEADACHE_LEVEL_WORDS[level]}
            accent={accents.headache}
            value={log?.headacheLevel}
            onChange={(headacheLevel) => void answerToday({ headacheLevel })}
          />
          <AppText variant="small" muted>
            {log?.headacheLevel
              ? HEADACHE_LEVEL_MEANINGS[log.headacheLevel]
              : 'How much did it affect your day?'}
          </AppText>
        </>
      )}
    </Card>
  );
}
