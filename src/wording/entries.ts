import { describeEars } from './ears';
import { EPISODE_WORDS, SEVERITY_WORDS } from './labels';
import type { Entry } from '@/domain/history/entries';
import { durationSec, isBare, isRunning } from '@/domain/logging/episodes';
import { formatDuration, formatDurationInUnits } from './formats';
import { medicineName, type Episode, type Medication } from '@/domain/records/records';

export interface EntryWords {
  title: string;
  /** A duration or a state, as shown and as spoken. */
  length?: { shown: string; spoken: string };
  details: string;
  /** True for an episode that holds nothing but its times. */
  bare?: boolean;
}

const listed = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

function lengthOf(episode: Episode): EntryWords['length'] {
  const seconds = durationSec(episode);
  if (seconds !== undefined)
    return { shown: formatDuration(seconds), spoken: formatDurationInUnits(seconds, 'spoken') };
  if (isRunning(episode)) return { shown: 'Running', spoken: 'running' };
  return episode.endUnknown ? { shown: 'Not timed', spoken: 'not timed' } : undefined;
}

export function entryWords({ type, record }: Entry, medications: readonly Medication[]): EntryWords {
  if (type === 'warningSign') return { title: 'Warning sign', details: listed(...record.signs, record.note) };
  if (type === 'dose') {
    const title = medicineName(medications, record);
    return { title, details: record.effect ? `Effect: ${record.effect}` : '' };
  }
  const { kind, severity, symptoms, painSites, triggers, notes } = record;
  return {
    title: EPISODE_WORDS[kind],
    length: lengthOf(record),
    details: listed(
      severity !== undefined && SEVERITY_WORDS[severity],
      ...symptoms,
      ...painSites,
      ...triggers,
      ...describeEars(record),
      notes,
    ),
    bare: isBare(record) && !isRunning(record),
  };
}
