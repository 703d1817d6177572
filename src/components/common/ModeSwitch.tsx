import type { ReactElement } from 'react';
import { accents } from '@/constants/colors';
import { KINDS, type Kind } from '@/domain/records/records';
import { KIND_WORDS } from '@/wording/labels';
import { KindMark } from './KindMark';
import { Segments } from './Segments';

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
