import type { ReactElement } from 'react';
import { Choice } from '@/components/common/Choice';
import { accents } from '@/constants/colors';
import { SEVERITIES, type Episode, type Severity } from '@/domain/records/records';
import { SEVERITY_WORDS } from '@/wording/labels';

export function SeverityChoice({
  episode,
  onChange,
}: {
  episode: Episode;
  onChange: (severity: Severity | undefined) => void;
}): ReactElement {
  return (
    <Choice
      subject="Severity"
      options={SEVERITIES}
      words={SEVERITY_WORDS}
      accent={accents[episode.kind]}
      value={episode.severity}
      onChange={onChange}
    />
  );
}
