import type { ReactElement } from 'react';
import { FoldCard } from '@/components/common/Card';
import { PAIN_SITE_CHIPS, SYMPTOM_CHIPS, TRIGGER_CHIPS } from '@/wording/chips';
import { accents } from '@/constants/colors';
import { describeEars } from '@/wording/ears';
import { patch } from '@/domain/records/edits';
import type { Episode, Kind } from '@/domain/records/records';
import { ChipPicker } from './ChipPicker';
import { EarScales } from './EarScales';
import type { EpisodeForm } from './episodeForm';

const chipTopics = (kind: Kind) =>
  [
    {
      field: 'symptoms',
      title: 'Symptoms',
      noun: 'symptom',
      presets: SYMPTOM_CHIPS[kind],
      remember: 'customSymptoms',
      open: true,
    },
    {
      field: 'painSites',
      title: 'Pain location',
      noun: 'place',
      presets: PAIN_SITE_CHIPS,
      remember: 'customPainSites',
      open: false,
    },
    {
      field: 'triggers',
      title: 'Triggers',
      noun: 'trigger',
      presets: TRIGGER_CHIPS[kind],
      remember: 'customTriggers',
      open: false,
    },
  ] as const;

/** Symptoms, pain location, triggers and ears. All but the first start folded, showing what is chosen. */
export function EpisodeTopics({ form: { episode, apply } }: { form: EpisodeForm }): ReactElement {
  const change = (fields: Partial<Episode>): void => apply(patch('episodes', episode, fields));
  return (
    <>
      {chipTopics(episode.kind).map(({ field, title, open, ...picker }) => (
        <FoldCard key={field} title={title} summary={episode[field].join(', ')} startOpen={open}>
          <ChipPicker
            {...picker}
            accent={accents[episode.kind]}
            chosen={episode[field]}
            onChange={(chosen) => change({ [field]: chosen })}
          />
        </FoldCard>
      ))}
      <FoldCard title="Ears" summary={describeEars(episode).join('. ')}>
        <EarScales
          ears={episode}
          onChange={(side, symptom, level) => change({ [side]: { ...episode[side], [symptom]: level } })}
        />
      </FoldCard>
    </>
  );
}
