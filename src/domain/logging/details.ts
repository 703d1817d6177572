import { overlaid, sameAnswers } from '@/domain/records/answers';
import { change, patch, remove, type Edit } from '@/domain/records/edits';
import type { Dose, Episode, Severity } from '@/domain/records/records';
import { byStart, isBare } from './episodes';

/** What "Same as last time" copies: never doses, notes or times. */
export type Details = Pick<
  Episode,
  'severity' | 'headacheType' | 'symptoms' | 'triggers' | 'painSites' | 'earLeft' | 'earRight'
>;

export const detailsOf = (episode: Episode): Details => {
  const { severity, headacheType, symptoms, triggers, painSites, earLeft, earRight } = episode;
  return { severity, headacheType, symptoms, triggers, painSites, earLeft, earRight };
};

export const hasDetails = (episode: Episode): boolean => !isBare({ ...episode, notes: '' });

/** The latest other episode of its kind that has any details. */
export const lastWithDetails = (episode: Episode, others: readonly Episode[]): Episode | undefined =>
  others
    .filter((other) => other.kind === episode.kind && other.id !== episode.id && hasDetails(other))
    .sort(byStart)
    .at(-1);

/** Adds the details to what the episode has. Chips that were chosen already stay. */
export function withDetails(episode: Episode, details: Details): Episode {
  const both = (list: 'symptoms' | 'triggers' | 'painSites'): string[] => [
    ...new Set([...episode[list], ...details[list]]),
  ];
  return {
    ...overlaid(episode, details),
    symptoms: both('symptoms'),
    triggers: both('triggers'),
    painSites: both('painSites'),
  };
}

export const holdsDetails = (episode: Episode, details: Details): boolean =>
  sameAnswers(episode, withDetails(episode, details));

/** "Same headache": the earlier one takes over all that the later one holds, with the worse of their severities. */
export function joining(earlier: Episode, later: Episode, laterDoses: readonly Dose[]): Edit[] {
  return [
    ...laterDoses.map((dose) => patch('doses', dose, { episodeId: earlier.id })),
    remove('episodes', later),
    change('episodes', earlier, (current) => {
      const rated = [current.severity, later.severity].flatMap((severity) => severity ?? []);
      return {
        ...withDetails(current, detailsOf(later)),
        severity: rated.length > 0 ? (Math.max(...rated) as Severity) : undefined,
        notes: [current.notes, later.notes].filter(Boolean).join('\n'),
      };
    }),
  ];
}
