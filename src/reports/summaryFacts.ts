import { COUNT_WORDS, describeResult } from '@/wording/summaries';
import type { DayCounts } from '@/domain/counts/days';
import { durationFigures } from '@/domain/counts/durations';
import { SEVERITY_WORDS } from '@/wording/labels';
import { formatDate, formatDurationInUnits } from '@/wording/formats';
import { medicineResults } from '@/domain/medicines/ranking';
import { SEVERITIES, type Episode, type Kind } from '@/domain/records/records';
import { tally } from '@/domain/counts/shares';
import type { Fact, ReportSource } from './report';

const MOST_NOTED = 6;

/** "Nausea (5), Throbbing (3)", and how many rarer ones there are. */
export function mostNoted(labels: readonly string[]): string {
  const counts = tally(labels);
  const shown = counts.slice(0, MOST_NOTED).map(([label, count]) => `${label} (${count})`);
  return shown.join(', ') + (counts.length > MOST_NOTED ? ` and ${counts.length - MOST_NOTED} more` : '');
}

/** "Mild 3 · Severe 1", leaving out what did not occur. */
export const listCounts = (counts: readonly [word: string, count: number][]): string =>
  counts
    .filter(([, count]) => count > 0)
    .map(([word, count]) => `${word} ${count}`)
    .join(' · ');

export function dayFigures(counts: DayCounts, kind: Kind): [string, string | number][] {
  const { affected, free, recorded, unrecorded } = counts[kind];
  return [
    [`${COUNT_WORDS[`${kind}Days`]}, of recorded`, `${affected} of ${recorded}`],
    [COUNT_WORDS[`${kind}FreeDays`], free],
    [COUNT_WORDS[`${kind}UnrecordedDays`], unrecorded],
  ];
}

function describeDurations(episodes: readonly Episode[]): string | undefined {
  const figures = durationFigures(episodes);
  if (!figures) return episodes.length > 0 ? 'None timed' : undefined;
  const [median, shortest, longest] = [figures.median, figures.shortest, figures.longest].map((seconds) =>
    formatDurationInUnits(seconds),
  );
  const spread = shortest !== longest ? `Median ${median}, range ${shortest} to ${longest}` : median;
  return `${spread} (${figures.timed} of ${episodes.length} timed)`;
}

export function episodeFacts(episodes: readonly Episode[]): Fact[] {
  const severities = [...SEVERITIES, undefined].map((severity): [string, number] => [
    severity === undefined ? 'Not rated' : SEVERITY_WORDS[severity],
    episodes.filter((episode) => episode.severity === severity).length,
  ]);
  return [
    ['Duration', describeDurations(episodes)],
    ['Severity', listCounts(severities)],
    ['Where it hurt', mostNoted(episodes.flatMap(({ painSites }) => painSites))],
    ['Symptoms', mostNoted(episodes.flatMap(({ symptoms }) => symptoms))],
    ['Triggers noted', mostNoted(episodes.flatMap(({ triggers }) => triggers))],
  ];
}

export function medicineFacts({ days, records: { medications }, conventions }: ReportSource): Fact[] {
  const results = medicineResults({ medications, doses: days.flatMap(({ doses }) => doses) });
  const lastDate = days.at(-1)?.date ?? '';
  const preventives = medications
    .filter(
      ({ isPreventive, archived, preventiveStart = '' }) =>
        isPreventive && !archived && preventiveStart <= lastDate,
    )
    .map(({ name, preventiveStart }) =>
      preventiveStart ? `${name}, since ${formatDate(preventiveStart, conventions, { year: true })}` : name,
    );
  return [
    [
      'Medicines taken',
      results.map((result) => `${result.medication.name}: ${describeResult(result)}`).join('\n'),
    ],
    ['Preventives', preventives.join('\n')],
  ];
}
