import { countDays, episodesStartedOn } from '@/domain/counts/days';
import { HEADACHE_LEVELS } from '@/domain/records/records';
import { HEADACHE_REPORT_WORDS as WORDS } from '@/wording/headacheReport';
import { HEADACHE_LEVEL_WORDS } from '@/wording/labels';
import { REPORT_WORDS } from '@/wording/reports';
import { COUNT_WORDS } from '@/wording/summaries';
import { headacheDiary } from './headacheDiary';
import { factsTable, figuresTable, type ReportParts, type ReportSource } from './report';
import { dayFigures, episodeFacts, listCounts, medicineFacts, mostNoted } from './summaryFacts';
import { headacheWindows } from './windowTables';

export function headacheReport(source: ReportSource): ReportParts {
  const { days, today } = source;
  const counts = countDays(days, today);
  const episodes = episodesStartedOn(days, 'headache');
  const impacts = HEADACHE_LEVELS.slice(1).map((level): [string, number] => [
    HEADACHE_LEVEL_WORDS[level],
    days.filter(({ log }) => log?.headacheLevel === level).length,
  ]);
  return {
    summary: [
      figuresTable(REPORT_WORDS.summary, [
        ...dayFigures(counts, 'headache'),
        [COUNT_WORDS.medicationDays, counts.medication],
      ]),
      factsTable('', [
        [WORDS.daysByImpact, listCounts(impacts)],
        [WORDS.logged, WORDS.episodes(episodes.length)],
        ...episodeFacts(episodes),
        [
          WORDS.warningSigns,
          mostNoted(days.flatMap((day) => day.warningSigns.flatMap(({ signs }) => signs))),
        ],
        ...medicineFacts(source),
      ]),
    ],
    details: [headacheWindows(source), ...headacheDiary(source)],
  };
}
