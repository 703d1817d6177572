import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Choice } from '@/components/common/Choice';
import { accents } from '@/constants/colors';
import { HEADACHE_TYPES, type Episode, type Kind } from '@/domain/records/records';
import { PAIN_SITE_CHIPS, SYMPTOM_CHIPS, TRIGGER_CHIPS, chipLabel } from '@/wording/chips';
import { describeEars } from '@/wording/ears';
import { HEADACHE_TYPE_WORDS } from '@/wording/labels';
import { OWN_LIST_WORDS } from '@/wording/logging';
import { ChipPicker } from './ChipPicker';
import { EarScales } from './EarScales';
import { RememberedFold } from './RememberedFold';
import { SeverityChoice } from './SeverityChoice';

const CHIP_TOPICS = {
  symptoms: { list: 'customSymptoms', presets: SYMPTOM_CHIPS },
  triggers: { list: 'customTriggers', presets: TRIGGER_CHIPS },
  painSites: { list: 'customPainSites', presets: { vertigo: PAIN_SITE_CHIPS, headache: PAIN_SITE_CHIPS } },
} as const;

type ChipTopic = keyof typeof CHIP_TOPICS;

const ORDER: Record<Kind, readonly (ChipTopic | 'ears')[]> = {
  vertigo: ['symptoms', 'triggers', 'ears', 'painSites'],
  headache: ['symptoms', 'painSites', 'triggers', 'ears'],
};

interface Props {
  episode: Episode;
  onChange: (fields: Partial<Episode>) => void;
}

export function EpisodeChips({ topic, episode, onChange }: Props & { topic: ChipTopic }): ReactElement {
  const { kind } = episode;
  return (
    <ChipPicker
      list={CHIP_TOPICS[topic].list}
      presets={CHIP_TOPICS[topic].presets[kind]}
      usedIn={({ episodes }) =>
        episodes.flatMap((other) => (other.kind === kind && other.id !== episode.id ? other[topic] : []))
      }
      accent={accents[kind]}
      chosen={episode[topic]}
      onChange={(chosen) => onChange({ [topic]: chosen })}
    />
  );
}

/** Severity, a headache's type, symptoms, pain location, triggers and ears. A folded one shows what is chosen. */
export function EpisodeTopics({ episode, onChange }: Props): ReactElement {
  const { kind } = episode;
  return (
    <>
      <Card title="Severity">
        <SeverityChoice episode={episode} onChange={(severity) => onChange({ severity })} />
        {kind === 'headache' && (
          <>
            <AppText variant="label">Type, as you would call it</AppText>
            <Choice
              subject="Type"
              options={HEADACHE_TYPES}
              words={HEADACHE_TYPE_WORDS}
              accent={accents.headache}
              value={episode.headacheType}
              onChange={(headacheType) => onChange({ headacheType })}
            />
          </>
        )}
      </Card>
      {ORDER[kind].map((topic) =>
        topic === 'ears' ? (
          <RememberedFold
            key={topic}
            name={`${kind}/ears`}
            title="Ears"
            summary={describeEars(episode).join('. ')}
          >
            <EarScales
              ears={episode}
              onChange={(side, symptom, level) =>
                onChange({ [side]: { ...episode[side], [symptom]: level } })
              }
            />
          </RememberedFold>
        ) : (
          <RememberedFold
            key={topic}
            name={`${kind}/${topic}`}
            title={OWN_LIST_WORDS[CHIP_TOPICS[topic].list].title}
            summary={episode[topic].map(chipLabel).join(', ')}
            startOpen={topic === 'symptoms'}
          >
            <EpisodeChips topic={topic} episode={episode} onChange={onChange} />
          </RememberedFold>
        ),
      )}
    </>
  );
}
