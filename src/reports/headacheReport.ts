import { migraineDays } from '@/domain/counts/attacks';
import { countDays, episodesStartedOn } from '@/domain/counts/days';
import { menstrualWindows } from '@/domain/counts/menstrualWindow';
import { HEADACHE_LEVELS, HEADACHE_TYPES } from '@/domain/records/records';
import { HEADACHE_REPORT_WORDS as WORDS, describeMenstrual } from '@/wording/headacheReport';
import { HEADACHE_LEVEL_WORDS, HEADACHE_TYPE_WORDS } from '@/wording/labels';
import { REPORT_WORDS } from '@/wording/reports';
import { headacheDiary } from './headacheDiary';
import { medicineTables } from './medicineTables';
import { factsTable, figuresTable, type ReportParts, type ReportSource } from './report';
import { dayFigures, episodeFacts, listCounts, lostDayFacts, notedFacts } from './summaryFacts';
import { trendTable } from './trendChart';
import { headacheWindows } from './windowTables';

export function headacheReport(source: ReportSource): ReportParts {
  const { days, diary, range, today } = source;
  const counts = countDays(days, today);
  const episodes = episodesStartedOn(days, 'headache');
  const migraine = migraineDays(days);
  const menstrual = menstrualWindows(diary, range);
  const impacts = HEADACHE_LEVELS.slice(1).map((level): [string, number] => [
    HEADACHE_LEVEL_WORDS[level],
    days.filter(({ log }) => log?.headacheLevel === level).length,
  ]);
  const types = [...HEADACHE_TYPES, undefined].map((type): [string, number] => [
    type ? HEADACHE_TYPE_WORDS[type] : WORDS.notLabelled,
    episodes.filter(({ headacheType }) => headacheType === type).length,
  ]);
  return {
    front: [
      figuresTable(
        REPORT_WORDS.summary,
        dayFigures(counts, 'headache', migraine === undefined ? [] : [[WORDS.migraineDays, migraine]]),
      ),
      trendTable('headache', source, [
        [WORDS.daysByImpact, listCounts(impacts)],
        ...lostDayFacts(counts),
        ...episodeFacts('headache', source),
        [WORDS.menstrual, menstrual && describeMenstrual(menstrual)],
      ]),
      headacheWindows(source),
      ...medicineTables('headache', source),
    ],
    lists: [
      factsTable(REPORT_WORDS.noted, [[WORDS.types, listCounts(types)], ...notedFacts('headache', source)]),
    ],
    details: headacheDiary(source),
  };
}
