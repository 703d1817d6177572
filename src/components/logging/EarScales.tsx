import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Scale } from '@/components/common/Choice';
import {
  EARS,
  EAR_SYMPTOMS,
  type Ear,
  type EarSide,
  type EarSymptom,
  type Level,
} from '@/domain/records/records';
import { EAR_SUBJECTS } from '@/wording/ears';
import { EAR_SYMPTOM_WORDS, EAR_WORDS } from '@/wording/labels';

interface Props {
  ears: Partial<Record<EarSide, Ear>>;
  onChange: (side: EarSide, symptom: EarSymptom, level: Level | undefined) => void;
}

/** Ringing, hearing loss and fullness, for each ear. */
export function EarScales({ ears, onChange }: Props): ReactElement {
  return (
    <Column gap="xl">
      {EARS.map((side) => (
        <Column key={side}>
          <AppText variant="section">{EAR_WORDS[side]}</AppText>
          {EAR_SYMPTOMS.map((symptom) => (
            <Scale
              key={symptom}
              title={EAR_SYMPTOM_WORDS[symptom]}
              subject={EAR_SUBJECTS[side][symptom]}
              value={ears[side]?.[symptom]}
              onChange={(level) => onChange(side, symptom, level)}
            />
          ))}
        </Column>
      ))}
    </Column>
  );
}
