import type { ReactElement } from 'react';
import { KindMark } from '@/components/common/KindMark';
import { Segments } from '@/components/common/Segments';
import { accents } from '@/constants/colors';
import { KIND_WORDS } from '@/constants/words';
import { KINDS, type Kind } from '@/domain/records';

/** Vertigo or Headache. */
export function ModeSwitch({
  subject = 'Mode',
  value,
  onChange,
}: {
  subject?: string;
  value: Kind;
  onChange: (kind: Kind) => void;
}): ReactElement {
  const segments = KINDS.map((kind) => ({
    value: kind,
    label: KIND_WORDS[kind],
    accent: accents[kind],
    mark: <KindMark kind={kind} />,
  }));
  return <Segments subject={subject} segments={segments} value={value} onChange={onChange} />;
}
