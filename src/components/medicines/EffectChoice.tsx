import type { ReactElement } from 'react';
import { Choice } from '@/components/common/Choice';
import { EFFECTS, type Effect } from '@/domain/records/records';
import { EFFECT_WORDS } from '@/wording/labels';

interface Props {
  medicine: string;
  value: Effect | undefined;
  onChange: (effect: Effect | undefined) => void;
}

export function EffectChoice({ medicine, ...rest }: Props): ReactElement {
  return <Choice subject={`${medicine} effect`} options={EFFECTS} words={EFFECT_WORDS} {...rest} />;
}
